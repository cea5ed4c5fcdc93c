import { z } from 'zod';

import type { Line } from './line.ts';
import { type AgreedTerms, agreedTermsSchema } from './offer.ts';

// Lines travel and are cached as arrays, with what many of them share as indexes into a dictionary:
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
  offers: [terms: number, sinceSeconds: number, endSeconds: number | null][],
];

const COLUMN_COUNT: PackedLine['length'] = 21;

export const packedLinesSchema = z.object({
  accounts: z.array(z.string()),
  tariffs: z.array(z.string()),
  offers: z.array(agreedTermsSchema),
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

const toMs = (seconds: number | null): number | null => seconds && seconds * 1000;
const toSeconds = (ms: number | null): number | null => ms && ms / 1000;

function lookUp<Word>(dictionary: Word[], index: number): Word {
  const word = dictionary[index];
  if (word === undefined) throw new RangeError('A packed line points outside its dictionary');
  return word;
}

export function unpackLines({ accounts, tariffs, offers, rows }: PackedLines): Line[] {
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
    lastUsedAt: toMs(row[13]),
    remainingMinutes: row[14],
    remainingDataMb: row[15],
    remainingSms: row[16],
    serviceIds: row[17],
    forwarding: row[18],
    pending: row[19],
    offers: row[20].map(([terms, since, end]) => ({
      terms: lookUp(offers, terms),
      since: since * 1000,
      endsAt: toMs(end),
    })),
  }));
}

export function packLines(lines: Line[]): PackedLines {
  const accounts = [...new Set(lines.map((line) => line.accountId))];
  const tariffs = [...new Set(lines.map((line) => line.tariffId))];
  const offers = new Map<string, AgreedTerms>(
    lines.flatMap((line) => line.offers).map(({ terms }) => [JSON.stringify(terms), terms]),
  );
  const offerKeys = [...offers.keys()];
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
    toSeconds(line.lastUsedAt),
    line.remainingMinutes,
    line.remainingDataMb,
    line.remainingSms,
    line.serviceIds,
    line.forwarding,
    line.pending,
    line.offers.map(({ terms, since, endsAt }) => [
      offerKeys.indexOf(JSON.stringify(terms)),
      since / 1000,
      toSeconds(endsAt),
    ]),
  ]);
  return { accounts, tariffs, offers: [...offers.values()], rows };
}
