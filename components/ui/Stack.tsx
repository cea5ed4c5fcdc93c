import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space } from '@/lib/theme';

export interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

export function Column({ gap, grow, style, ...props }: StackProps): ReactNode {
  return <View {...props} style={[gap && gapStyles[gap], grow && styles.grow, style]} />;
}

interface RowProps extends StackProps {
  /** Pushes its children to the two ends. */
  spread?: boolean;
  wrap?: boolean;
  top?: boolean;
}

export function Row({ spread, wrap, top, gap = 'sm', style, ...props }: RowProps): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[styles.row, spread && styles.spread, wrap && styles.wrap, top && styles.top, style]}
    />
  );
}

const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  top: { alignItems: 'flex-start' },
});

// Not the `gap` shorthand, which on the web would win over a rowGap or columnGap in `style`.
const gapStyles = StyleSheet.create(mapValues(space, (gap) => ({ rowGap: gap, columnGap: gap })));
