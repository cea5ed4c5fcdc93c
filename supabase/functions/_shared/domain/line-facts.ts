import { z } from 'zod';

import { operationTypeSchema, suspendReasonSchema } from './change.ts';
import { forwardingConditionSchema, forwardingRuleSchema } from './forwarding.ts';
import { lineStatusSchema, simTypeSchema } from './line.ts';
import { agreedTermsSchema } from './offer.ts';

/** The one vocabulary of an operation's payload and an event's before and after. */
export const lineFactsSchema = z
  .object({
    tariffId: z.string(),
    services: z.record(z.string(), z.boolean()),
    forwarding: z.partialRecord(forwardingConditionSchema, forwardingRuleSchema.nullable()),
    status: z.enum([...lineStatusSchema.options, 'closed']),
    reason: suspendReasonSchema,
    blockedReason: z.string().nullable(),
    msisdn: z.string(),
    accountNumber: z.string(),
    simType: simTypeSchema,
    iccid: z.string(),
    eid: z.string(),
    offer: agreedTermsSchema.partial({ kind: true }),
    label: z.string().nullable(),
    costCentre: z.string().nullable(),
    monthlyLimit: z.int().nullable(),
  })
  .partial();
export type LineFacts = z.infer<typeof lineFactsSchema>;

/** What a change to a line was: an operation, the company's notes, or the operator's own doing. */
export const changeKindSchema = z.enum([...operationTypeSchema.options, 'notes', 'import', 'feed']);
export type ChangeKind = z.infer<typeof changeKindSchema>;
