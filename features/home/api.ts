import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';
import type { Day } from '@domain/kyiv-time';

export const spendersSchema = z.object({
  costCentres: z.array(z.object({ name: z.string().nullable(), amount: z.int() })),
  lines: z.array(
    z.object({
      id: z.string(),
      msisdn: z.string(),
      label: z.string().nullable(),
      closed: z.boolean(),
      amount: z.int(),
    }),
  ),
});
export type Spenders = z.infer<typeof spendersSchema>;

export function fetchSpenders(month: Day): Promise<Spenders> {
  return rpc('month_spenders', { p_month: month }, spendersSchema);
}

const changeGroupSchema = z.object({
  count: z.int(),
  since: z.string(),
  msisdns: z.array(z.string()),
});

export const unfinishedChangesSchema = z.object({
  failed: changeGroupSchema.nullable(),
  pending: z.array(changeGroupSchema),
});
export type UnfinishedChanges = z.infer<typeof unfinishedChangesSchema>;

export function fetchUnfinishedChanges(): Promise<UnfinishedChanges> {
  return rpc('unfinished_changes', {}, unfinishedChangesSchema);
}
