import countBy from 'lodash/countBy';
import memoize from 'lodash/memoize';

import { isOverLimit, isUnused } from '@/features/lines';
import type { Line } from '@domain/line';

import { costCentreId, type Filter, FILTERS } from './view';

export const FLAGS = ['unused', 'overLimit'] as const;

const HAS_FLAG = { unused: isUnused, overLimit: isOverLimit };
const getCostCentreId = memoize(costCentreId);

/** The filters for which a line has exactly one value. */
const GET_VALUE: Record<Exclude<Filter, 'flag'>, (line: Line) => string> = {
  status: (line) => line.status,
  tariff: (line) => line.tariffId,
  account: (line) => line.accountId,
  costCentre: (line) => getCostCentreId(line.costCentre),
};

function createPredicate(filter: Filter, values: string[], now: number): (line: Line) => boolean {
  if (filter === 'flag') {
    const tests = FLAGS.filter((flag) => values.includes(flag)).map((flag) => HAS_FLAG[flag]);
    return (line) => tests.some((hasFlag) => hasFlag(line, now));
  }
  const getValue = GET_VALUE[filter];
  const valueSet = new Set(values);
  return (line) => valueSet.has(getValue(line));
}

/** The lines that have one of the chosen values of every filter in use. */
export function filterLines(lines: Line[], chosen: Record<Filter, string[]>, now: number): Line[] {
  return FILTERS.filter((name) => chosen[name].length > 0).reduce(
    (kept, name) => kept.filter(createPredicate(name, chosen[name], now)),
    lines,
  );
}

export function countByValue(lines: Line[], filter: Filter, now: number): Map<string, number> {
  if (filter === 'flag') {
    return new Map(
      FLAGS.map((flag) => [flag, lines.filter(createPredicate(filter, [flag], now)).length]),
    );
  }
  return new Map(Object.entries(countBy(lines, GET_VALUE[filter])));
}
