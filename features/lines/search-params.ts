import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import pickBy from 'lodash/pickBy';

import { owner$ } from '@/lib/data';

/** Hosts refuse a URL of over 8 KB, and a space in a search takes three bytes of it. */
const MAX_SEARCH_LENGTH_IN_URL = 2000;

type QueryParams = Record<string, string | undefined>;

const longSearch$ = observable('');

owner$.onChange(() => longSearch$.set(''));

/** Returns the query parameters of `search`. One that is too long for a URL is stored in memory. */
export function storeSearch(search: string): QueryParams {
  if (search.length <= MAX_SEARCH_LENGTH_IN_URL)
    return { q: search || undefined, pasted: undefined };
  longSearch$.set(search);
  return { q: undefined, pasted: 'list' };
}

/** The search that `storeSearch` made `params` for. */
export function useStoredSearch(params: QueryParams): string | undefined {
  const longSearch = useValue(longSearch$);
  return params.pasted ? longSearch : params.q;
}

/** Call it when navigating and not when rendering, since it replaces the stored search. */
export function createSelectionHref(msisdns: string[]): { pathname: string; params: QueryParams } {
  return {
    pathname: '/numbers',
    params: { ...pickBy(storeSearch(msisdns.join(' '))), select: 'all' },
  };
}
