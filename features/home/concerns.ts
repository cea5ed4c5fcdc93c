import sumBy from 'lodash/sumBy';

import { isOverLimit, isUnused } from '@/features/lines';
import type { Catalogue } from '@domain/catalogue';
import type { Line } from '@domain/line';
import { monthlyFeeOf } from '@domain/line-fees';
import type { Kopecks } from '@domain/money';

import type { UnfinishedChanges } from './api';

const LONG_PENDING_MS = 60 * 60 * 1000;

interface Tally {
  count: number;
  amount: Kopecks;
}

const tally = (lines: Line[], amountOf: (line: Line) => Kopecks): Tally => ({
  count: lines.length,
  amount: sumBy(lines, amountOf),
});

/** The amount is what they have spent past their limits. */
export function tallyOverLimit(lines: Line[]): Tally {
  return tally(lines.filter(isOverLimit), (line) => line.monthSpend - (line.monthlyLimit ?? 0));
}

/** The amount is a month of their tariffs and services. */
export function tallyUnused(lines: Line[], catalogue: Catalogue, now: number): Tally {
  return tally(
    lines.filter((line) => isUnused(line, now)),
    (line) => monthlyFeeOf(line, catalogue, now),
  );
}

export function findLongPending(
  { pending }: UnfinishedChanges,
  now: number,
): { count: number; msisdns: string[] } {
  const groups = pending.filter(({ since }) => now - Date.parse(since) > LONG_PENDING_MS);
  return {
    count: sumBy(groups, 'count'),
    msisdns: [...new Set(groups.flatMap(({ msisdns }) => msisdns))],
  };
}
