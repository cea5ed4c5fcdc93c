import { useWindowDimensions } from 'react-native';

import { useLayout } from '@/lib/layout';
import { sizes } from '@/lib/theme';

/** The table's width. Worked out and not measured, so that it changes as the detail opens. */
export function useRoom(besideDetail: boolean): number {
  const { width } = useWindowDimensions();
  return width - sizes.rail - 2 * useLayout().gutter - (besideDetail ? sizes.sidePanel : 0);
}
