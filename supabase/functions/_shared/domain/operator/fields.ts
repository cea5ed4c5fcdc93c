import { z } from 'zod';

import { kopecksSchema } from '../money.ts';

export const MAX_FEED_ROWS = 5000;
const CLOCK_SKEW_MS = 5 * 60_000;

export const refField = z.string().trim().min(1).max(100);
export const nameField = z.string().trim().min(1).max(200);
export const textField = z.string().trim().min(1).max(500);
export const feeField = kopecksSchema.min(0).describe('Kopecks, with VAT and levy.');
export const msisdnField = z
  .string()
  .regex(/^\+[1-9]\d{6,14}$/, 'Expected E.164, as +380501234567');

export const pastInstantField = z.iso
  .datetime({
    offset: true,
    error: 'Expected a time with its zone, as 2026-03-31T21:00:00Z',
    abort: true,
  })
  .refine((at) => !/[+-](1[5-9]|2\d):\d\d$/.test(at), 'No zone has this offset')
  .refine((at) => at >= '1990', 'Is before 1990')
  .refine((at) => Date.parse(at) <= Date.now() + CLOCK_SKEW_MS, 'Is in the future');

export const feedOutcomeSchema = z.object({
  changed: z.int().describe('Rows that were new or differed from what is stored.'),
});

/** A batch of rows, each named once by `key`. */
export function feedOf<Row extends z.ZodType<object>>(
  row: Row,
  key: keyof z.output<Row> & string,
): z.ZodObject<{ rows: z.ZodArray<Row> }> {
  const rows = z.array(row).min(1).max(MAX_FEED_ROWS);
  return z.object({
    rows: rows.superRefine((values, context) => {
      const firstRow = new Map<unknown, number>();
      values.forEach((value, index) => {
        const first = firstRow.get(value[key]);
        if (first === undefined) firstRow.set(value[key], index + 1);
        else
          context.addIssue({ code: 'custom', path: [index, key], message: `Repeats row ${first}` });
      });
    }),
  });
}
