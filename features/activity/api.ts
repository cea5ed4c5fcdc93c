import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import { type OperationState, operationStateSchema } from '@domain/change';
import { changeKindSchema, lineFactsSchema } from '@domain/line-facts';
import type { Period } from '@domain/period';

export const namedLineSchema = z.object({
  id: z.string(),
  msisdn: z.string(),
  label: z.string().nullable(),
  closed: z.boolean(),
});

const stampSchema = z.object({
  id: z.string(),
  at: z.string(),
  /** Null for the operator. */
  author: z.string().nullable(),
});
const lineChangeSchema = stampSchema.extend({ before: lineFactsSchema, after: lineFactsSchema });
const thresholdSchema = z.object({ threshold: z.int().nullable() });

export const batchEntrySchema = lineChangeSchema.extend({
  kind: changeKindSchema.exclude(['feed']),
  lineCount: z.int(),
  /** The line that `before` and `after` are about. Null when they stand for many. */
  line: namedLineSchema.nullable(),
  fileName: z.string().nullable(),
});

const entrySchema = z.discriminatedUnion('kind', [
  batchEntrySchema.extend({
    counts: z.record(operationStateSchema, z.int()),
    error: z.string().nullable(),
  }),
  lineChangeSchema.extend({ kind: z.literal('feed'), line: namedLineSchema }),
  stampSchema.extend({
    kind: z.literal('threshold'),
    account: z.object({ id: z.string(), accountNumber: z.string() }),
    before: thresholdSchema,
    after: thresholdSchema,
  }),
]);
export type ActivityEntry = z.infer<typeof entrySchema>;
export type EntryKind = ActivityEntry['kind'];
export const ENTRY_KINDS: EntryKind[] = [...changeKindSchema.options, 'threshold'];

/** Stands in `people` for the changes that no coordinator made. */
export const OPERATOR = 'operator';

/** An empty list lets everything through. */
export interface ActivityFilter extends Period {
  kinds: EntryKind[];
  people: string[];
  results: OperationState[];
  lineId: string | null;
}

const entryPageSchema = pageSchema(entrySchema);

export function fetchActivity(
  filter: ActivityFilter,
  cursor: unknown,
): Promise<Page<ActivityEntry>> {
  return rpc('activity', { p_filter: filter, p_cursor: cursor }, entryPageSchema);
}

const authorSchema = z.object({ id: z.string(), fullName: z.string() });
export type Author = z.infer<typeof authorSchema>;

export const fetchAuthors = (): Promise<Author[]> =>
  rpc('activity_authors', {}, z.array(authorSchema));
