import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { MARK } from '@/lib/mark';
import { colors } from '@/lib/theme';

export function Logo({ height }: { height: number }): ReactNode {
  return (
    <Svg
      aria-hidden
      height={height}
      width={(height * MARK.width) / MARK.height}
      viewBox={`0 0 ${MARK.width} ${MARK.height}`}
    >
      <Path d={MARK.sim} fill={colors.card} />
      {MARK.bars.map(({ path, color }) => (
        <Path
          key={path}
          d={path}
          stroke={color}
          strokeWidth={MARK.barWidth}
          strokeLinecap="round"
        />
      ))}
    </Svg>
  );
}
