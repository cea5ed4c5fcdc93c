import type { ReactNode } from 'react';
import { ScrollView, type ScrollViewProps, StyleSheet } from 'react-native';

import { space } from '@/lib/theme';

/** A column of a wide page that scrolls by itself. */
export function Pane(props: ScrollViewProps): ReactNode {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      {...props}
      style={styles.pane}
      contentContainerStyle={styles.content}
    />
  );
}

// It reaches past its column, so that shadows and focus rings are not cut off.
const styles = StyleSheet.create({
  pane: { flex: 1, marginHorizontal: -space.md, marginTop: -space.sm, outlineOffset: -2 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.md,
    paddingTop: space.sm,
    paddingBottom: space.xl,
  },
});
