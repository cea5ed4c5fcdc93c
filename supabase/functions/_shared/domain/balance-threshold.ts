import { z } from 'zod';

import { kopecksSchema } from './money.ts';

export const thresholdRequestSchema = z.object({
  accountId: z.guid(),
  /** May be negative, for an account that runs on credit. Null turns the warning off. */
  threshold: kopecksSchema.nullable(),
});
export type ThresholdRequest = z.infer<typeof thresholdRequestSchema>;
