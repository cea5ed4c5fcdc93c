import { z } from 'zod';

import { groupCharacters } from './text.ts';

export const bankDetailsSchema = z.object({
  recipient: z.string().min(1).max(200),
  taxCode: z.string().regex(/^\d{8}$/, 'Expected 8 digits'),
  iban: z.string().regex(/^UA\d{27}$/, 'Expected UA and 27 digits'),
  bank: z.string().min(1).max(200),
  purpose: z.string().min(1).max(420),
});

export const accountSchema = z.object({
  id: z.string(),
  accountNumber: z.string(),
  name: z.string().nullable(),
  balance: z.int(),
  creditLimit: z.int(),
  lowBalanceThreshold: z.int().nullable(),
  billedThrough: z.string().nullable(),
  bankDetails: bankDetailsSchema.nullable(),
  lineCount: z.int(),
});
export type Account = z.infer<typeof accountSchema>;

/** Groups a number of digits alone in fours, as 2950 0417. */
export function formatAccountNumber(accountNumber: string): string {
  return /^\d+$/.test(accountNumber) ? groupCharacters(accountNumber) : accountNumber;
}
