import { z } from 'zod';

import { formatAccountNumber } from './account.ts';
import { type Day, formatKyiv } from './kyiv-time.ts';
import type { Language } from './language.ts';
import { formatAmount, formatCount } from './money.ts';
import { formatPhone } from './phone.ts';

const cellKindSchema = z.enum([
  'text',
  /** An identifier, which is never broken across lines. */
  'code',
  'phone',
  'account',
  /** Kopecks. */
  'money',
  'count',
  'quantity',
  /** The month's first Day. */
  'month',
  /** Seconds from 1970 to what a clock in Kyiv showed. */
  'time',
]);
export type CellKind = z.infer<typeof cellKindSchema>;

const cellSchema = z.union([z.string(), z.number(), z.null()]);
export type Cell = z.infer<typeof cellSchema>;

const figureSchema = z.object({
  name: z.string(),
  kind: cellKindSchema.extract(['money', 'count']),
  value: z.number(),
  /** The one that the report is read for. */
  main: z.boolean().optional(),
});
export type Figure = z.infer<typeof figureSchema>;

export const reportPreviewSchema = z.object({
  figures: z.array(figureSchema),
  columns: z.array(z.object({ name: z.string(), kind: cellKindSchema, width: z.number() })),
  rows: z.array(z.array(cellSchema)),
  rowCount: z.int(),
  /** Every table of the file. The count is null where only building it tells. */
  tables: z.array(z.object({ name: z.string(), rowCount: z.int().nullable() })),
  /** Says what the totals agree with, if all the rows were added up and they do. */
  agreement: z.string().nullable(),
  provisional: z.boolean(),
  empty: z.boolean(),
});
export type ReportPreview = z.infer<typeof reportPreviewSchema>;

export const isNumeric = (kind: CellKind): boolean =>
  kind === 'money' || kind === 'count' || kind === 'quantity';

export function formatMonth(month: Day, language: Language): string {
  return formatKyiv(month, 'monthYear', language).replace(/^./, (first) => first.toUpperCase());
}

const twoDigits = (value: number): string => String(value).padStart(2, '0');

// Not through Intl, which would take longer than all the rest of a row.
function formatClock(seconds: number): string {
  const at = new Date(seconds * 1000);
  const day = `${twoDigits(at.getUTCDate())}.${twoDigits(at.getUTCMonth() + 1)}.${at.getUTCFullYear()}`;
  return `${day} ${twoDigits(at.getUTCHours())}:${twoDigits(at.getUTCMinutes())}`;
}

/** A cell as a preview and a PDF show it. */
export function formatCell(kind: CellKind, cell: Cell, language: Language): string {
  if (cell === null) return '';
  if (typeof cell === 'string') {
    if (kind === 'phone') return formatPhone(cell);
    if (kind === 'account') return formatAccountNumber(cell);
    return kind === 'month' ? formatMonth(cell, language) : cell;
  }
  if (kind === 'money') return formatAmount(cell, language);
  if (kind === 'time') return formatClock(cell);
  if (Number.isInteger(cell)) return formatCount(cell, language);
  return language === 'uk' ? String(cell).replace('.', ',') : String(cell);
}
