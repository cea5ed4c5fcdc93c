import { z } from 'zod';

export const languageSchema = z.enum(['en', 'uk']);
export type Language = z.infer<typeof languageSchema>;

export const LOCALES: Record<Language, string> = { en: 'en-GB', uk: 'uk-UA' };

export const bilingualSchema = z.record(languageSchema, z.string());
export type Bilingual = z.infer<typeof bilingualSchema>;

/** Each in its own words, so that it can be found from the other. */
export const LANGUAGE_NAMES: Bilingual = { en: 'English', uk: 'Українська' };
