import { z } from 'zod';

import { attachmentSchema, uploadSchema } from './attachment.ts';
import { daySchema } from './period.ts';
import { oneTimeCodeSchema, shortTextSchema } from './text.ts';

export const DOCUMENTS_BUCKET = 'documents';

/** Only the manager sees a withdrawn document. */
export const documentStateSchema = z.enum(['pending', 'signed', 'expired', 'withdrawn']);
export type DocumentState = z.infer<typeof documentStateSchema>;

export const documentSummarySchema = z.object({
  id: z.string(),
  title: z.string(),
  state: documentStateSchema,
  companyName: z.string(),
  issuedAt: z.string(),
  signBy: z.string(),
  sha256: z.string(),
  file: attachmentSchema,
  signature: z.object({ name: z.string(), email: z.string(), at: z.string() }).nullable(),
});

/** Where the reader stands with signing. The last two are null without a code that still works. */
const signingSchema = z.object({
  attemptsLeft: z.int(),
  lockedUntil: z.string().nullable(),
  codeExpiresAt: z.string().nullable(),
  resendAt: z.string().nullable(),
});

export const documentDetailSchema = documentSummarySchema.extend({ signing: signingSchema });

export type DocumentSummary = z.infer<typeof documentSummarySchema>;
export type Signing = z.infer<typeof signingSchema>;
export type DocumentDetail = z.infer<typeof documentDetailSchema>;

export const newDocumentSchema = z.object({
  companyId: z.guid('choice_required'),
  title: shortTextSchema(150, 'field_too_long').pipe(z.string('field_required')),
  signBy: daySchema,
  file: uploadSchema,
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

export const signCodeRequestSchema = z.object({ documentId: z.guid() });
export const signConfirmationSchema = signCodeRequestSchema.extend({ code: oneTimeCodeSchema });
export type SignConfirmation = z.infer<typeof signConfirmationSchema>;
