import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import {
  type ColorName,
  colors,
  fonts,
  type TextVariant,
  typography,
  type Weight,
} from '@/lib/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: Weight;
  align?: 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  level?: 1 | 2 | 3;
  /** Digits of equal width, for numbers and amounts. It narrows spaces, so not for prose. */
  figures?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  weight,
  align,
  level,
  figures,
  style,
  ...props
}: TextProps): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  figures: { fontVariant: ['tabular-nums'] },
});
