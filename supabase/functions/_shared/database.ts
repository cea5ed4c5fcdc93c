import { createClient, type SupabaseClient } from '@supabase/supabase-js';

import { refusalFromDatabase } from './domain/refusal.ts';
import { publishableKey, requiredSetting, secretKey } from './settings.ts';

function connect(key: string): SupabaseClient {
  return createClient(requiredSetting('SUPABASE_URL'), key, {
    auth: { persistSession: false, autoRefreshToken: false },
  });
}

/** Has no rights of its own: a call through it carries the caller's token. */
export const publicClient = connect(publishableKey());

/** Passes row-level security, so use it only once the caller is authorised. */
export const serviceClient = connect(secretKey());

/** Calls an SQL function that only the service role may call. */
export async function callDatabase<Result = unknown>(
  name: string,
  args: Record<string, unknown> = {},
): Promise<Result> {
  const { data, error } = await serviceClient.rpc(name, args);
  if (error)
    throw refusalFromDatabase(error) ?? new Error(`${name}: ${error.message}`, { cause: error });
  return data as Result;
}
