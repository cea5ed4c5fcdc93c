import { z } from 'zod';

import { batchEntrySchema, namedLineSchema } from '@/features/activity';
import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import type { BatchSettlement } from '@domain/batch-settlement';
import { priceSchema } from '@domain/change';

const queuedBatchSchema = batchEntrySchema.extend({
  company: z.string(),
  pendingCount: z.int(),
  /** Of the operations that are still pending. */
  price: priceSchema,
});
export type QueuedBatch = z.infer<typeof queuedBatchSchema>;

export function fetchQueuedBatches(cursor: unknown): Promise<Page<QueuedBatch>> {
  return rpc('queued_batches', { p_cursor: cursor }, pageSchema(queuedBatchSchema));
}

const queuedOperationSchema = batchEntrySchema
  .pick({ id: true, before: true, after: true })
  .extend({ line: namedLineSchema });
export type QueuedOperation = z.infer<typeof queuedOperationSchema>;

export function fetchQueuedOperations(
  batchId: string,
  cursor: unknown,
): Promise<Page<QueuedOperation>> {
  const args = { p_batch_id: batchId, p_cursor: cursor };
  return rpc('queued_operations', args, pageSchema(queuedOperationSchema));
}

export function settleBatch(request: BatchSettlement, key: string): Promise<{ settled: number }> {
  return invoke('settleBatch', { ...request, key }, z.object({ settled: z.int() }));
}
