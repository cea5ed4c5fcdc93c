import type { Table } from './definition.ts';
import { BuildFailure } from './failure.ts';
import { sumOf } from './scope.ts';
import type { Cell } from '../domain/report-table.ts';

/** How far a report has been read. It survives JSON. */
export interface Place {
  table: number;
  cursor: unknown;
  /** Rows of the tables before this one. */
  rowsBefore: number;
  /** This table's rows so far, and their sums by column. */
  rows: number;
  sums: number[];
}

export const START: Place = { table: 0, cursor: null, rowsBefore: 0, rows: 0, sums: [] };

export interface Batch {
  table: Table;
  rows: Cell[][];
  /** The table ends here, and has been found to agree with its totals. */
  last: boolean;
}

function checkTotals(table: Table, { rows, sums }: Place): void {
  const found = [rows, ...sums];
  const expected = [
    table.estimated ? rows : table.rowCount,
    ...table.columns.map((column) => column.total ?? 0),
  ];
  if (expected.some((total, index) => total !== found[index])) {
    throw new BuildFailure('report_mismatch', `${table.name.en}: ${found} is not ${expected}`);
  }
}

/** Reads on from `from` in its table, and holds the table to its totals on reaching its end. */
export async function readBatch(
  table: Table,
  from: Place,
  limit: number,
): Promise<{ batch: Batch; place: Place }> {
  const { rows, next } = await table.read(from.cursor, limit);
  const sums = table.columns.map(({ total }, index) =>
    total === undefined ? 0 : (from.sums[index] ?? 0) + sumOf(rows, (row) => Number(row[index])),
  );
  const place = { ...from, cursor: next, rows: from.rows + rows.length, sums };
  if (next !== null) return { batch: { table, rows, last: false }, place };

  checkTotals(table, place);
  return {
    batch: { table, rows, last: true },
    place: { ...START, table: from.table + 1, rowsBefore: from.rowsBefore + place.rows },
  };
}

export function progressAt(place: Place, tables: Table[]): { rowsDone: number; rowCount: number } {
  return {
    rowsDone: place.rowsBefore + place.rows,
    rowCount: place.rowsBefore + sumOf(tables.slice(place.table), (table) => table.rowCount),
  };
}
