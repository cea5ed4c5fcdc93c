import { z } from 'zod';

import {
  type ForwardingCondition,
  forwardingConditionSchema,
  forwardingEditSchema,
} from '@domain/forwarding';
import type { Line } from '@domain/line';
import { formatPhone, parsePhone } from '@domain/phone';

import { settingOf, settingSchema } from './setting';

const CONDITIONS = forwardingConditionSchema.options;
const USUAL_DELAY_SEC = 20;

const ruleFieldsSchema = z.object({
  setting: settingSchema,
  target: z.string(),
  delaySec: z.int(),
});
const fieldsSchema = z.record(forwardingConditionSchema, ruleFieldsSchema);

export type ForwardingFields = z.infer<typeof fieldsSchema>;
type ForwardingEdit = z.infer<typeof forwardingEditSchema>;
type Forwarded = Pick<Line, 'msisdn' | 'forwarding'>;

/** The form as it opens: a line's rules, or in bulk everything left alone. */
export function forwardingFields(line?: Forwarded): ForwardingFields {
  const entries = CONDITIONS.map((condition) => {
    const rule = line?.forwarding[condition];
    const fields = {
      setting: settingOf(line && rule !== undefined),
      target: rule ? formatPhone(rule.target) : '',
      delaySec: rule?.delaySec ?? USUAL_DELAY_SEC,
    };
    return [condition, fields];
  });
  return fieldsSchema.parse(Object.fromEntries(entries));
}

/** "Always" hides the other conditions, and they stay as the line has them. */
export function shownConditions(fields: ForwardingFields): ForwardingCondition[] {
  return fields.always.setting === 'on' ? ['always'] : CONDITIONS;
}

function changedRules(fields: ForwardingFields, line?: Forwarded): ForwardingEdit {
  const held = forwardingFields(line);
  const changed = shownConditions(fields).flatMap((condition) => {
    const { setting, target, delaySec } = fields[condition];
    const sameRule =
      delaySec === held[condition].delaySec &&
      (target === held[condition].target ||
        parsePhone(target) === line?.forwarding[condition]?.target);
    if (setting === held[condition].setting && (setting !== 'on' || sameRule)) return [];
    const rule = condition === 'noAnswer' ? { target, delaySec } : { target };
    return [[condition, setting === 'on' ? rule : null] as const];
  });
  return Object.fromEntries(changed);
}

/** Turns the form into the rules that change, and only those. */
export function forwardingFormSchema(
  line?: Forwarded,
): z.ZodType<ForwardingEdit, ForwardingFields> {
  return fieldsSchema
    .transform((fields) => changedRules(fields, line))
    .pipe(forwardingEditSchema)
    .superRefine((edit, context) => {
      for (const condition of CONDITIONS) {
        if (!line || edit[condition]?.target !== line.msisdn) continue;
        context.addIssue({
          code: 'custom',
          message: 'forward_to_self',
          path: [condition, 'target'],
        });
      }
    });
}

export function changesForwarding(fields: ForwardingFields, line?: Forwarded): boolean {
  return Object.keys(changedRules(fields, line)).length > 0;
}
