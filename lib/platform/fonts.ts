import type { FontSource } from 'expo-font';

import bold from '@/assets/fonts/Montserrat-Bold.ttf';
import medium from '@/assets/fonts/Montserrat-Medium.ttf';
import regular from '@/assets/fonts/Montserrat-Regular.ttf';

import { fonts } from '../theme';

export const FONT_FILES: Record<string, FontSource> = {
  [fonts.regular]: regular,
  [fonts.medium]: medium,
  [fonts.bold]: bold,
};
