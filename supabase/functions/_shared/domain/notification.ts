import { z } from 'zod';

import { operationTypeSchema } from './change.ts';
import { reportTypeSchema } from './report.ts';
import { requestStatusSchema, requestTypeSchema } from './request.ts';

export const notificationCategorySchema = z.enum([
  'changes',
  'limits',
  'reports',
  'requests',
  'documents',
  'chat',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const lineSchema = z.object({ msisdn: z.string(), label: z.string().nullable() });

/** The kinds that private.notify takes, each with its details. */
export const noticeSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('changeSettled'),
    details: z.object({
      type: operationTypeSchema,
      done: z.int(),
      failed: z.int(),
      /** The operator's reason, where every failure has the same one. */
      error: z.string().nullable(),
      /** Of a change to one line. */
      line: lineSchema.nullable(),
    }),
  }),
  z.object({
    kind: z.literal('limitsCrossed'),
    details: z.object({
      reached: z.int(),
      near: z.int(),
      line: lineSchema.extend({ spend: z.int(), monthlyLimit: z.int() }).nullable(),
    }),
  }),
  z.object({
    kind: z.literal('lowBalance'),
    details: z.object({ accountNumber: z.string(), balance: z.int(), threshold: z.int() }),
  }),
  z.object({
    kind: z.enum(['reportReady', 'reportFailed']),
    details: z.object({ type: reportTypeSchema, periodFrom: z.string(), periodTo: z.string() }),
  }),
  z.object({
    kind: z.literal('requestUpdate'),
    details: z.object({
      number: z.int(),
      type: requestTypeSchema,
      status: requestStatusSchema,
      comment: z.string().nullable(),
    }),
  }),
  z.object({ kind: z.literal('documentToSign'), details: z.object({ title: z.string() }) }),
  z.object({ kind: z.literal('chatReply'), details: z.object({ text: z.string() }) }),
]);
export type Notice = z.infer<typeof noticeSchema>;

export const notificationSchema = z.object({
  id: z.int(),
  category: notificationCategorySchema,
  /** Null for a kind newer than the installed app, which can still lead to its subject. */
  notice: noticeSchema.nullable().catch(null),
  path: z.string(),
  at: z.string(),
  unread: z.boolean(),
});
export type Notification = z.infer<typeof notificationSchema>;
