import type { Session, SupabaseClient } from '@supabase/supabase-js';

import { createNodeClient } from '@/scripts/operator/sdk';

import { localProject } from './project';
import { catchSignInMail } from './sign-in-mail';

export function localClient(key = localProject().publishableKey): SupabaseClient {
  return createNodeClient(localProject().url, key);
}

/** Signs in the way the app does: asks for a code, and reads it from the mail. */
export async function signIn(email: string): Promise<{ client: SupabaseClient; session: Session }> {
  const client = localClient();
  const { code } = await catchSignInMail(email, async () => {
    const { error } = await client.auth.signInWithOtp({
      email,
      options: { shouldCreateUser: false },
    });
    if (error) throw error;
  });
  const { data, error } = await client.auth.verifyOtp({ email, token: code, type: 'email' });
  if (!data.session) throw error ?? new Error(`No session for ${email}`);
  return { client, session: data.session };
}
