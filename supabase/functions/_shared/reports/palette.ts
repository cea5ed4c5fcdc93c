/** The app's colours, for files. A function cannot import the app's theme. */
export const PALETTE = {
  navy: '000E3D',
  accent: 'E5102E',
  white: 'FFFFFF',
  text: '0F0F0F',
  muted: '474747',
  divider: 'E5E5E5',
  tint: 'EBEFFF',
  onNavy: 'A8BDFF',
  danger: 'C20D27',
  onNavyDanger: 'FF9AA6',
  warning: '8A5300',
  warningGround: 'FFF2D9',
} as const;
export type Ink = keyof typeof PALETTE;
