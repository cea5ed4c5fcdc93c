import type { CellValue, Sheet } from 'hucre';
import { readXlsx } from 'hucre/xlsx';

import { Refusal } from '@domain/refusal';

import { toRow, toTable } from './header';
import { MEGABYTE } from './limits';
import type { Table, TableLimits, TableRow, TableShape } from './types';
import { unpackedSize } from './unpacked-size';

const SPREADSHEET_DIGITS = 15;
/** hucre's error for a sheet whose cells span over 20 million positions. It has no code. */
const SHEET_TOO_LARGE = /spans \d+ rows x \d+ columns/;

function toText(value: CellValue): string {
  if (value instanceof Date) {
    // A workbook's times have no zone. hucre hands them over as if they were UTC.
    const toSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
    return (toSecond.toJSON() ?? '####').slice(0, 19).replace('T', ' ').replace(' 00:00:00', '');
  }
  if (typeof value !== 'number') return String(value ?? '');
  // Digits past the fifteenth are noise: a formula's rounding, or what is left of a long number.
  const kept = Number(value.toPrecision(SPREADSHEET_DIGITS));
  return kept >= 10 ** SPREADSHEET_DIGITS ? kept.toExponential() : String(kept);
}

function rowsOf({ rows, merges = [] }: Sheet): TableRow[] {
  // A cell merged down a column, as a department over its people, belongs to each of its rows.
  for (const { startRow, endRow, startCol, endCol } of merges) {
    if (startCol !== endCol) continue;
    const value = rows[startRow]?.[startCol] ?? null;
    for (const row of rows.slice(startRow, endRow + 1)) row[startCol] = value;
  }
  return rows.flatMap((values, index) =>
    values.some((value) => value !== null) ? (toRow(values.map(toText), index) ?? []) : [],
  );
}

async function openSheets(bytes: Uint8Array, limits: TableLimits): Promise<Sheet[]> {
  try {
    if (unpackedSize(bytes) <= limits.unpackedMegabytes * MEGABYTE) {
      return (await readXlsx(bytes, { sheets: (it) => !it.hidden && !it.veryHidden })).sheets;
    }
  } catch (error) {
    const hasStrayCell = SHEET_TOO_LARGE.test(String(error));
    throw new Refusal(422, hasStrayCell ? 'table_stray_cell' : 'table_damaged');
  }
  throw new Refusal(413, 'table_unpacks_too_large', { megabytes: limits.unpackedMegabytes });
}

export async function readWorkbook(
  bytes: Uint8Array,
  shape: TableShape,
  limits: TableLimits,
): Promise<Table[]> {
  const sheets = await openSheets(bytes, limits);
  return sheets.map((sheet) => toTable(sheet.name, rowsOf(sheet), shape));
}
