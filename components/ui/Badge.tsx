import mapValues from 'lodash/mapValues';
import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, radius, space, type Tone, tones } from '@/lib/theme';

import { Text } from './Text';

export function Badge({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.badge, toneStyles[tone]]}>
      <Text variant="label" color={tones[tone].ink} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

interface CountBadgeProps {
  count: number | undefined;
  style?: StyleProp<ViewStyle>;
}

/** An unread count. The control that it sits on says it to screen readers. */
export function CountBadge({ count, style }: CountBadgeProps): ReactNode {
  if (!count) return null;
  return (
    <View aria-hidden style={[styles.count, style]}>
      <Text variant="label" color="onNavy" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: space.md - 2, paddingVertical: 3, borderRadius: radius.chip },
  count: {
    minWidth: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.accent,
  },
});

const toneStyles = StyleSheet.create(
  mapValues(tones, ({ ground }) => ({ backgroundColor: ground })),
);
