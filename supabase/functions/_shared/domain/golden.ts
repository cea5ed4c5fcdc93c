import { z } from 'zod';

import { operationStateSchema, priceSchema } from './change.ts';
import { msisdnField } from './operator/fields.ts';

export const goldenCategorySchema = z.enum(['silver', 'gold', 'platinum']);
export type GoldenCategory = z.infer<typeof goldenCategorySchema>;

export const goldenNumberSchema = z.object({
  msisdn: z.string(),
  category: goldenCategorySchema,
  oneTimeFee: z.int(),
});
export type GoldenNumber = z.infer<typeof goldenNumberSchema>;

export const reservationSchema = z.object({ reservedUntil: z.string() });
const holdSchema = goldenNumberSchema.extend(reservationSchema.shape);
export type GoldenHold = z.infer<typeof holdSchema>;

const orderSchema = z.object({
  id: z.string(),
  state: operationStateSchema,
  error: z.string().nullable(),
  msisdn: z.string(),
  oldMsisdn: z.string(),
  oneTimeFee: z.int(),
});
export type GoldenOrder = z.infer<typeof orderSchema>;

export const lineGoldenSchema = z.object({
  hold: holdSchema.nullable(),
  order: orderSchema.nullable(),
});
export type LineGolden = z.infer<typeof lineGoldenSchema>;

export const holdRequestSchema = z.object({ lineId: z.guid(), msisdn: msisdnField });
export type HoldRequest = z.infer<typeof holdRequestSchema>;

export const goldenRequestSchema = holdRequestSchema.extend({ shownPrice: priceSchema });
export type GoldenRequest = z.infer<typeof goldenRequestSchema>;

/** Digits as typed, with `?` for any one and `*` for any run. `#` is for keypads with no `?`. */
export const digitPatternSchema = z
  .string()
  .transform((text) =>
    text
      .replace(/[\s\p{Cf}\p{Pd}+()]/gu, '')
      .replace(/[xх_#]/gi, '?')
      .replace(/\*+/g, '*'),
  )
  .pipe(z.string().regex(/^[\d?*]{0,20}$/, 'invalid_digit_pattern'));
