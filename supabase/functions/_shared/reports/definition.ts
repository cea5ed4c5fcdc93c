import type { Scope } from './scope.ts';
import type { Bilingual } from '../domain/language.ts';
import type { Cell, CellKind, Figure } from '../domain/report-table.ts';

export interface Page<Row = Cell[]> {
  rows: Row[];
  /** The next page's cursor. Null on the last. */
  next: unknown;
}

/** Reads about `limit` rows. The first page's cursor is null. */
export type Source<Row = Cell[]> = (cursor: unknown, limit: number) => Promise<Page<Row>>;

export interface Column {
  name: Bilingual;
  kind: CellKind;
  /** In characters. */
  width: number;
  /** What the database says that the column adds up to. A build whose rows disagree fails. */
  total?: number;
  /** Left out of the preview, or of both the preview and the PDF. */
  only?: 'files' | 'xlsx';
}

export interface Table {
  /** Also the sheet's name, so at most 31 characters. */
  name: Bilingual;
  columns: Column[];
  read: Source;
  /** Held against the rows that are read, unless it is an estimate. */
  rowCount: number;
  estimated?: boolean;
  /** A PDF prints this many leading cells only where they differ from the row above. */
  grouped?: number;
}

export interface Chart {
  name: Bilingual;
  kind: Figure['kind'];
  /** Names a bar's values, where it has more than one. */
  series?: Bilingual[];
  bars: { name: string; values: number[] }[];
}

/** A report, from which its preview, its PDF and its XLSX are all made. */
export interface Content {
  figures: (Omit<Figure, 'name'> & { name: Bilingual })[];
  chart: Chart;
  tables: Table[];
  /** The table whose first rows the preview shows. */
  previewed: Table;
  empty: boolean;
  notes?: Bilingual[];
  /** What the column totals prove. */
  agreement?: Bilingual;
}

export interface Context extends Scope {
  /** The rows of the SQL function private.query_<name>. */
  query: <Row = Cell[]>(name: string) => Source<Row>;
}

/** Runs afresh in every step, and gives the same content each time, since the data is fixed. */
export type Definition = (context: Context) => Content | Promise<Content>;

const WHOLE_PAGE = 1000;

/** For sums and counts, which are few enough to hold at once. */
export async function readAll<Row>(source: Source<Row>, cursor: unknown = null): Promise<Row[]> {
  const { rows, next } = await source(cursor, WHOLE_PAGE);
  return next === null ? rows : rows.concat(await readAll(source, next));
}

export function worded<Row>(source: Source<Row>, toCells: (row: Row) => Cell[]): Source {
  return async (cursor, limit) => {
    const { rows, next } = await source(cursor, limit);
    return { rows: rows.map(toCells), next };
  };
}

/** One source after another. */
export function joined<Row>(first: Source<Row>, second: Source<Row>): Source<Row> {
  return async (cursor, limit) => {
    const [inSecond, inner] = (cursor ?? [false, null]) as [boolean, unknown];
    const { rows, next } = await (inSecond ? second : first)(inner, limit);
    if (next !== null) return { rows, next: [inSecond, next] };
    return { rows, next: inSecond ? null : [true, null] };
  };
}

/** Rows that are already at hand. */
export function listed(rows: Cell[][]): Pick<Table, 'read' | 'rowCount'> {
  return {
    rowCount: rows.length,
    read(cursor, limit) {
      const end = Number(cursor) + limit;
      const next = end < rows.length ? end : null;
      return Promise.resolve({ rows: rows.slice(Number(cursor), end), next });
    },
  };
}
