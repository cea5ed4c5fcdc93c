import { useEffect, useEffectEvent } from 'react';

import type { Line } from '@domain/line';

import { clearSelection, setSelected, useSelection } from '../selection';
import type { KeyPress } from './key-press';
import { listenForKeys } from './page-keys';
import type { Cursor } from './use-cursor';

const PAGE_ROWS = 10;
const STEPS: Partial<Record<string, number>> = {
  ArrowDown: 1,
  ArrowUp: -1,
  PageDown: PAGE_ROWS,
  PageUp: -PAGE_ROWS,
  End: Infinity,
  Home: -Infinity,
};

interface TableKeysOptions {
  /** False while another screen is in front. */
  active: boolean;
  cursor: Cursor;
  onSearch: () => void;
  onSelectAll: () => void;
  onOpen: (line: Line) => void;
  /** Undefined when no line is open. */
  onClose: (() => void) | undefined;
}

export function useTableKeys(options: TableKeysOptions): void {
  const { active, cursor, onSearch, onSelectAll, onOpen, onClose } = options;
  const selection = useSelection();

  function actionFor({ key, shift, place }: KeyPress): (() => void) | undefined {
    if (key === '/') return onSearch;
    if (key === 'Escape') return onClose ?? clearSelection;

    const rows = STEPS[key];
    // From elsewhere on the page, the first arrow only brings the keyboard to the table.
    if (place === 'page' && key.startsWith('Arrow') && rows) return () => cursor.step(0);
    const { line } = cursor;
    if (place !== 'table' || !line) return undefined;

    if (rows) return () => cursor.step(rows, shift);
    if (key === 'SelectAll') return onSelectAll;
    if (key === 'Enter') return () => onOpen(line);
    if (key !== ' ') return undefined;
    return () => {
      setSelected([line], !selection.has(line.id));
      cursor.step(0);
    };
  }

  const onKey = useEffectEvent((press: KeyPress) => {
    const action = actionFor(press);
    action?.();
    return action !== undefined;
  });
  useEffect(() => (active ? listenForKeys((press) => onKey(press)) : undefined), [active]);
}
