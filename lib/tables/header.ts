import isEqual from 'lodash/isEqual';
import maxBy from 'lodash/maxBy';

import { headingKey } from './cells';
import type { Table, TableRow, TableShape } from './types';

/** The header is among this many first rows that are not empty. */
export const HEADER_WITHIN = 30;

// Exports write ="0501234567" or '0501234567 to stop a spreadsheet reading digits as a number.
const GUARDED_DIGITS = /^(?:="(\+?\d+)"|'(\+?\d+))$/;

const FIVE_DIGITS = /(?:\d\D*){5}/;
const TOTAL = /^((grand )?total|разом|[ву]сього|підсумок):?$/i;

/** Null for a row with nothing in it. */
export function toRow(values: string[], index: number): TableRow | null {
  const cells = values.map((value) => value.trim().replace(GUARDED_DIGITS, '$1$2').normalize());
  return cells.some(Boolean) ? { number: index + 1, cells } : null;
}

export const filledCount = (row: TableRow): number => row.cells.filter(Boolean).length;

/** True for a phone number, an id or a date, even a mistyped one. No heading has so many digits. */
const hasLongNumber = (row: TableRow): boolean => row.cells.some((cell) => FIVE_DIGITS.test(cell));

const getHeaderKey = (row: TableRow): string => row.cells.map(headingKey).join(' ').trimEnd();

function countKnownHeadings(row: TableRow, shape: TableShape): number {
  return new Set(row.cells.filter(shape.isHeading)).size;
}

function isData(row: TableRow, shape: TableShape): boolean {
  return row.cells.some((cell) => shape.isValue?.(cell));
}

function findHeader(rows: TableRow[], shape: TableShape): TableRow | undefined {
  const top = rows.slice(0, HEADER_WITHIN);
  const firstData = top.find((row) => isData(row, shape))?.number ?? Infinity;
  // A lone cell is a title, even when it reads like a heading.
  const candidates = top.filter((row) => filledCount(row) > 1 && !isData(row, shape));
  const countKnown = (row: TableRow): number => countKnownHeadings(row, shape);
  const named = candidates.filter((row) => countKnown(row) > 0);
  const aboveData = candidates.filter((row) => row.number < firstData && !hasLongNumber(row));
  return maxBy(named, countKnown) ?? maxBy(aboveData, filledCount);
}

/** The rows under any header. Files that were joined end to end have several. */
function collectDataRows(rows: TableRow[], header: TableRow, shape: TableShape): TableRow[] {
  const dataRows: TableRow[] = [];
  let isBelowHeader = false;
  let otherHeaderRow: number | undefined;
  for (const row of rows) {
    // A header's second line, such as its translation, does not start another table.
    const canStartTable = row.number !== header.number + 1 && !hasLongNumber(row);
    const isHeader =
      isEqual(row.cells, header.cells) || (canStartTable && countKnownHeadings(row, shape) > 1);
    if (isHeader) {
      isBelowHeader = true;
      otherHeaderRow = getHeaderKey(row) === getHeaderKey(header) ? undefined : row.number;
    } else if (isBelowHeader) {
      dataRows.push(otherHeaderRow ? { ...row, otherHeaderRow } : row);
    }
  }
  return dataRows;
}

/** Splits rows into the header and the data, and drops the titles above and the total below. */
export function toTable(sheet: string | null, rows: TableRow[], shape: TableShape): Table {
  const header = findHeader(rows, shape);
  if (!header) return { sheet, headings: [], recognised: 0, rows };

  const lastRow = rows.at(-1) ?? header;
  const endsWithTotal = TOTAL.test(lastRow.cells.find(Boolean) ?? '') && !isData(lastRow, shape);
  return {
    sheet,
    headings: header.cells,
    recognised: countKnownHeadings(header, shape),
    rows: collectDataRows(endsWithTotal ? rows.slice(0, -1) : rows, header, shape),
  };
}
