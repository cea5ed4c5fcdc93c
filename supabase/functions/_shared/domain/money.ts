import { z } from 'zod';

import type { Language } from './language.ts';

/** Amounts are whole kopecks from database to screen. */
export type Kopecks = number;

/** A hundred billion hryvnias: sums of such amounts stay exact in a JavaScript number. */
export const MAX_KOPECKS = 10_000_000_000_000;
export const kopecksSchema = z.int().min(-MAX_KOPECKS).max(MAX_KOPECKS);

const NO_BREAK_SPACE = '\u00A0';
const NOTATION = {
  en: { group: ',', decimal: '.', currency: 'UAH' },
  uk: { group: NO_BREAK_SPACE, decimal: ',', currency: 'грн' },
} as const;

export interface MoneyOptions {
  /** Show a plus on a positive amount, as for a difference. */
  signed?: boolean;
}

export function currencyName(language: Language): string {
  return NOTATION[language].currency;
}

export function formatCount(count: number, language: Language): string {
  return String(count).replace(/\B(?=(\d{3})+$)/g, NOTATION[language].group);
}

export function formatAmount(amount: Kopecks, language: Language, options?: MoneyOptions): string {
  const size = Math.abs(amount);
  const plus = options?.signed && amount > 0 ? '+' : '';
  const whole = formatCount(Math.trunc(size / 100), language);
  const fraction = String(size % 100).padStart(2, '0');
  return `${amount < 0 ? '−' : plus}${whole}${NOTATION[language].decimal}${fraction}`;
}

export function formatMoney(amount: Kopecks, language: Language, options?: MoneyOptions): string {
  return formatAmount(amount, language, options) + NO_BREAK_SPACE + currencyName(language);
}

export type ParsedMoney = { amount: Kopecks } | { error: 'invalid_amount' | 'ambiguous_amount' };

const TYPED_AMOUNT = /^([+-]?)(\d+|\d{1,3}([ ,.'])\d{3}(?:\3\d{3})*)(?:([.,])(\d{1,2}))?$/;

/** Hryvnias as typed in either language. `1,234` is refused: it is a thousand in only one. */
export function parseMoney(text: string): ParsedMoney {
  const bare = text
    .replace(/^\s*(uah|₴)|(uah|грн\.?|₴)\s*$/gi, '')
    .replace(/\s+/g, ' ')
    .replace('−', '-')
    .trim();
  if (/^[+-]?\d{1,3}[.,]\d{3}$/.test(bare)) return { error: 'ambiguous_amount' };

  const [, sign, whole, group, decimal, fraction = ''] = TYPED_AMOUNT.exec(bare) ?? [];
  if (!whole || (group && group === decimal)) return { error: 'invalid_amount' };
  const size = Number(whole.replace(/\D/g, '') + fraction.padEnd(2, '0'));
  if (size > MAX_KOPECKS) return { error: 'invalid_amount' };
  return { amount: sign === '-' && size > 0 ? -size : size };
}

/** A form's field for an amount: kopecks, or null when it is left empty. */
export const typedMoneySchema = z.string().transform((text, context): Kopecks | null => {
  if (text.trim() === '') return null;
  const parsed = parseMoney(text);
  if ('amount' in parsed) return parsed.amount;
  context.addIssue({ code: 'custom', message: parsed.error });
  return z.NEVER;
});
