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

export const activeOfferSchema = namedSchema.extend({
  since: z.string(),
  endsAt: z.string().nullable(),
});
export type ActiveOffer = z.infer<typeof activeOfferSchema>;
