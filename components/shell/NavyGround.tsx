import { type ReactNode, useId } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/lib/theme';

/** The navy of the frame, lit softly from above. */
export function NavyGround({ style, children, ...props }: ViewProps): ReactNode {
  const id = useId();
  return (
    <View {...props} style={[styles.ground, style]}>
      <View aria-hidden style={styles.glow}>
        <Svg width="100%" height="100%">
          <Defs>
            <RadialGradient id={id} cx="50%" cy="10%" fx="50%" fy="10%" r="80%">
              <Stop offset="0" stopColor={colors.navyGlow} />
              <Stop offset="1" stopColor={colors.navy} />
            </RadialGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${id})`} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ground: { backgroundColor: colors.navy },
  glow: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
