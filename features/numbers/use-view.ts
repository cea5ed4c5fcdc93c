import { useMemo } from 'react';

import { storeSearch, useStoredSearch } from '@/features/lines';
import { useStableCallback } from '@/lib/use-stable-callback';

import { type AddressParams, type NumbersView, parseView, viewParams } from './view';

/** The query of the route that the lines are shown for. */
export interface Address {
  params: AddressParams;
  setParams: (params: AddressParams) => void;
}

export type ChangeView = (change: Partial<NumbersView>) => void;

/** The view that the address holds. */
export function useView({ params, setParams }: Address): [NumbersView, ChangeView] {
  const search = useStoredSearch(params);
  // Compared as text, since opening a line changes the address and must not change the view.
  const text = JSON.stringify(parseView({ ...params, q: search }));
  const view = useMemo(() => JSON.parse(text) as NumbersView, [text]);

  function changeView(change: Partial<NumbersView>): void {
    const next = { ...view, ...change };
    setParams({ ...viewParams(next), ...storeSearch(next.q) });
  }

  return [view, useStableCallback(changeView)];
}
