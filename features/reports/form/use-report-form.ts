import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { type TaskState, useToday } from '@/lib/data';
import { useLanguage } from '@/lib/i18n';
import { languageSchema } from '@domain/language';
import { periodSchema, presetOf, presetPeriod } from '@domain/period';
import {
  costCentreBasisSchema,
  reportFormatSchema,
  reportNameSchema,
  type ReportRequest,
  reportTypeSchema,
  TYPES_BY_LINE,
} from '@domain/report';

import { submitReport } from '../api';
import { useQueue } from '../use-queue';

/** What a link may choose beforehand. Whatever in it makes no sense is dropped. */
export const startSchema = z.object({
  type: reportTypeSchema.optional().catch(undefined),
  account: z.guid().optional().catch(undefined),
  line: z.guid().optional().catch(undefined),
  from: z.string().optional().catch(undefined),
  to: z.string().optional().catch(undefined),
});
export type Start = z.infer<typeof startSchema>;

const formSchema = z
  .object({
    type: reportTypeSchema,
    /** The last valid one, while `periodMistyped`. */
    period: periodSchema,
    periodMistyped: z.boolean(),
    accountIds: z.array(z.string()),
    lineId: z.string().nullable(),
    format: reportFormatSchema,
    language: languageSchema,
    withDetail: z.boolean(),
    costCentres: costCentreBasisSchema,
    keep: z.boolean(),
    name: z.string(),
    monthly: z.boolean(),
  })
  .superRefine(({ keep, name }, context) => {
    const message = keep && reportNameSchema.safeParse(name).error?.issues[0]?.message;
    if (message) context.addIssue({ code: 'custom', message, path: ['name'] });
  });
type Values = z.infer<typeof formSchema>;

export interface FieldsProps {
  control: Control<Values>;
}

export interface ReportForm extends FieldsProps {
  request: ReportRequest;
  periodMistyped: boolean;
  sending: TaskState;
  submit: () => void;
}

/** An XLSX bill always lists every charge. */
export const offersDetail = ({ type, format }: Pick<Values, 'type' | 'format'>): boolean =>
  type === 'itemisedBill' && format === 'pdf';

function requestOf(values: Values): ReportRequest {
  const { type, period, accountIds, lineId, format, language, costCentres } = values;
  const options = { costCentres, withDetail: values.withDetail && offersDetail(values) };
  return { type, period, accountIds, lineIds: lineId ? [lineId] : [], format, language, options };
}

export function useReportForm(start: Start): ReportForm {
  const today = useToday();
  const type = start.type ?? (start.line ? 'itemisedBill' : 'balances');
  const lineId = start.line && TYPES_BY_LINE.includes(type) ? start.line : null;
  const { control, handleSubmit } = useForm<Values>({
    resolver: zodResolver(formSchema),
    defaultValues: {
      type,
      period: periodSchema.safeParse(start).data ?? presetPeriod('lastMonth', today),
      periodMistyped: false,
      accountIds: start.account && !lineId ? [start.account] : [],
      lineId,
      format: 'pdf',
      language: useLanguage(),
      withDetail: false,
      costCentres: 'posted',
      keep: false,
      name: '',
      monthly: false,
    },
  });
  const sending = useQueue(submitReport);

  return {
    control,
    request: useWatch({ control, compute: requestOf }),
    periodMistyped: useWatch({ control, name: 'periodMistyped' }),
    sending,
    submit: handleSubmit((values) => {
      const { keep, name, monthly, period } = values;
      const preset = presetOf(period, today) ?? null;
      sending.run({ ...requestOf(values), keep: keep ? { name, monthly, preset } : undefined });
    }),
  };
}
