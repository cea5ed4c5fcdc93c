import { callDatabase, serviceClient } from '../_shared/database.ts';
import { ATTACHMENTS_BUCKET } from '../_shared/domain/attachment.ts';
import { CHAT_BUCKET } from '../_shared/domain/message.ts';

async function removeListed(bucket: string, sqlFunction: string): Promise<void> {
  const paths = await callDatabase<string[]>(sqlFunction);
  if (paths.length === 0) return;
  const { error } = await serviceClient.storage.from(bucket).remove(paths);
  if (error) throw error;
}

export async function removeStrayUploads(): Promise<void> {
  await removeListed(ATTACHMENTS_BUCKET, 'list_stray_uploads');
  await removeListed(CHAT_BUCKET, 'list_stray_chat_images');
}
