import type { LegendListRef } from '@legendapp/list/react-native';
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

export const lineKey = (line: Line): string => line.id;

/** A new search, filter or sort starts at its first line. A sync leaves the scroll where it is. */
export function useTopOnNewView(list: RefObject<LegendListRef | null>, view: NumbersView): void {
  useLayoutEffect(() => {
    void list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [list, view]);
}
