import { z } from 'zod';

import type { Bilingual } from './language.ts';

export const notificationCategorySchema = z.enum([
  'changes',
  'limits',
  'reports',
  'requests',
  'documents',
  'chat',
]);
export type NotificationCategory = z.infer<typeof notificationCategorySchema>;

const reportSchema = z.object({ type: z.string(), periodFrom: z.string(), periodTo: z.string() });

/** The kinds that private.notify takes, each with its details. */
export const noticeSchema = z.discriminatedUnion('kind', [
  // Category 'reports'.
  z.object({ kind: z.literal('reportReady'), details: reportSchema }),
  z.object({ kind: z.literal('reportFailed'), details: reportSchema }),
  // Category 'requests'.
  z.object({
    kind: z.literal('requestUpdate'),
    details: z.object({ type: z.string(), status: z.string(), comment: z.string().nullable() }),
  }),
  // Category 'documents'.
  z.object({ kind: z.literal('documentToSign'), details: z.object({ title: z.string() }) }),
]);
export type Notice = z.infer<typeof noticeSchema>;

export const NOTICE_TITLES: Record<Notice['kind'], Bilingual> = {
  reportReady: { en: 'Your report is ready', uk: 'Звіт готовий' },
  reportFailed: { en: 'A report could not be built', uk: 'Не вдалося сформувати звіт' },
  requestUpdate: { en: 'Request update', uk: 'Оновлення заявки' },
  documentToSign: { en: 'A document to sign', uk: 'Документ на підпис' },
};
