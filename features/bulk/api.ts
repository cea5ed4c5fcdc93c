import { z } from 'zod';

import { operatorEditSchema, resultSchema } from '@/features/line-editors';
import { rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import { changePreviewSchema, type OperationState, operationStateSchema } from '@domain/change';
import { changeKindSchema } from '@domain/line-facts';

const requestSchema = z.object({
  kind: changeKindSchema,
  at: z.string(),
  author: z.string(),
  fileName: z.string().nullable(),
  /** Null for a kind that has a flow of its own, such as an import or an eSIM. */
  change: operatorEditSchema.nullable(),
  skipped: changePreviewSchema.shape.skipped,
});
export type BatchRequest = z.infer<typeof requestSchema>;

const progressSchema = z.object({
  counts: z.record(operationStateSchema, z.int()),
  retryLineIds: z.array(z.string()),
});
export type BatchProgress = z.infer<typeof progressSchema>;

const lineResultSchema = resultSchema.extend({
  line: z.object({
    id: z.string(),
    msisdn: z.string(),
    label: z.string().nullable(),
    closed: z.boolean(),
  }),
});
export type LineResult = z.infer<typeof lineResultSchema>;

export interface ResultsQuery {
  batchId: string;
  state: OperationState | null;
}

export function fetchBatchRequest(batchId: string): Promise<BatchRequest> {
  return rpc('batch_request', { p_batch_id: batchId }, requestSchema);
}

export function fetchBatchProgress(batchId: string): Promise<BatchProgress> {
  return rpc('batch_progress', { p_batch_id: batchId }, progressSchema);
}

export function fetchBatchResults(query: ResultsQuery, cursor: unknown): Promise<Page<LineResult>> {
  return rpc(
    'batch_results',
    { p_batch_id: query.batchId, p_state: query.state, p_cursor: cursor },
    pageSchema(lineResultSchema),
  );
}
