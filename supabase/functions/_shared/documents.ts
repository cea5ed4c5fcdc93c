import { createHash, createHmac } from 'node:crypto';

import { callDatabase, serviceClient } from './database.ts';
import { DOCUMENTS_BUCKET, type DocumentSummary } from './domain/document.ts';
import { Refusal } from './domain/refusal.ts';
import { secretKey } from './settings.ts';

export const documentFiles = serviceClient.storage.from(DOCUMENTS_BUCKET);

export function sha256Of(bytes: ArrayBuffer): string {
  return createHash('sha256').update(new Uint8Array(bytes)).digest('hex');
}

/** A document of the signer's company, once its stored file is found to be the one that was issued. */
export async function intactDocument(signerId: string, id: string): Promise<DocumentSummary> {
  const document = await callDatabase<DocumentSummary>('document_for_signer', {
    p_coordinator_id: signerId,
    p_document_id: id,
  });
  const { data, error } = await documentFiles.download(document.file.path);
  if (error) throw error;
  if (sha256Of(await data.arrayBuffer()) !== document.sha256) {
    throw new Refusal(409, 'document_altered');
  }
  return document;
}

/** Keyed, since a plain hash of six digits is undone by trying them all. */
export function hashSignCode(signerId: string, document: DocumentSummary, code: string): string {
  return createHmac('sha256', secretKey())
    .update([signerId, document.id, document.sha256, code].join())
    .digest('hex');
}
