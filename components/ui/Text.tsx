import mapValues from 'lodash/mapValues';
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
        variantStyles[variant],
        colorStyles[color],
        align && styles[align],
        weight && weightStyles[weight],
        figures && styles.figures,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1 },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  figures: { fontVariant: ['tabular-nums'] },
});

// Registered styles compile to CSS classes once. Inline ones are converted on every render.
const variantStyles = StyleSheet.create(typography);
const colorStyles = StyleSheet.create(mapValues(colors, (color) => ({ color })));
const weightStyles = StyleSheet.create(mapValues(fonts, (fontFamily) => ({ fontFamily })));
