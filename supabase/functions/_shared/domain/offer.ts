import { z } from 'zod';

import { bilingualSchema } from './language.ts';

export const offerKindSchema = z.enum(['tariff', 'discount', 'bundle']);
export type OfferKind = z.infer<typeof offerKindSchema>;

const namedSchema = z.object({ id: z.string(), kind: offerKindSchema, title: bilingualSchema });

const termsSchema = namedSchema.extend({
  description: bilingualSchema,
  conditions: bilingualSchema.nullable(),
  validUntil: z.string(),
  /** Null for every tariff. */
  eligibleTariffIds: z.array(z.string()).nullable(),
  oneTimeFee: z.int(),
  durationMonths: z.int().nullable(),
  eligibleCount: z.int(),
});

export const offerSchema = z.discriminatedUnion('kind', [
  termsSchema.extend({ kind: z.literal('tariff'), tariffId: z.string(), monthlyFee: z.int() }),
  termsSchema.extend({ kind: z.literal('discount'), discountPercent: z.int() }),
  termsSchema.extend({ kind: z.literal('bundle'), serviceId: z.string(), monthlyFee: z.int() }),
]);
export type Offer = z.infer<typeof offerSchema>;

/** What the coordinator agreed to. Later changes to the offer do not reach it. */
export const agreedTermsSchema = namedSchema.extend({
  serviceId: z.string().optional(),
  monthlyFee: z.int().optional(),
  discountPercent: z.int().optional(),
  durationMonths: z.int().optional(),
});
export type AgreedTerms = z.infer<typeof agreedTermsSchema>;

/** An offer that a line has taken. Times are milliseconds since the epoch. */
export interface LineOffer {
  terms: AgreedTerms;
  since: number;
  endsAt: number | null;
}
