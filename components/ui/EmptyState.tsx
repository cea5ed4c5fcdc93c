import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space } from '@/lib/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  /** What to do next. */
  hint: string;
  action?: ReactNode;
}

export function EmptyState({ icon, title, hint, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} size={28} />
      </View>
      <Text variant="heading" color="navy" align="center">
        {title}
      </Text>
      <Text color="muted" align="center" style={styles.hint}>
        {hint}
      </Text>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: radius.chip,
    backgroundColor: colors.tint,
  },
  hint: { maxWidth: 360, marginBottom: space.sm },
});
