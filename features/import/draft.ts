import { readTables, type Table, type TableLimits } from '@/lib/tables';
import { MAX_NOTE_ROWS } from '@domain/notes';

import { guessMapping, IMPORT_SHAPE, isUsable, type Mapping } from './columns';

export const IMPORT_LIMITS: TableLimits = {
  megabytes: 10,
  unpackedMegabytes: 50,
  rows: MAX_NOTE_ROWS,
};

/** A file that has been read on the device, and how it is to be understood. */
export interface Draft {
  fileName: string;
  sheets: Table[];
  table: Table;
  mapping: Mapping;
}

export async function openDraft(fileName: string, bytes: Uint8Array): Promise<Draft> {
  const sheets = await readTables(bytes, IMPORT_SHAPE, IMPORT_LIMITS);
  return { fileName, sheets, table: sheets[0], mapping: guessMapping(sheets[0]) };
}

/** Whether the user has to say which sheet or columns are meant. */
export function needsChoice({ sheets, table, mapping }: Draft): boolean {
  return (
    !isUsable(mapping) || sheets.some((it) => it !== table && it.recognised === table.recognised)
  );
}
