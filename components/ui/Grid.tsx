import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';

const MIN_CELL_WIDTH = 340;

/** Cards of equal width, as many to a row as the page holds. */
export function Grid({ children }: { children: ReactNode }): ReactNode {
  const { wide, gutter } = useLayout();
  const room = useWindowDimensions().width - 2 * gutter - (wide ? sizes.rail : 0);
  const columns = Math.max(1, Math.floor(Math.min(room, sizes.page) / MIN_CELL_WIDTH));
  return (
    <View style={styles.grid}>
      {Children.toArray(children).map((child, index) => (
        <View
          key={isValidElement(child) ? child.key : index}
          style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}
        >
          {child}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
