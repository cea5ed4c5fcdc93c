import { callDatabase } from '../_shared/database.ts';
import { hashSignCode, intactDocument } from '../_shared/documents.ts';
import { signConfirmationSchema, type Signing } from '../_shared/domain/document.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import { readWrite } from '../_shared/http/write.ts';

serve(async (request) => {
  const signer = await requireCaller(request, 'coordinator');
  const { key, input } = await readWrite(request, signConfirmationSchema);
  const document = await intactDocument(signer.id, input.documentId);

  const { signed, attemptsLeft, lockedUntil } = await callDatabase<Signing & { signed: boolean }>(
    'confirm_sign',
    {
      p_coordinator_id: signer.id,
      p_key: key,
      p_request: {
        documentId: document.id,
        codeHash: hashSignCode(signer.id, document, input.code),
      },
    },
  );
  if (lockedUntil) throw new Refusal(429, 'signing_locked', { retryAt: lockedUntil });
  if (!signed) throw new Refusal(422, 'sign_code_wrong', { attemptsLeft });
  return { signed };
});
