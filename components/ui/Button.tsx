import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { type ColorName, colors, radius, sizes, space } from '@/lib/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const INKS = {
  primary: 'onNavy',
  accent: 'onNavy',
  danger: 'onNavy',
  outline: 'navy',
  quiet: 'navy',
  onNavy: 'onNavy',
} satisfies Record<string, ColorName>;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof INKS;
  icon?: Glyph;
  small?: boolean;
  busy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  small,
  busy,
  style,
  ...props
}: ButtonProps): ReactNode {
  const ink = INKS[variant];
  return (
    <Touchable
      aria-busy={busy}
      feedback={variant === 'onNavy' ? 'glow' : ink === 'navy' ? 'tint' : 'fade'}
      {...props}
      style={[styles.button, styles[variant], small && styles.small, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={small ? 16 : 20} />
      )}
      <Text variant={small ? 'strong' : 'heading'} color={ink} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.sm,
    borderRadius: radius.card,
  },
  small: { minHeight: sizes.touch, paddingHorizontal: space.lg },
  primary: { backgroundColor: colors.navy },
  accent: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.danger },
  outline: { borderWidth: 1, borderColor: colors.navy },
  quiet: {},
  onNavy: {},
});
