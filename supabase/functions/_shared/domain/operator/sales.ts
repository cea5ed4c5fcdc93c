import { z } from 'zod';

import { goldenCategorySchema } from '../golden.ts';
import { daySchema } from '../period.ts';
import { feeField, msisdnField, nameField, refField, textField } from './fields.ts';

export const goldenNumberRowSchema = z.strictObject({
  msisdn: msisdnField,
  category: goldenCategorySchema,
  oneTimeFee: feeField,
  available: z.boolean().optional().describe('False withdraws it. A sale also sets it to false.'),
});

const termsSchema = z.strictObject({
  id: refField,
  title: nameField,
  titleUk: nameField.nullish(),
  description: textField,
  descriptionUk: textField.nullish(),
  conditions: textField.nullish(),
  conditionsUk: textField.nullish(),
  validUntil: daySchema.describe('The last Kyiv day on which it can be activated.'),
  available: z.boolean().optional().describe('False withdraws it. Lines that have it keep it.'),
  companyRefs: z.array(refField).min(1).nullish().describe('Who sees it. Null for every company.'),
  eligibleTariffIds: z.array(refField).min(1).nullish().describe('Null for every tariff.'),
  oneTimeFee: feeField.optional(),
  durationMonths: z.int().min(1).max(120).nullish().describe('Null for no set end.'),
});

export const offerRowSchema = z.discriminatedUnion('kind', [
  termsSchema.extend({ kind: z.literal('tariff'), tariffId: refField, monthlyFee: feeField }),
  termsSchema.extend({
    kind: z.literal('discount'),
    discountPercent: z.int().min(1).max(100).describe("Off the tariff's monthly fee."),
  }),
  termsSchema.extend({ kind: z.literal('bundle'), serviceId: refField, monthlyFee: feeField }),
]);

export type GoldenNumberRow = z.input<typeof goldenNumberRowSchema>;
export type OfferRow = z.input<typeof offerRowSchema>;
