import { callDatabase, serviceClient } from '../_shared/database.ts';
import { ATTACHMENTS_BUCKET } from '../_shared/domain/attachment.ts';

export async function removeStrayUploads(): Promise<void> {
  const paths = await callDatabase<string[]>('list_stray_uploads');
  if (paths.length === 0) return;
  const { error } = await serviceClient.storage.from(ATTACHMENTS_BUCKET).remove(paths);
  if (error) throw error;
}
