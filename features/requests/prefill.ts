import { z } from 'zod';

import { useFormat } from '@/lib/i18n';
import { daySchema } from '@domain/period';

import { useStrings } from './locales';
import { BLANK_FIELDS, type RequestFormValues } from './request-form';

/** The query parameters with which a link fills in a new request. Invalid values are ignored. */
export const prefillSchema = z.object({
  line: z.guid().optional().catch(undefined),
  reason: z.literal('lostOrStolen').optional().catch(undefined),
  account: z.guid().optional().catch(undefined),
  /** In kopecks. */
  amount: z.coerce.number().int().positive().optional().catch(undefined),
  date: daySchema.optional().catch(undefined),
  description: z.string().optional().catch(undefined),
});
export type Prefill = z.infer<typeof prefillSchema>;

/** Each link with a prefill has its own draft, so that another draft does not replace its values. */
export function getDraftName(prefill: Prefill, type: string | undefined, kind: string): string {
  const values = Object.values(prefill).filter(Boolean);
  return values.length > 0 ? [type, kind, ...values].join('.') : 'new';
}

export function useInitialValues(prefill: Prefill): RequestFormValues {
  const t = useStrings();
  const format = useFormat();
  const { line, reason, account, amount, date, description } = prefill;
  return {
    fields: {
      ...BLANK_FIELDS,
      lineIds: line ? [line] : [],
      simReason: reason ?? '',
      accountId: account ?? '',
      amount: amount ? format.amount(amount) : '',
      chargedOn: date ? format.date(date, 'numericDate') : '',
    },
    description: description ?? (reason ? t('form.simLost') : ''),
    attachments: [],
  };
}
