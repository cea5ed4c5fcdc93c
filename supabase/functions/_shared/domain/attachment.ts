import { z } from 'zod';

import { Refusal } from './refusal.ts';

export const ATTACHMENTS_BUCKET = 'attachments';
export const MAX_FILE_MB = 10;
export const MAX_FILE_BYTES = MAX_FILE_MB * 1024 * 1024;
const MAX_STEM_LENGTH = 100;

export const FILE_KINDS = ['pdf', 'jpg', 'png'] as const;
export const IMAGE_KINDS = ['jpg', 'png'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

// Readers allow some bytes before a PDF's signature, and scanners make use of that.
const HEAD_BYTES = 1024;

/** What a file is, by its first bytes: its name and declared type can say anything. */
function kindOf(bytes: ArrayBuffer): FileKind | undefined {
  const head = String.fromCharCode(...new Uint8Array(bytes.slice(0, HEAD_BYTES)));
  if (head.startsWith('\x89PNG\r\n\x1A\n')) return 'png';
  if (head.startsWith('\xFF\xD8\xFF')) return 'jpg';
  return head.includes('%PDF-') ? 'pdf' : undefined;
}

export function checkSize(name: string, size: number): void {
  if (size > MAX_FILE_BYTES)
    throw new Refusal(422, 'attachment_too_large', { name, max: MAX_FILE_MB });
}

/** The kind of a file that may be attached. Any other is refused, by its name and the cause. */
export function checkFile(name: string, bytes: ArrayBuffer, kinds: readonly FileKind[]): FileKind {
  if (bytes.byteLength === 0) throw new Refusal(422, 'attachment_empty', { name });
  checkSize(name, bytes.byteLength);
  const kind = kindOf(bytes);
  if (kind && kinds.includes(kind)) return kind;
  throw new Refusal(422, 'attachment_wrong_type', { name, kinds: kinds.join(', ').toUpperCase() });
}

/** The name that a file is shown and saved under. It ends as its contents say it should. */
export function fileName(given: string, kind: FileKind): string {
  const stem = given
    .replace(/[\p{Cc}\p{Cf}\p{Cs}]/gu, '')
    .normalize('NFC')
    .trim()
    .replace(/\.(pdf|jpe?g|png|hei[cf]|webp)$/i, '');
  return `${[...stem].slice(0, MAX_STEM_LENGTH).join('') || kind}.${kind}`;
}

/** A file that the client has put in Storage, at <company id>/<random id>.<kind>. */
export const uploadSchema = z.object({
  path: z.string().regex(/^[\da-f-]{36}\/[\da-f-]{36}\.(pdf|jpg|png)$/),
  name: z.string().max(255),
});
export type Upload = z.infer<typeof uploadSchema>;

/** A stored file that the server has checked. */
export const attachmentSchema = z.object({
  path: z.string(),
  name: z.string(),
  mimeType: z.string(),
  size: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;
