import { z } from 'zod';

import type { Bilingual } from './language.ts';

export const transactionTypeSchema = z.enum(['topup', 'charge']);
export type TransactionType = z.infer<typeof transactionTypeSchema>;

export const ledgerCategorySchema = z.enum([
  'subscription',
  'services',
  'calls',
  'international',
  'roaming',
  'data',
  'sms',
  'oneTime',
  'correction',
  'other',
  'payment',
]);
export type LedgerCategory = z.infer<typeof ledgerCategorySchema>;

export const chargeCategorySchema = ledgerCategorySchema.exclude(['payment']);

/** Screens and report files name a category alike. */
export const CATEGORY_NAMES: Record<LedgerCategory, Bilingual> = {
  subscription: { en: 'Subscription', uk: 'Абонплата' },
  services: { en: 'Services', uk: 'Послуги' },
  calls: { en: 'Calls', uk: 'Дзвінки' },
  international: { en: 'International calls', uk: 'Міжнародні дзвінки' },
  roaming: { en: 'Roaming', uk: 'Роумінг' },
  data: { en: 'Data', uk: 'Інтернет' },
  sms: { en: 'SMS', uk: 'SMS' },
  oneTime: { en: 'One-time fees', uk: 'Разові платежі' },
  correction: { en: 'Corrections', uk: 'Коригування' },
  other: { en: 'Other', uk: 'Інше' },
  payment: { en: 'Top-up', uk: 'Поповнення' },
};
