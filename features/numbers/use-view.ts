import { useMemo, useState } from 'react';

import { useStableCallback } from '@/lib/use-stable-callback';

import { type AddressParams, type NumbersView, parseView, viewParams } from './view';

/** Hosts refuse an address of over 8 KB, and a space in a search takes three bytes of it. */
const LONGEST_IN_ADDRESS = 2000;

/** The query of the route that the lines are shown for. */
export interface Address {
  params: AddressParams;
  setParams: (params: AddressParams) => void;
}

export type ChangeView = (change: Partial<NumbersView>) => void;

/** The view that the address holds. A pasted list too long for it stays with the screen. */
export function useView({ params, setParams }: Address): [NumbersView, ChangeView] {
  const [longSearch, setLongSearch] = useState('');
  // Compared as text, since opening a line changes the address and must not change the view.
  const text = JSON.stringify(parseView({ ...params, q: params.pasted ? longSearch : params.q }));
  const view = useMemo(() => JSON.parse(text) as NumbersView, [text]);

  function changeView(change: Partial<NumbersView>): void {
    const next = { ...view, ...change };
    const tooLong = next.q.length > LONGEST_IN_ADDRESS;
    if (tooLong) setLongSearch(next.q);
    setParams({
      ...viewParams(tooLong ? { ...next, q: '' } : next),
      pasted: tooLong ? 'list' : undefined,
    });
  }

  return [view, useStableCallback(changeView)];
}
