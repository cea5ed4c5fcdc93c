import { z } from 'zod';

import { forwardingEditSchema } from './forwarding.ts';
import { kopecksSchema } from './money.ts';

export const MAX_LINES_A_BATCH = 20_000;

export const operationTypeSchema = z.enum([
  'tariff',
  'service',
  'block',
  'forwarding',
  'suspend',
  'resume',
  'golden',
  'esim',
  'offer',
]);
export type OperationType = z.infer<typeof operationTypeSchema>;

export const operationStateSchema = z.enum(['pending', 'done', 'failed']);
export type OperationState = z.infer<typeof operationStateSchema>;

export const suspendReasonSchema = z.enum(['unused', 'leave', 'leftCompany', 'lostOrStolen']);
export type SuspendReason = z.infer<typeof suspendReasonSchema>;

const catalogueIdSchema = z.string().min(1).max(100);
const hasEntries = (record: object): boolean => Object.keys(record).length > 0;

export const changeSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('tariff'), tariffId: catalogueIdSchema }),
  z.object({
    type: z.enum(['service', 'block']),
    /** Only the toggles that change. */
    services: z.record(catalogueIdSchema, z.boolean()).refine(hasEntries, 'no_change'),
  }),
  z.object({
    type: z.literal('forwarding'),
    forwarding: forwardingEditSchema.refine(hasEntries, 'no_change'),
  }),
  z.object({ type: z.literal('suspend'), reason: suspendReasonSchema.optional() }),
  z.object({ type: z.literal('resume') }),
]);
export type Change = z.infer<typeof changeSchema>;

/** Requested like a change, though the operator decides what it does. */
const offerChangeSchema = z.object({ type: z.literal('offer'), offerId: catalogueIdSchema });

/** The total over every line that changes. */
export const priceSchema = z.object({
  monthlyDifference: kopecksSchema,
  oneTimeFee: kopecksSchema,
});
export type Price = z.infer<typeof priceSchema>;
export const FREE: Price = { monthlyDifference: 0, oneTimeFee: 0 };

export const lineIdsSchema = z.array(z.guid()).min(1).max(MAX_LINES_A_BATCH, 'too_many_lines');

export const changePreviewRequestSchema = z.object({
  lineIds: lineIdsSchema,
  change: z.discriminatedUnion('type', [...changeSchema.options, offerChangeSchema]),
});
export const changeRequestSchema = changePreviewRequestSchema.extend({
  shownPrice: priceSchema,
  /** The lines that the preview listed as skipped. The request is refused if one would now change. */
  shownSkippedIds: z.array(z.guid()).max(MAX_LINES_A_BATCH, 'too_many_lines').optional(),
});
export type ChangeRequest = z.infer<typeof changeRequestSchema>;

export const changePreviewSchema = z.object({
  accepted: z.int(),
  price: priceSchema,
  /** Line ids by the code of the rule that leaves them out. */
  skipped: z.record(z.string(), z.array(z.string())),
});
export type ChangePreview = z.infer<typeof changePreviewSchema>;

export const changeOutcomeSchema = changePreviewSchema.extend({ batchId: z.string().nullable() });
export type ChangeOutcome = z.infer<typeof changeOutcomeSchema>;
