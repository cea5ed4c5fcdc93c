import { colors } from './theme';

/** The SIM with three signal bars, on a 64 × 74 grid. The logo and the icons are drawn from it. */
export const MARK = {
  width: 64,
  height: 74,
  sim: 'M7 0h33a7 7 0 0 1 5 2l17 17a7 7 0 0 1 2 5v43a7 7 0 0 1-7 7H7a7 7 0 0 1-7-7V7a7 7 0 0 1 7-7Z',
  barWidth: 8,
  bars: [
    { path: 'M16 58V49', color: colors.navy },
    { path: 'M32 58V38', color: colors.navy },
    { path: 'M48 58V27', color: colors.accent },
  ],
} as const;
