import { callDatabase } from '../_shared/database.ts';
import { esimRequestSchema, joinActivationCode } from '../_shared/domain/esim.ts';
import { requireCaller } from '../_shared/http/caller.ts';
import { serve } from '../_shared/http/serve.ts';
import { readWrite } from '../_shared/http/write.ts';
import { requiredSetting } from '../_shared/settings.ts';

// People type it by hand, so no 0, 1, I or O. With 32 symbols, a random byte favours none.
const SYMBOLS = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

/** 100 random bits, as four groups of five symbols. */
function randomMatchingId(): string {
  const bytes = crypto.getRandomValues(new Uint8Array(20));
  const symbols = Array.from(bytes, (byte) => SYMBOLS[byte % SYMBOLS.length]);
  return symbols.join('').replace(/.{5}(?=.)/g, '$&-');
}

serve(async (request) => {
  const coordinator = await requireCaller(request, 'coordinator');
  const { key, input } = await readWrite(request, esimRequestSchema);
  return callDatabase('create_esim', {
    p_coordinator_id: coordinator.id,
    p_key: key,
    p_request: input,
    p_activation_code: joinActivationCode({
      address: requiredSetting('SMDP_ADDRESS'),
      matchingId: randomMatchingId(),
    }),
  });
});
