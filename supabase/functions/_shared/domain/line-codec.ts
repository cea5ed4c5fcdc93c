import { z } from 'zod';

import type { Line } from './line.ts';

// Lines travel and are cached as arrays, with accounts and tariffs as indexes into a dictionary:
// a quarter of the size of objects. sync_lines writes the same columns in the same order.
type PackedLine = [
  id: string,
  msisdn: string,
  label: Line['label'],
  costCentre: Line['costCentre'],
  monthlyLimit: Line['monthlyLimit'],
  account: number,
  tariff: number,
  status: Line['status'],
  blockedReason: Line['blockedReason'],
  simType: Line['simType'],
  iccid: string,
  simLost: boolean,
  monthSpend: number,
  lastUsedSeconds: number | null,
  remainingMinutes: number | null,
  remainingDataMb: number | null,
  remainingSms: number | null,
  serviceIds: string[],
  forwarding: Line['forwarding'],
  pending: Line['pending'],
];

const COLUMN_COUNT: PackedLine['length'] = 20;

export const packedLinesSchema = z.object({
  accounts: z.array(z.string()),
  tariffs: z.array(z.string()),
  // Checking each of 200,000 cells would take longer than fetching them.
  rows: z.array(z.custom<PackedLine>((row) => Array.isArray(row) && row.length === COLUMN_COUNT)),
});
export type PackedLines = z.infer<typeof packedLinesSchema>;

export const syncCursorSchema = z.object({
  /** The month that the synced spend belongs to. */
  month: z.string(),
  revision: z.int(),
  id: z.string().nullable(),
});
export type SyncCursor = z.infer<typeof syncCursorSchema>;

export const syncPageSchema = packedLinesSchema.extend({
  restart: z.boolean(),
  more: z.boolean(),
  cursor: syncCursorSchema,
  closed: z.array(z.string()),
});
export type SyncPage = z.infer<typeof syncPageSchema>;

function lookUp(dictionary: string[], index: number): string {
  const word = dictionary[index];
  if (word === undefined) throw new RangeError('A packed line points outside its dictionary');
  return word;
}

export function unpackLines({ accounts, tariffs, rows }: PackedLines): Line[] {
  return rows.map((row) => ({
    id: row[0],
    msisdn: row[1],
    label: row[2],
    costCentre: row[3],
    monthlyLimit: row[4],
    accountId: lookUp(accounts, row[5]),
    tariffId: lookUp(tariffs, row[6]),
    status: row[7],
    blockedReason: row[8],
    simType: row[9],
    iccid: row[10],
    simLost: row[11],
    monthSpend: row[12],
    lastUsedAt: row[13] === null ? null : row[13] * 1000,
    remainingMinutes: row[14],
    remainingDataMb: row[15],
    remainingSms: row[16],
    serviceIds: row[17],
    forwarding: row[18],
    pending: row[19],
  }));
}

export function packLines(lines: Line[]): PackedLines {
  const accounts = [...new Set(lines.map((line) => line.accountId))];
  const tariffs = [...new Set(lines.map((line) => line.tariffId))];
  const rows = lines.map((line): PackedLine => [
    line.id,
    line.msisdn,
    line.label,
    line.costCentre,
    line.monthlyLimit,
    accounts.indexOf(line.accountId),
    tariffs.indexOf(line.tariffId),
    line.status,
    line.blockedReason,
    line.simType,
    line.iccid,
    line.simLost,
    line.monthSpend,
    line.lastUsedAt === null ? null : line.lastUsedAt / 1000,
    line.remainingMinutes,
    line.remainingDataMb,
    line.remainingSms,
    line.serviceIds,
    line.forwarding,
    line.pending,
  ]);
  return { accounts, tariffs, rows };
}
