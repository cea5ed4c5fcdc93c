import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type ColorName, radius, sizes } from '@/lib/theme';

import { type Glyph, Icon } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: Glyph;
  label: string;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  label,
  color = 'navy',
  size = 22,
  style,
  children,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      feedback={color.startsWith('onNavy') ? 'glow' : 'tint'}
      {...props}
      style={[styles.button, style]}
    >
      <Icon glyph={icon} color={color} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
});
