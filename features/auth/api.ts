import type { AuthError, VerifyOtpParams } from '@supabase/supabase-js';

import { refusalFromStatus } from '@/lib/backend/calls';
import { supabase } from '@/lib/backend/client';
import { NOT_REGISTERED_MESSAGE } from '@domain/profile';
import { Refusal } from '@domain/refusal';

function refusalFromAuth({ code, message, status = 0 }: AuthError): Refusal {
  return code === 'otp_disabled' || message === NOT_REGISTERED_MESSAGE
    ? new Refusal(403, 'not_registered')
    : refusalFromStatus(status);
}

export async function sendCode(email: string): Promise<void> {
  const { error } = await supabase().auth.signInWithOtp({
    email,
    options: { shouldCreateUser: false },
  });
  if (error) throw refusalFromAuth(error);
}

// The session provider hears of a success from the SDK.
async function verify(params: VerifyOtpParams, refusedCode: string): Promise<void> {
  const { error } = await supabase().auth.verifyOtp(params);
  if (!error) return;
  throw [400, 401, 403].includes(error.status ?? 0)
    ? new Refusal(403, refusedCode)
    : refusalFromAuth(error);
}

export function verifyCode(email: string, token: string): Promise<void> {
  return verify({ email, token, type: 'email' }, 'sign_in_code_refused');
}

export function verifyLink(tokenHash: string): Promise<void> {
  return verify({ token_hash: tokenHash, type: 'email' }, 'sign_in_link_refused');
}
