import { Webhook } from 'standardwebhooks';
import { z } from 'zod';

import { callDatabase } from '../_shared/database.ts';
import { NOT_REGISTERED_MESSAGE } from '../_shared/domain/profile.ts';
import { Refusal } from '../_shared/domain/refusal.ts';
import { readText, validate } from '../_shared/http/input.ts';
import { serve } from '../_shared/http/serve.ts';
import { requiredSetting } from '../_shared/settings.ts';

const eventSchema = z.object({ user: z.object({ email: z.string().nullish() }) });

async function readSignedEvent(request: Request): Promise<unknown> {
  const secret = requiredSetting('BEFORE_USER_CREATED_SECRET').replace('v1,whsec_', '');
  const payload = await readText(request);
  try {
    return new Webhook(secret).verify(payload, Object.fromEntries(request.headers));
  } catch {
    throw new Refusal(401, 'unauthorized');
  }
}

serve(async (request) => {
  const { user } = validate(eventSchema, await readSignedEvent(request));
  if (await callDatabase<boolean>('is_registered', { p_email: user.email ?? '' })) return {};
  // Auth reads a refusal only from a 200. Any other status becomes a 500 for the person signing in.
  return { error: { http_code: 403, message: NOT_REGISTERED_MESSAGE } };
});
