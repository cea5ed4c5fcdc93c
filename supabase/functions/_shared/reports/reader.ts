import type { Table } from './definition.ts';
import { BuildFailure } from './failure.ts';
import { sumOf } from './scope.ts';
import type { Cell } from '../domain/report-table.ts';

/** How far a report has been read. It survives JSON. */
export interface ReadPosition {
  table: number;
  cursor: unknown;
  /** Rows of the tables before this one. */
  rowsBefore: number;
  /** This table's rows so far, and their sums by column. */
  rows: number;
  sums: number[];
}

export const START: ReadPosition = { table: 0, cursor: null, rowsBefore: 0, rows: 0, sums: [] };

export interface Batch {
  table: Table;
  rows: Cell[][];
  /** The table ends here, and has been found to agree with its totals. */
  last: boolean;
}

function checkTotals(table: Table, { rows, sums }: ReadPosition): void {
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
  from: ReadPosition,
  limit: number,
): Promise<{ batch: Batch; position: ReadPosition }> {
  const { rows, next } = await table.read(from.cursor, limit);
  const sums = table.columns.map(({ total }, index) =>
    total === undefined ? 0 : (from.sums[index] ?? 0) + sumOf(rows, (row) => Number(row[index])),
  );
  const position = { ...from, cursor: next, rows: from.rows + rows.length, sums };
  if (next !== null) return { batch: { table, rows, last: false }, position };

  checkTotals(table, position);
  return {
    batch: { table, rows, last: true },
    position: { ...START, table: from.table + 1, rowsBefore: from.rowsBefore + position.rows },
  };
}

export function progressAt(
  position: ReadPosition,
  tables: Table[],
): { rowsDone: number; rowCount: number } {
  return {
    rowsDone: position.rowsBefore + position.rows,
    rowCount: position.rowsBefore + sumOf(tables.slice(position.table), (table) => table.rowCount),
  };
}
