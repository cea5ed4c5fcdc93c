import { z } from 'zod';

import { MAX_LINES_A_BATCH } from './change.ts';

export const failureReasonSchema = z
  .string()
  .trim()
  .min(1, 'reason_required')
  .max(300, 'reason_too_long');

export const settlementSchema = z.object({
  rows: z
    .array(
      z.discriminatedUnion('state', [
        z.strictObject({ id: z.guid(), state: z.literal('done') }),
        z.strictObject({
          id: z.guid(),
          state: z.literal('failed'),
          error: failureReasonSchema.describe('Shown to the coordinator as written.'),
        }),
      ]),
    )
    .min(1)
    .max(MAX_LINES_A_BATCH),
});
export type Settlement = z.infer<typeof settlementSchema>['rows'][number];

export const settlementOutcomeSchema = z.object({
  settled: z.int(),
  notFound: z.array(z.string()),
  settledOtherwise: z.array(z.string()).describe('Already settled with the other result.'),
});
