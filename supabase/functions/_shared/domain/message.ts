import { z } from 'zod';

import { attachmentSchema, uploadSchema } from './attachment.ts';
import { codePointLength } from './text.ts';

export const CHAT_BUCKET = 'chat';

export const messageTextSchema = z
  .string()
  // Text pasted from a PDF can hold characters that PostgreSQL cannot store.
  .transform((text) => text.replace(/[\0\p{Cs}]/gu, '').trim())
  .refine((text) => codePointLength(text) <= 4000, 'message_too_long');

export const newMessageSchema = z
  .object({
    companyId: z.guid(),
    /** Who wrote it, which need not be who is signed in by the time that it is sent. */
    authorId: z.guid(),
    text: messageTextSchema,
    image: uploadSchema.nullable().default(null),
  })
  .refine(({ text, image }) => text !== '' || image !== null, {
    path: ['text'],
    error: 'A message needs text or an image',
  });
export type NewMessage = z.infer<typeof newMessageSchema>;

const messageSchema = z.object({
  id: z.string(),
  position: z.int(),
  author: z.enum(['coordinator', 'operator']),
  authorId: z.string(),
  authorName: z.string().nullable(),
  text: z.string(),
  image: attachmentSchema.nullable(),
  at: z.string(),
});
export type Message = z.infer<typeof messageSchema>;

export const threadSchema = z.object({
  companyName: z.string(),
  taxCode: z.string(),
  waitingSince: z.string().nullable(),
  /** Replies that the reading coordinator has not seen. */
  unread: z.int(),
  rows: z.array(messageSchema),
});
export type Thread = z.infer<typeof threadSchema>;

export const threadSummarySchema = z.object({
  companyId: z.string(),
  companyName: z.string(),
  waitingSince: z.string().nullable(),
  last: messageSchema.pick({ author: true, text: true, at: true }),
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;
