import sumBy from 'lodash/sumBy';

import type { Language } from '@domain/language';

import { SORT_KEYS, type SortKey } from '../view';

export const TICK_WIDTH = 48;
/** Left free after the last column, so that a scrollbar cannot shift rows against their headings. */
const END_MARGIN = 16;
const ROW_HEIGHT = 48;

export interface TableColumn {
  key: SortKey;
  width: number;
}

export interface TableLayout {
  columns: TableColumn[];
  /** The label has no column, and stands over the number. */
  stacked: boolean;
  rowHeight: number;
}

interface Wish extends TableColumn {
  /** Its part of the room that is left over. */
  share: number;
}

const STATUS_WIDTHS: Record<Language, number> = { en: 100, uk: 128 };
const SPEND_WIDTHS: Record<Language, number> = { en: 92, uk: 104 };

/** In the order that they are given room. */
const wishes = (language: Language): Wish[] => [
  { key: 'number', width: 140, share: 1 },
  { key: 'status', width: STATUS_WIDTHS[language], share: 0 },
  { key: 'spend', width: SPEND_WIDTHS[language], share: 0 },
  { key: 'label', width: 148, share: 3 },
  { key: 'tariff', width: 116, share: 6 },
  { key: 'costCentre', width: 100, share: 1 },
  { key: 'account', width: 100, share: 0 },
  { key: 'lastUsed', width: 104, share: 0 },
];

/** The columns that fit a table of this width, with their widths. */
export function layOutTable(width: number, fontScale: number, language: Language): TableLayout {
  const fitting: Wish[] = [];
  let spare = width - TICK_WIDTH - END_MARGIN;
  for (const wish of wishes(language)) {
    const needed = wish.width * fontScale;
    if (needed > spare && fitting.length > 0) break;
    fitting.push({ ...wish, width: needed });
    spare -= needed;
  }
  const perShare = spare / sumBy(fitting, 'share');
  return {
    columns: fitting
      .map(({ key, width: least, share }) => ({ key, width: Math.floor(least + share * perShare) }))
      .sort((a, b) => SORT_KEYS.indexOf(a.key) - SORT_KEYS.indexOf(b.key)),
    stacked: !fitting.some(({ key }) => key === 'label'),
    rowHeight: Math.round(ROW_HEIGHT * Math.max(1, fontScale)),
  };
}
