import deburr from 'lodash/deburr';
import memoize from 'lodash/memoize';

import { weakMemo } from '@/lib/weak-memo';
import { type Line, lineStatusSchema } from '@domain/line';
import { foldText } from '@domain/text';

import type { Sort, SortKey } from './view';

/** What a line's tariff and account are called on screen. */
export interface Names {
  tariff: (id: string) => string;
  account: (id: string) => string;
}

type Rank = string | number | null;

// Unicode keeps these four apart from the rest of the alphabet. Each goes after the letter before it.
const UKRAINIAN_LETTERS: Record<string, string> = {
  ґ: 'г\uFFFD',
  є: 'е\uFFFD',
  і: 'и\uFFFC',
  ї: 'и\uFFFD',
};

/**
 * Text that `<` puts in alphabetical order, with "Driver 2" before "Driver 10". Intl.Collator would
 * be called 100,000 times a sort, and on a phone each call leaves JavaScript.
 */
function alphabetical(text: string | null): Rank {
  if (!text) return null;
  return deburr(foldText(text))
    .replaceAll("'", '')
    .replace(/[ґєії]/g, (letter) => UKRAINIAN_LETTERS[letter] ?? letter)
    .replace(/\d+/g, (digits) => digits.padStart(12, '0'));
}

const labelRank = weakMemo((line: Line) => alphabetical(line.label));

/** For the few names that thousands of lines share. */
function sharedRank(nameOf: (line: Line) => string | null): (line: Line) => Rank {
  const rank = memoize(alphabetical);
  return (line) => rank(nameOf(line));
}

const RANKS: Record<Exclude<SortKey, 'number'>, (names: Names) => (line: Line) => Rank> = {
  label: () => labelRank,
  costCentre: () => sharedRank((line) => line.costCentre),
  tariff: (names) => sharedRank((line) => names.tariff(line.tariffId)),
  account: (names) => sharedRank((line) => names.account(line.accountId)),
  lastUsed: () => (line) => line.lastUsedAt,
  status: () => (line) => lineStatusSchema.options.indexOf(line.status),
  spend: () => (line) => line.monthSpend,
};

/** Ascending, without null. The built-in orders are several times as fast as a comparator. */
function sortRanks(ranks: Rank[]): Rank[] {
  const numbers = new Float64Array(ranks.filter((rank) => typeof rank === 'number'));
  const strings = ranks.filter((rank) => typeof rank === 'string');
  return [...numbers.sort(), ...strings.sort()];
}

/** Sorts the distinct ranks, of which most columns have only a few. */
function orderByRank(lines: Line[], rankOf: (line: Line) => Rank, descending: boolean): Line[] {
  const linesByRank = new Map<Rank, Line[]>();
  for (const line of lines) {
    const rank = rankOf(line);
    const group = linesByRank.get(rank);
    if (group) group.push(line);
    else linesByRank.set(rank, [line]);
  }
  const ranks = sortRanks([...linesByRank.keys()]);
  if (descending) ranks.reverse();
  const sorted: Line[] = [];
  for (const rank of [...ranks, null]) linesByRank.get(rank)?.forEach((line) => sorted.push(line));
  return sorted;
}

/** `lines` must be sorted by number. Equal ones keep that order, and those with no value come last. */
export function sortLines(lines: Line[], { key, descending }: Sort, names: Names): Line[] {
  if (key === 'number') return descending ? [...lines].reverse() : lines;
  return orderByRank(lines, RANKS[key](names), descending);
}

/** Does ahead of time the work that the first sort by label would have to do. */
export function prepareSort(lines: Line[]): void {
  lines.forEach(labelRank);
}
