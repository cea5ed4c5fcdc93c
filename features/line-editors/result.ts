import { z } from 'zod';

import { operationStateSchema } from '@domain/change';
import { lineFactsSchema } from '@domain/line-facts';

/** How one change to one line stands. */
export const resultSchema = z.object({
  state: operationStateSchema,
  error: z.string().nullable(),
  before: lineFactsSchema,
  after: lineFactsSchema,
});
export type Result = z.infer<typeof resultSchema>;
