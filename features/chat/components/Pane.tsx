import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { space } from '@/lib/theme';

/** Where a conversation stands: on the page of a phone, and on a card when wide. */
export function Pane({ children }: { children: ReactNode }): ReactNode {
  return useLayout().wide ? (
    <Card grow style={styles.card}>
      {children}
    </Card>
  ) : (
    <Column grow gap="sm">
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: {
    maxWidth: 880,
    marginBottom: space.xl,
    paddingHorizontal: space.xl,
    paddingBottom: space.sm,
  },
});
