import { useWindowDimensions } from 'react-native';

import { sizes, space } from './theme';

export interface Layout {
  wide: boolean;
  narrow: boolean;
  /** The page's side margin. */
  gutter: number;
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const wide = width >= sizes.wide;
  const narrow = width < sizes.narrow;
  return { wide, narrow, gutter: wide ? space.xxl : narrow ? space.lg : space.xl };
}
