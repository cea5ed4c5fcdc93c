import clamp from 'lodash/clamp';
import { type RefObject, useRef, useState } from 'react';

import { useStableCallback } from '@/lib/use-stable-callback';
import type { Line } from '@domain/line';

import { setSelected } from '../selection';
import type { NumbersView } from '../view';
import { focusById } from './page-keys';
import type { RowViewportHandle } from './RowViewport';

export const TABLE_ID = 'numbers-table';

export interface Cursor {
  /** The line that Space and Enter act on. */
  line: Line | undefined;
  /** False after a click, when a ring around the row would only distract. */
  byKeyboard: boolean;
  /** Moves by a number of rows, selecting those that it passes if asked to. */
  step: (rows: number, selecting?: boolean) => void;
  pointAt: (line: Line) => void;
  /** A range runs from the line last pointed at. */
  select: (rowIndex: number, selected: boolean, asRange: boolean) => void;
}

interface CursorOptions {
  lines: Line[];
  view: NumbersView;
  list: RefObject<RowViewportHandle | null>;
}

function between(lines: Line[], from: number, to: number): Line[] {
  return lines.slice(Math.min(from, to), Math.max(from, to) + 1);
}

/**
 * The current row of the table. The focus stays on the table itself, since a row that scrolls out
 * of sight is reused for another line.
 */
export function useCursor({ lines, view, list }: CursorOptions): Cursor {
  const [place, setPlace] = useState<{ id: string; view: NumbersView; byKeyboard: boolean }>();
  const anchorId = useRef<string>(null);
  // A new view is scrolled to its top, and the cursor starts there too.
  const current = place?.view === view ? place : undefined;
  const index = current
    ? Math.max(
        0,
        lines.findIndex(({ id }) => id === current.id),
      )
    : 0;

  const moveTo = useStableCallback(({ id }: Line, byKeyboard: boolean = false) => {
    anchorId.current = id;
    setPlace({ id, view, byKeyboard });
    focusById(TABLE_ID);
  });

  const select = useStableCallback((rowIndex: number, selected: boolean, asRange: boolean) => {
    const line = lines[rowIndex];
    if (!line) return;
    const anchor = asRange ? lines.findIndex(({ id }) => id === anchorId.current) : -1;
    setSelected(anchor < 0 ? [line] : between(lines, anchor, rowIndex), selected);
    moveTo(line);
  });

  function step(rows: number, selecting = false): void {
    const next = clamp(index + rows, 0, lines.length - 1);
    const line = lines[next];
    if (!line) return;
    if (selecting) setSelected(between(lines, index, next), true);
    moveTo(line, true);
    list.current?.scrollRowIntoView(next);
  }

  return {
    line: lines[index],
    byKeyboard: current?.byKeyboard ?? true,
    step,
    pointAt: moveTo,
    select,
  };
}
