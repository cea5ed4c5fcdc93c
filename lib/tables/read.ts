import { Refusal } from '@domain/refusal';

import { checkFileSize, checkRowCount } from './limits';
import type { Table, TableLimits, TableShape } from './types';

const ZIP_SIGNATURE = [0x50, 0x4b, 3, 4];

/**
 * The tables of an XLSX or CSV file, the best recognised first. It refuses with a code that starts
 * with `table_`. The parsers load on first use, so they stay out of the app's first download.
 */
export async function readTables(
  bytes: Uint8Array,
  shape: TableShape,
  limits: TableLimits,
): Promise<[Table, ...Table[]]> {
  checkFileSize(bytes.length, limits);
  const tables = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte)
    ? await (await import('./xlsx')).readWorkbook(bytes, shape, limits)
    : [(await import('./csv')).readCsv(bytes, shape, limits)];
  for (const table of tables) checkRowCount(table.rows.length, limits);

  const [best, ...others] = tables
    .filter((table) => table.rows.length > 0)
    .sort((a, b) => b.recognised - a.recognised);
  if (!best) throw new Refusal(422, 'table_empty');
  return [best, ...others];
}
