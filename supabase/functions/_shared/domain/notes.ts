import { z } from 'zod';

import { kopecksSchema } from './money.ts';
import { shortTextSchema } from './text.ts';

export const MAX_LABEL_LENGTH = 60;
export const MAX_NOTE_ROWS = 50_000;

export const labelSchema = shortTextSchema(MAX_LABEL_LENGTH, 'label_too_long');
export const costCentreSchema = shortTextSchema(MAX_LABEL_LENGTH, 'cost_centre_too_long');
export const monthlyLimitSchema = kopecksSchema.positive('limit_not_positive').nullable();

/** What a company writes about its own line. Null clears a note, and one left out is kept. */
export const notesSchema = z
  .object({ label: labelSchema, costCentre: costCentreSchema, monthlyLimit: monthlyLimitSchema })
  .partial();
export type Notes = z.infer<typeof notesSchema>;

export const notesRequestSchema = z.object({
  kind: z.enum(['notes', 'import']),
  fileName: z.string().max(255).optional(),
  rows: z
    .array(
      z.object({
        lineId: z.guid().toLowerCase(),
        notes: notesSchema,
        seen: notesSchema.optional(),
      }),
    )
    .min(1)
    .max(MAX_NOTE_ROWS, 'too_many_lines')
    .refine((rows) => new Set(rows.map((row) => row.lineId)).size === rows.length, 'line_repeated'),
});
export type NotesRequest = z.infer<typeof notesRequestSchema>;

export const notesOutcomeSchema = z.object({ batchId: z.string().nullable(), saved: z.int() });
export type NotesOutcome = z.infer<typeof notesOutcomeSchema>;
