import { isOverLimit, isUnused } from '@/features/lines';
import type { Line } from '@domain/line';

import { costCentreId, type Filter, FILTERS } from './view';

export const FLAGS = ['unused', 'overLimit'] as const;

const HAS_FLAG = { unused: isUnused, overLimit: isOverLimit };

/** The values that a line has for each filter. */
const VALUES_OF: Record<Filter, (line: Line, now: number) => string[]> = {
  status: (line) => [line.status],
  tariff: (line) => [line.tariffId],
  account: (line) => [line.accountId],
  costCentre: (line) => [costCentreId(line.costCentre)],
  flag: (line, now) => FLAGS.filter((flag) => HAS_FLAG[flag](line, now)),
};

/** The lines that have one of the chosen values of every filter in use. */
export function filterLines(lines: Line[], chosen: Record<Filter, string[]>, now: number): Line[] {
  return FILTERS.filter((name) => chosen[name].length > 0).reduce((kept, name) => {
    const wanted = new Set(chosen[name]);
    return kept.filter((line) => VALUES_OF[name](line, now).some((value) => wanted.has(value)));
  }, lines);
}

export function countByValue(lines: Line[], filter: Filter, now: number): Map<string, number> {
  const counts = new Map<string, number>();
  for (const line of lines) {
    for (const value of VALUES_OF[filter](line, now))
      counts.set(value, (counts.get(value) ?? 0) + 1);
  }
  return counts;
}
