import maxBy from 'lodash/maxBy';

import type { Table, TableRow, TableShape } from './types';

/** The header is among this many first rows that are not empty. */
export const HEADER_WITHIN = 30;

// Exports write ="0501234567" or '0501234567 to stop a spreadsheet reading digits as a number.
const GUARDED_DIGITS = /^(?:="(\+?\d+)"|'(\+?\d+))$/;

const TOTAL = /^((grand )?total|разом|[ву]сього|підсумок):?$/i;

/** Null for a row with nothing in it. */
export function toRow(values: string[], index: number): TableRow | null {
  const cells = values.map((value) => value.trim().replace(GUARDED_DIGITS, '$1$2').normalize());
  return cells.some(Boolean) ? { number: index + 1, cells } : null;
}

export const filledCount = (row: TableRow): number => row.cells.filter(Boolean).length;

/** Splits rows into the header and the data, and drops the titles above and the total below. */
export function toTable(sheet: string | null, rows: TableRow[], shape: TableShape): Table {
  const known = (row: TableRow): number => new Set(row.cells.filter(shape.isHeading)).size;
  const isData = (row: TableRow): boolean => row.cells.some((cell) => shape.isValue?.(cell));

  const top = rows.slice(0, HEADER_WITHIN);
  const firstData = top.find(isData)?.number;
  // A lone cell is a title, even when it reads like a heading.
  const candidates = top.filter((row) => filledCount(row) > 1 && !isData(row));
  const named = candidates.filter((row) => known(row) > 0);
  const aboveData = candidates.filter((row) => row.number < (firstData ?? Infinity));
  const header = maxBy(named, known) ?? maxBy(aboveData, filledCount);
  if (!header) return { sheet, headings: [], recognised: 0, rows };

  // Files that were joined end to end repeat their header.
  const repeatsHeader = ({ cells }: TableRow): boolean =>
    header.cells.every((heading, column) => heading === (cells[column] ?? ''));
  const isTotal = (row: TableRow): boolean =>
    row === rows.at(-1) && TOTAL.test(row.cells.find(Boolean) ?? '') && !isData(row);
  return {
    sheet,
    headings: header.cells,
    recognised: known(header),
    rows: rows.filter((row) => row.number > header.number && !repeatsHeader(row) && !isTotal(row)),
  };
}
