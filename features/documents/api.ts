import { z } from 'zod';

import { type ChosenFile, uploadFile } from '@/features/attachments';
import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import type { StoredFile } from '@/lib/files';
import { ATTACHMENTS_BUCKET } from '@domain/attachment';
import {
  type DocumentDetail,
  documentDetailSchema,
  DOCUMENTS_BUCKET,
  type DocumentState,
  type DocumentSummary,
  documentSummarySchema,
  type NewDocument,
  type SignConfirmation,
} from '@domain/document';

/** An empty or missing list lets everything through. */
export interface DocumentFilter {
  states: DocumentState[];
  companyIds?: string[];
}

export const fileOf = ({ file }: DocumentSummary): StoredFile => ({
  bucket: DOCUMENTS_BUCKET,
  ...file,
});

export function fetchDocuments(
  filter: DocumentFilter,
  cursor: unknown,
): Promise<Page<DocumentSummary>> {
  const args = { p_states: filter.states, p_company_ids: filter.companyIds, p_cursor: cursor };
  return rpc('list_documents', args, pageSchema(documentSummarySchema));
}

export function fetchDocument(id: string): Promise<DocumentDetail> {
  return rpc('get_document', { p_document_id: id }, documentDetailSchema);
}

export async function requestSignCode(documentId: string): Promise<void> {
  await invoke('requestSignCode', { documentId }, z.unknown());
}

export async function confirmSign(confirmation: SignConfirmation, key: string): Promise<void> {
  await invoke('confirmSign', { ...confirmation, key }, z.unknown());
}

export async function issueDocument(
  document: Omit<NewDocument, 'file'> & { file: ChosenFile },
  key: string,
): Promise<void> {
  const file = await uploadFile(ATTACHMENTS_BUCKET, document.companyId, document.file);
  await invoke('issueDocument', { ...document, file, key }, z.unknown());
}

export async function withdrawDocument(id: string): Promise<void> {
  await rpc('withdraw_document', { p_document_id: id }, z.unknown());
}
