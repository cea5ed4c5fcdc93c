import { callDatabase } from '../_shared/database.ts';
import { documentFiles, sha256Of } from '../_shared/documents.ts';
import { ATTACHMENTS_BUCKET } from '../_shared/domain/attachment.ts';
import { newDocumentSchema } from '../_shared/domain/document.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import { readWrite } from '../_shared/http/write.ts';
import { inspectUpload } from '../_shared/uploads.ts';

serve(async (request) => {
  const manager = await requireCaller(request, 'manager');
  const { key, input } = await readWrite(request, newDocumentSchema);
  const { companyId, file } = input;
  // Only the company's own manager can read from its folder, so nobody else gets a file stored.
  if (!file.path.startsWith(`${companyId}/`)) throw new Refusal(404, 'not_found');
  const { attachment, bytes } = await inspectUpload(request, ATTACHMENTS_BUCKET, file, ['pdf']);

  const sha256 = sha256Of(bytes);
  const path = `${companyId}/${sha256}.pdf`;
  const { error } = await documentFiles.upload(path, bytes, { contentType: attachment.mimeType });
  // The name is the contents' hash, so a file that another call stored first is as good.
  if (error && !(await documentFiles.exists(path)).data) throw error;

  return callDatabase('issue_document', {
    p_manager_id: manager.id,
    p_key: key,
    p_request: { ...input, file: attachment, sha256 },
  });
});
