import { z } from 'zod';

export function codePointLength(text: string): number {
  return [...text].length;
}

/** One line of a person's own text: trimmed, counted in code points, and null when empty. */
export function shortTextSchema(
  maxLength: number,
  tooLongCode: string,
): z.ZodType<string | null, string | null> {
  return z
    .string()
    .transform((text) => text.replace(/\p{Cc}+/gu, ' ').trim())
    .refine((text) => codePointLength(text) <= maxLength, tooLongCode)
    .transform((text) => text || null)
    .nullable();
}

/** Text as it is compared: keyboards differ in apostrophes, and people in case and spacing. */
export function foldText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[ʼ’‘`´ʹ′]/g, "'")
    .replace(/\s+/g, ' ')
    .trim();
}

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .pipe(z.email('invalid_email').max(254, 'invalid_email'));

/** A mailed code, which people paste with spaces. */
export const oneTimeCodeSchema = z
  .string()
  .transform((text) => text.replace(/[\s-]/g, ''))
  .pipe(z.string().regex(/^\d{6}$/, 'invalid_code'));

/** Inserts a space after every fourth character, as in a printed IBAN. */
export function groupCharacters(identifier: string): string {
  return identifier.replace(/.{4}(?=.)/g, '$& ');
}
