import type { TextStyle } from 'react-native';

export const colors = {
  navy: '#000E3D',
  navyGlow: '#1C2B6B',
  accent: '#E5102E',
  page: '#FAFAFA',
  card: '#FEFEFE',
  divider: '#E5E5E5',
  text: '#0F0F0F',
  muted: '#474747',
  placeholder: '#6B6B6B',
  selected: '#D6E0FF',
  tint: '#EBEFFF',
  onNavy: '#FEFEFE',
  onNavyMuted: '#A8BDFF',
  onNavyDanger: '#FF9AA6',
  success: '#17723F',
  warning: '#8A5300',
  danger: '#C20D27',
  glow: 'rgba(168, 189, 255, 0.14)',
  scrim: 'rgba(0, 7, 30, 0.55)',
} as const;
export type ColorName = keyof typeof colors;

export const tones = {
  success: { ink: 'success', ground: '#E3F3E9' },
  warning: { ink: 'warning', ground: '#FFF2D9' },
  danger: { ink: 'danger', ground: '#FDE7EA' },
  neutral: { ink: 'navy', ground: colors.tint },
} as const satisfies Record<string, { ink: ColorName; ground: string }>;
export type Tone = keyof typeof tones;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { input: 4, bar: 8, panel: 16, card: 24, chip: 32 } as const;

export const sizes = {
  touch: 44,
  control: 48,
  rail: 232,
  sidePanel: 384,
  dialog: 480,
  form: 640,
  page: 1200,
  /** From this width the app has a side rail, tables and dialogs. */
  wide: 1024,
  /** Below this width the gutter shrinks. */
  narrow: 360,
} as const;

export const shadows = {
  card: '0 2px 12px rgba(0, 14, 61, 0.08)',
  raised: '0 8px 28px rgba(0, 14, 61, 0.24)',
} as const;

export const fonts = {
  regular: 'Montserrat-Regular',
  medium: 'Montserrat-Medium',
  bold: 'Montserrat-Bold',
} as const;
export type Weight = keyof typeof fonts;

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 36 },
  title: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  bar: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 24 },
  heading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  large: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  strong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
  label: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
