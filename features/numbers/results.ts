import { type ReactNode, type RefObject, useLayoutEffect } from 'react';

import type { Line } from '@domain/line';

import type { Names } from './sort';
import type { Contract } from './use-matches';
import type { ChangeView } from './use-view';
import type { NumbersView } from './view';

/** What the phone's list and the wide table both show. */
export interface Results {
  contract: Contract;
  names: Names;
  view: NumbersView;
  changeView: ChangeView;
  /** The lines in view, in order. */
  matches: Line[];
  /** Shown between the filters and the lines. */
  notices: ReactNode;
}

interface ScrollableList {
  scrollToOffset: (options: { offset: number; animated: boolean }) => unknown;
}

/** A new search, filter or sort starts at its first line. A sync leaves the scroll where it is. */
export function useTopOnNewView(list: RefObject<ScrollableList | null>, view: NumbersView): void {
  useLayoutEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, view]);
}
