import { z } from 'zod';

import { failureReasonSchema } from './settlement.ts';

export const batchSettlementSchema = z.object({
  batchId: z.guid(),
  /** Left out for every operation of the batch that is still pending. */
  operationId: z.guid().optional(),
  result: z.discriminatedUnion('state', [
    z.object({ state: z.literal('done') }),
    z.object({ state: z.literal('failed'), error: failureReasonSchema }),
  ]),
});
export type BatchSettlement = z.infer<typeof batchSettlementSchema>;
