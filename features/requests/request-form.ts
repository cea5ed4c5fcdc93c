import { zodResolver } from '@hookform/resolvers/zod';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import type { Control, Resolver } from 'react-hook-form';
import { z } from 'zod';

import { typedDaySchema } from '@/components/form';
import type { ChosenFile } from '@/features/attachments';
import { serverNow } from '@/lib/data';
import { kyivDay } from '@domain/kyiv-time';
import { parseMoney } from '@domain/money';
import { descriptionSchema, fieldsOf, type RequestSubject } from '@domain/request';
import { requestFieldsSchema } from '@domain/request-fields';

import { droppedFilesSchema } from './drafts';

const { shape } = requestFieldsSchema;

/** The fields as controls hold them: text, where the request has a number, a date or a choice. */
const typedFieldsSchema = requestFieldsSchema.extend({
  quantity: z
    .string()
    .trim()
    .regex(/^\d+$/, 'invalid_line_quantity')
    .transform(Number)
    .pipe(shape.quantity),
  amount: z
    .string()
    .transform((text, context) => {
      const parsed = parseMoney(text);
      // A charge is shown with a minus, and gets copied with it.
      if ('amount' in parsed) return Math.abs(parsed.amount);
      context.addIssue(parsed.error);
      return z.NEVER;
    })
    .pipe(shape.amount),
  chargedOn: typedDaySchema.refine((day) => day <= kyivDay(serverNow()), 'charge_in_future'),
  simType: z.string().pipe(shape.simType),
  simReason: z.string().pipe(shape.simReason),
  companyDetail: z.string().pipe(shape.companyDetail),
});

const formSchema = z.object({
  fields: typedFieldsSchema,
  description: descriptionSchema,
  attachments: z.custom<ChosenFile[]>(),
});

export type RequestFormValues = z.input<typeof formSchema>;
export type FilledRequestForm = Omit<z.output<typeof formSchema>, 'fields'> & {
  fields: Partial<z.output<typeof typedFieldsSchema>>;
};
export type RequestFormControl = Control<RequestFormValues, unknown, FilledRequestForm>;

export const BLANK_FIELDS: RequestFormValues['fields'] = {
  lineIds: [],
  accountId: '',
  tariffId: '',
  quantity: '1',
  simType: 'physical',
  simReason: '',
  newOwner: '',
  newOwnerCode: '',
  contactPhone: '',
  amount: '',
  chargedOn: '',
  companyDetail: '',
  newValue: '',
  topic: '',
};

export const restoredFormSchema = z.object({
  fields: z.object({ ...mapValues(BLANK_FIELDS, () => z.string()), lineIds: z.array(z.string()) }),
  description: z.string(),
  attachments: droppedFilesSchema,
});

/** One form holds every type's fields, so a change of type loses nothing. This checks one type's. */
export function resolverFor(
  subject: RequestSubject,
): Resolver<RequestFormValues, unknown, FilledRequestForm> {
  const fields = z.object(pick(typedFieldsSchema.shape, fieldsOf(subject)));
  return zodResolver(formSchema.extend({ fields }));
}
