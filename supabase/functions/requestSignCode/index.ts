import { SIGN_CODE_LETTERS } from './letter.ts';
import { callDatabase } from '../_shared/database.ts';
import { hashSignCode, intactDocument } from '../_shared/documents.ts';
import { signCodeRequestSchema } from '../_shared/domain/document.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { readBody } from '../_shared/http/input.ts';
import { serve } from '../_shared/http/serve.ts';
import { sendMail } from '../_shared/mail/send.ts';

function randomCode(): string {
  const [random] = crypto.getRandomValues(new BigUint64Array(1));
  return String(random).padStart(6, '0').slice(-6);
}

// It needs no idempotency key: asking again within a minute changes and mails nothing.
serve(async (request) => {
  const signer = await requireCaller(request, 'coordinator');
  const { documentId } = await readBody(request, signCodeRequestSchema);
  const document = await intactDocument(signer.id, documentId);

  const code = randomCode();
  const stored = {
    p_coordinator_id: signer.id,
    p_document_id: document.id,
    p_code_hash: hashSignCode(signer.id, document, code),
  };
  if (!(await callDatabase<boolean>('store_sign_code', stored))) return { sent: false };

  try {
    await sendMail(signer, { ...SIGN_CODE_LETTERS[signer.language](document), code });
  } catch (error) {
    console.error(error);
    await callDatabase('withdraw_sign_code', stored);
    throw new Refusal(502, 'sign_code_not_sent');
  }
  return { sent: true };
});
