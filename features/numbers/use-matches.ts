import { useEffect, useMemo } from 'react';

import { type LineBook, prepareSearch, searchLines } from '@/features/lines';
import { serverNow } from '@/lib/data';
import { useLanguage } from '@/lib/i18n';
import { type Account, formatAccountNumber } from '@domain/account';
import type { Catalogue } from '@domain/catalogue';
import type { Line } from '@domain/line';

import { filterLines } from './filter';
import { type Names, prepareSort, sortLines } from './sort';
import type { NumbersView } from './view';

/** Long enough for the first rows to be drawn, and shorter than anyone takes to start typing. */
const PREPARE_AFTER_MS = 100;
const NO_LINES: Line[] = [];

export type Contract = { book: LineBook; accounts: Account[]; catalogue: Catalogue };

export function useNames({ accounts, catalogue }: Partial<Contract> = {}): Names {
  const language = useLanguage();
  return useMemo(() => {
    const tariffs = new Map(catalogue?.tariffs.map(({ id, name }) => [id, name[language]]));
    const numbers = new Map(accounts?.map((it) => [it.id, formatAccountNumber(it.accountNumber)]));
    // A line can arrive a moment before its new tariff or account does.
    return { tariff: (id) => tariffs.get(id) ?? '', account: (id) => numbers.get(id) ?? '' };
  }, [accounts, catalogue, language]);
}

/** The lines in view. Sorting comes first, so that a search or a filter is one pass with no sort. */
export function useMatches(book: LineBook | undefined, view: NumbersView, names: Names): Line[] {
  const all = book?.all ?? NO_LINES;
  const { key, descending } = view.sort;

  useEffect(() => {
    const timers = [prepareSearch, prepareSort].map((prepare) =>
      setTimeout(() => prepare(all), PREPARE_AFTER_MS),
    );
    return () => timers.forEach(clearTimeout);
  }, [all]);

  const sorted = useMemo(
    () => sortLines(all, { key, descending }, names),
    [all, key, descending, names],
  );
  return useMemo(() => searchLines(filterLines(sorted, view, serverNow()), view.q), [sorted, view]);
}
