export interface TableRow {
  /** As a spreadsheet numbers it: from 1, counting title and empty rows. */
  number: number;
  /** Trimmed text. A workbook's dates read 2026-03-31 or 2026-03-31 18:00:00. */
  cells: string[];
  /** The number of the header that this row is under, if it differs from the table's. */
  otherHeaderRow?: number;
}

export interface Table {
  /** Null for a CSV. */
  sheet: string | null;
  /** Empty when the table has no header. */
  headings: string[];
  /** How many different headings the caller knows. */
  recognised: number;
  /** What stands under the header, without empty rows. */
  rows: TableRow[];
}

/** What the caller expects of a table, which is how its header is told from titles and data. */
export interface TableShape {
  isHeading: (text: string) => boolean;
  /** A value that only a data row holds. */
  isValue?: (text: string) => boolean;
}

export interface TableLimits {
  megabytes: number;
  unpackedMegabytes: number;
  rows: number;
}
