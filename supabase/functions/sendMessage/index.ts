import { callDatabase } from '../_shared/database.ts';
import { IMAGE_KINDS } from '../_shared/domain/attachment.ts';
import { CHAT_BUCKET, newMessageSchema } from '../_shared/domain/message.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import { readWrite } from '../_shared/http/write.ts';
import { inspectUpload } from '../_shared/uploads.ts';

serve(async (request) => {
  const sender = await requireCaller(request, 'coordinator', 'manager', 'support');
  const { key, input } = await readWrite(request, newMessageSchema);
  // Another browser tab may have signed in as someone else since the message was queued.
  if (input.authorId !== sender.id) throw new Refusal(403, 'forbidden');

  const image =
    input.image && (await inspectUpload(request, CHAT_BUCKET, input.image, IMAGE_KINDS)).attachment;
  return callDatabase('send_message', {
    p_sender_id: sender.id,
    p_key: key,
    p_request: { ...input, image },
  });
});
