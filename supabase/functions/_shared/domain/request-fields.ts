import { z } from 'zod';

import { bilingualSchema } from './language.ts';
import { simTypeSchema } from './line.ts';
import { kopecksSchema } from './money.ts';
import { daySchema } from './period.ts';
import { phoneSchema } from './phone.ts';

const MAX_REQUEST_LINES = 100;

export const simReasonSchema = z.enum(['lostOrStolen', 'damaged', 'other'], 'choice_required');
export const companyDetailSchema = z.enum(
  ['name', 'legalAddress', 'bankDetails', 'signatory', 'contacts'],
  'choice_required',
);

const requiredText = (maxLength: number): z.ZodString =>
  z.string().trim().min(1, 'field_required').max(maxLength, 'field_too_long');

/** Every field that some request's form has. */
export const requestFieldsSchema = z.object({
  lineIds: z
    .array(z.guid())
    .min(1, 'request_needs_lines')
    .max(MAX_REQUEST_LINES, 'request_has_too_many_lines'),
  accountId: z.guid('choice_required'),
  tariffId: z.string().min(1, 'choice_required').max(100),
  quantity: z
    .int('invalid_line_quantity')
    .min(1, 'invalid_line_quantity')
    .max(1000, 'invalid_line_quantity'),
  simType: simTypeSchema,
  simReason: simReasonSchema,
  newOwner: requiredText(200),
  // A company's code has 8 digits, and a person's 10.
  newOwnerCode: z
    .string()
    .transform((text) => text.replace(/\s/g, ''))
    .pipe(z.string().regex(/^(\d{8}|\d{10})$/, 'invalid_owner_code')),
  contactPhone: phoneSchema,
  amount: kopecksSchema.positive('invalid_amount'),
  chargedOn: daySchema,
  companyDetail: companyDetailSchema,
  newValue: requiredText(500),
  topic: requiredText(100),
});
type RequestFields = z.infer<typeof requestFieldsSchema>;
export type FieldName = keyof RequestFields;

/** The fields as a filed request keeps them, with names in place of ids. */
export const requestDetailsSchema = requestFieldsSchema
  .omit({ lineIds: true, accountId: true, tariffId: true })
  .extend({
    lines: z.array(z.object({ msisdn: z.string(), label: z.string().nullable().default(null) })),
    accountNumber: z.string(),
    tariffName: bilingualSchema,
    contactPhone: z.string(),
  })
  .partial();
