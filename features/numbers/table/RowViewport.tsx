import clamp from 'lodash/clamp';
import { Fragment, type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import {
  type LayoutChangeEvent,
  ScrollView,
  type ScrollViewProps,
  useWindowDimensions,
} from 'react-native';

import type { Line } from '@domain/line';

/** Rows rendered past each edge once the table is scrolled. At the top they would slow a search. */
const OVERSCAN_ROW_COUNT = 5;

export interface RowViewportHandle {
  scrollToOffset: (options: { offset: number }) => void;
  scrollRowIntoView: (index: number) => void;
}

interface RowViewportProps extends ScrollViewProps {
  ref: Ref<RowViewportHandle>;
  lines: Line[];
  rowHeight: number;
  renderRow: (line: Line, index: number) => ReactNode;
}

/**
 * Renders only the rows in view. They have one height, so this takes no pass over `lines`, which
 * LegendList makes on each search to position every item.
 */
export function RowViewport({
  ref,
  lines,
  rowHeight,
  renderRow,
  ...scrollViewProps
}: RowViewportProps): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const revealedRow = useRef<{ index: number; offset: number }>(null);
  const [topRowIndex, setTopRowIndex] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const [height, setHeight] = useState(useWindowDimensions().height);

  function recordOffset(offset: number): void {
    scrollOffset.current = offset;
    setIsScrolled(offset > 0);
    setTopRowIndex(Math.floor(offset / rowHeight));
  }

  function scrollToOffset({ offset }: { offset: number }): void {
    if (offset === scrollOffset.current) return;
    scrollView.current?.scrollTo({ y: offset, animated: false });
    recordOffset(offset);
  }

  function scrollRowIntoView(index: number): void {
    // Measured now, because key presses can arrive before onLayout reports a new height.
    const viewportHeight = scrollView.current?.getNativeScrollRef()?.clientHeight ?? height;
    const rowTop = index * rowHeight;
    const offset = clamp(scrollOffset.current, rowTop + rowHeight - viewportHeight, rowTop);
    revealedRow.current = { index, offset };
    scrollToOffset({ offset });
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // The height is 0 while another screen hides the table.
    if (layout.height === 0) return;
    setHeight(layout.height);
    // Selecting a row opens the bulk bar, which must not cover that row.
    const row = revealedRow.current;
    if (row?.offset === scrollOffset.current) scrollRowIntoView(row.index);
  }

  useImperativeHandle(ref, () => ({ scrollToOffset, scrollRowIntoView }));

  const visibleRowCount = Math.ceil(height / rowHeight);
  const overscan = isScrolled ? OVERSCAN_ROW_COUNT : 0;
  const startIndex = Math.max(0, Math.min(topRowIndex, lines.length - visibleRowCount) - overscan);
  const endIndex = startIndex + visibleRowCount + 2 * overscan;
  const poolSize = visibleRowCount + 2 * OVERSCAN_ROW_COUNT;

  return (
    <ScrollView
      {...scrollViewProps}
      ref={scrollView}
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => recordOffset(nativeEvent.contentOffset.y)}
      onLayout={handleLayout}
      contentContainerStyle={{
        height: lines.length * rowHeight,
        paddingTop: startIndex * rowHeight,
      }}
    >
      {lines.slice(startIndex, endIndex).map((line, offset) => {
        const index = startIndex + offset;
        // Rows hold no state, so a reused key updates a row in place, which is cheaper than a mount.
        return <Fragment key={index % poolSize}>{renderRow(line, index)}</Fragment>;
      })}
    </ScrollView>
  );
}
