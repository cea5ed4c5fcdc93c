import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, colors, radius } from '@/lib/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  share: number;
  color?: ColorName;
}

export function ProgressBar({ label, share, color = 'navy' }: ProgressBarProps): ReactNode {
  const percent = Math.round(Math.min(1, Math.max(0, share || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.input, backgroundColor: colors.divider },
  fill: { height: 8, borderRadius: radius.input },
});
