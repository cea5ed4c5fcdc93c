import { z } from 'zod';

import { phoneSchema } from './phone.ts';

export const forwardingConditionSchema = z.enum(['always', 'busy', 'noAnswer', 'unreachable']);
export type ForwardingCondition = z.infer<typeof forwardingConditionSchema>;

export const forwardingRuleSchema = z.object({ target: z.string(), delaySec: z.int().optional() });
export type ForwardingRule = z.infer<typeof forwardingRuleSchema>;

export const forwardingSchema = z.partialRecord(forwardingConditionSchema, forwardingRuleSchema);
export type Forwarding = z.infer<typeof forwardingSchema>;

export const NO_ANSWER_DELAY = { min: 5, max: 30 } as const;

const targetSchema = z.strictObject({ target: phoneSchema });

/** A rule sets its condition, null clears it, and a condition left out stays as it is. */
export const forwardingEditSchema = z.strictObject({
  always: targetSchema.nullish(),
  busy: targetSchema.nullish(),
  noAnswer: targetSchema
    .extend({ delaySec: z.int().min(NO_ANSWER_DELAY.min).max(NO_ANSWER_DELAY.max) })
    .nullish(),
  unreachable: targetSchema.nullish(),
});
