import { z } from 'zod';

import { attachmentSchema, uploadSchema } from './attachment.ts';
import type { Bilingual } from './language.ts';
import { type FieldName, requestDetailsSchema, requestFieldsSchema } from './request-fields.ts';

export const MAX_ATTACHMENTS = 5;

export const requestTypeSchema = z.enum(['ownerChange', 'accountAction', 'companyData', 'other']);
export const actionKindSchema = z.enum([
  'newLine',
  'closeLine',
  'moveLine',
  'replaceSim',
  'dispute',
]);
export const requestStatusSchema = z.enum(['new', 'inProgress', 'needsInfo', 'done', 'rejected']);
export type RequestType = z.infer<typeof requestTypeSchema>;
export type ActionKind = z.infer<typeof actionKindSchema>;
export type RequestStatus = z.infer<typeof requestStatusSchema>;

export const OPEN_STATUSES: RequestStatus[] = ['new', 'inProgress', 'needsInfo'];
export const CLOSED_STATUSES: RequestStatus[] = ['done', 'rejected'];

export const REQUEST_TYPE_NAMES: Record<RequestType, Bilingual> = {
  ownerChange: { en: 'Owner change', uk: 'Зміна власника' },
  accountAction: { en: 'Account action', uk: 'Дія з рахунком' },
  companyData: { en: 'Company data change', uk: 'Зміна даних компанії' },
  other: { en: 'Other', uk: 'Інше' },
};

export const REQUEST_STATUS_NAMES: Record<RequestStatus, Bilingual> = {
  new: { en: 'New', uk: 'Нова' },
  inProgress: { en: 'In progress', uk: 'У роботі' },
  needsInfo: { en: 'Needs info', uk: 'Потрібні дані' },
  done: { en: 'Done', uk: 'Виконано' },
  rejected: { en: 'Rejected', uk: 'Відхилено' },
};

const FIELDS: Record<RequestType | ActionKind, FieldName[]> = {
  ownerChange: ['lineIds', 'newOwner', 'newOwnerCode', 'contactPhone'],
  companyData: ['companyDetail', 'newValue'],
  other: ['topic'],
  // Its fields come with its kind.
  accountAction: [],
  newLine: ['accountId', 'tariffId', 'quantity', 'simType'],
  closeLine: ['lineIds'],
  moveLine: ['lineIds', 'accountId'],
  replaceSim: ['lineIds', 'simReason', 'simType'],
  dispute: ['accountId', 'amount', 'chargedOn'],
};

export interface RequestSubject {
  type: RequestType;
  /** Of an account action only. */
  kind: ActionKind | null;
}

/** The fields of a request's form, in their order. All are required. */
export const fieldsOf = ({ type, kind }: RequestSubject): FieldName[] => FIELDS[kind ?? type];

export const entryTextSchema = z.string().trim().max(4000, 'request_text_too_long');
export const descriptionSchema = entryTextSchema.min(1, 'description_required');
const uploadsSchema = z.array(uploadSchema).max(MAX_ATTACHMENTS).default([]);

export const newRequestSchema = z
  .object({
    type: requestTypeSchema,
    kind: actionKindSchema.nullable().default(null),
    fields: requestFieldsSchema.partial(),
    description: descriptionSchema,
    attachments: uploadsSchema,
  })
  .refine(({ type, kind }) => (type === 'accountAction') === (kind !== null), {
    path: ['kind'],
    error: 'An account action has a kind, and no other type does',
  })
  .refine(
    (request) => Object.keys(request.fields).sort().join() === [...fieldsOf(request)].sort().join(),
    { path: ['fields'], error: 'Not the fields of this type of request' },
  );
export type NewRequest = z.infer<typeof newRequestSchema>;

/** Holds for a form with files still on the device as for a request with uploads. */
export function checkReply(
  { text, attachments }: { text: string; attachments: unknown[] },
  context: z.RefinementCtx,
): void {
  if (text === '' && attachments.length === 0) {
    context.addIssue({ code: 'custom', path: ['text'], message: 'reply_empty' });
  }
}

export function checkComment(
  { text, status }: { text: string; status: RequestStatus },
  context: z.RefinementCtx,
): void {
  if (text === '' && (status === 'needsInfo' || status === 'rejected')) {
    context.addIssue({ code: 'custom', path: ['text'], message: 'comment_required' });
  }
}

const entrySchema = z.object({
  requestId: z.guid(),
  text: entryTextSchema,
  attachments: uploadsSchema,
});

export const replySchema = entrySchema.superRefine(checkReply);
export const managerStatusSchema = requestStatusSchema.exclude(['new']);
export const statusUpdateSchema = entrySchema
  .extend({ status: managerStatusSchema })
  .superRefine(checkComment);
export type Reply = z.infer<typeof replySchema>;
export type StatusUpdate = z.infer<typeof statusUpdateSchema>;

const authorSchema = z.enum(['coordinator', 'manager']);

export const requestSummarySchema = z.object({
  id: z.string(),
  number: z.int(),
  type: requestTypeSchema,
  kind: actionKindSchema.nullable(),
  topic: z.string().nullable(),
  status: requestStatusSchema,
  company: z.object({ id: z.string(), name: z.string() }),
  updatedAt: z.string(),
  lastAuthor: authorSchema,
  preview: z.string(),
  unread: z.boolean(),
});

export const serviceRequestSchema = requestSummarySchema.extend({
  details: requestDetailsSchema,
  entries: z.array(
    z.object({
      id: z.int(),
      author: authorSchema,
      authorName: z.string(),
      text: z.string(),
      status: requestStatusSchema.nullable(),
      at: z.string(),
      attachments: z.array(attachmentSchema),
    }),
  ),
});
export type RequestSummary = z.infer<typeof requestSummarySchema>;
export type ServiceRequest = z.infer<typeof serviceRequestSchema>;
export type RequestEntry = ServiceRequest['entries'][number];
