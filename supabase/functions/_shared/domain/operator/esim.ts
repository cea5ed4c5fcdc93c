import { z } from 'zod';

import { voidReasonSchema } from '../esim.ts';
import { lineRowSchema } from './feeds.ts';

export const listedEsimStateSchema = z
  .enum(['pending', 'ready', 'voided'])
  .default('pending')
  .describe('Pending codes are to be registered with the SM-DP+, and voided ones cancelled there.');

export const listedEsimSchema = z.object({
  id: z.string(),
  position: z.int().describe('Pass the last one as `after` for the next page.'),
  operationId: z.string().describe('Complete it once the code is registered.'),
  companyRef: z.string(),
  lineRef: z.string(),
  msisdn: z.string(),
  eid: z.string(),
  matchingId: z.string().nullable().describe('A secret: keep it out of logs. Null while ready.'),
  expiresAt: z.string().nullable().describe('24 hours after the operation was completed.'),
  voidReason: voidReasonSchema.nullable(),
});

export const installedEsimSchema = z.strictObject({
  id: z.guid().describe('The activation.'),
  iccid: lineRowSchema.shape.iccid,
});
