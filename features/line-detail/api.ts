import { z } from 'zod';

import { resultSchema } from '@/features/line-editors';
import { rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import { operationTypeSchema } from '@domain/change';
import { ledgerCategorySchema } from '@domain/ledger';
import { changeKindSchema } from '@domain/line-facts';

const datedResultSchema = resultSchema.extend({ at: z.string() });

const lineDetailSchema = z.object({
  charges: z.array(z.object({ category: ledgerCategorySchema, amount: z.int() })),
  months: z.array(z.object({ month: z.string(), amount: z.int() })),
  operations: z.array(datedResultSchema.extend({ id: z.string(), type: operationTypeSchema })),
});
export type LineDetail = z.infer<typeof lineDetailSchema>;
export type RecentOperation = LineDetail['operations'][number];

const historyEntrySchema = datedResultSchema.extend({
  id: z.int(),
  kind: changeKindSchema,
  author: z.string().nullable(),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export function fetchLineDetail(lineId: string): Promise<LineDetail> {
  return rpc('line_detail', { p_line_id: lineId }, lineDetailSchema);
}

export function fetchLineHistory(lineId: string, cursor: unknown): Promise<Page<HistoryEntry>> {
  return rpc(
    'line_history',
    { p_line_id: lineId, p_cursor: cursor },
    pageSchema(historyEntrySchema),
  );
}
