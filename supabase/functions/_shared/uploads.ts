import { publicClient } from './database.ts';
import {
  type Attachment,
  checkFile,
  type FileKind,
  fileName,
  type Upload,
} from './domain/attachment.ts';
import { FILE_TYPES } from './domain/file-types.ts';
import { Refusal } from './domain/refusal.ts';

/**
 * Checks an upload by its contents, since a bucket trusts the declared type and takes empty files.
 * It reads as the caller, so a file that they may not see is not found. Staff see several
 * companies' folders: the SQL that stores the attachment must check which one it is in.
 */
export async function inspectUpload(
  request: Request,
  bucket: string,
  { path, name }: Upload,
  kinds: readonly FileKind[],
): Promise<{ attachment: Attachment; bytes: ArrayBuffer }> {
  const { data, error } = await publicClient.storage
    .from(bucket)
    .setHeader('Authorization', request.headers.get('Authorization') ?? '')
    .download(path);
  if (error) {
    throw error.status && error.status < 500 ? new Refusal(404, 'not_found') : error;
  }
  const bytes = await data.arrayBuffer();
  const kind = checkFile(name, bytes, kinds);
  const { mimeType } = FILE_TYPES[kind];
  return {
    attachment: { path, name: fileName(name, kind), mimeType, size: bytes.byteLength },
    bytes,
  };
}
