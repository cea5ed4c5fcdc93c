import type { FontSource } from 'expo-font';

import bold from '@/assets/fonts/Montserrat-Bold.woff2';
import medium from '@/assets/fonts/Montserrat-Medium.woff2';
import regular from '@/assets/fonts/Montserrat-Regular.woff2';

import { fonts } from '../theme';

export const FONT_FILES: Record<string, FontSource> = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.bold]: bold,
};
