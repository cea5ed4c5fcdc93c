import { Refusal } from '@domain/refusal';

import type { TableLimits } from './types';

export const MEGABYTE = 1024 * 1024;

/** Call it before reading a file into memory. */
export function checkFileSize(size: number, { megabytes }: TableLimits): void {
  if (size > megabytes * MEGABYTE) throw new Refusal(413, 'table_too_large', { megabytes });
}

export function checkRowCount(count: number, { rows }: TableLimits): void {
  if (count > rows) throw new Refusal(413, 'table_too_long', { rows });
}
