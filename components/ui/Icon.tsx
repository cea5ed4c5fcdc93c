import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorName, colors } from '@/lib/theme';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
}

/** Decoration: the text or label beside it carries the meaning. */
export const Icon = memo(function Icon({
  glyph: Drawing,
  size = 20,
  color = 'navy',
}: IconProps): ReactNode {
  return (
    <View aria-hidden>
      <Drawing size={size} color={colors[color]} />
    </View>
  );
});
