import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import { colors, space } from '@/lib/theme';

interface ReportCardProps {
  heading: ReactNode;
  selected?: boolean;
  /** What there is to do or to wait for: beside the heading where it fits, otherwise under it. */
  children?: ReactNode;
}

export function ReportCard({ heading, selected, children }: ReportCardProps): ReactNode {
  return (
    <Card role="listitem" style={[styles.card, selected && styles.selected]}>
      <View style={styles.heading}>{heading}</View>
      {children && <View style={styles.outcome}>{children}</View>}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.xl,
    padding: space.lg - 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.navy },
  heading: { flexGrow: 8, flexShrink: 1, flexBasis: 320 },
  outcome: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
});
