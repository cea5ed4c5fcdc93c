import { createHash, timingSafeEqual } from 'node:crypto';

import { publicClient } from '../database.ts';
import { MIN_SECRET_LENGTH } from '../domain/operator/health.ts';
import { type Profile, profileSchema, type Role } from '../domain/profile.ts';
import { Refusal, refusalFromDatabase } from '../domain/refusal.ts';

/** The gateway lets anyone through, so every function asks the database who calls. */
export async function requireCaller<Allowed extends Role>(
  request: Request,
  ...roles: Allowed[]
): Promise<Extract<Profile, { role: Allowed }>> {
  const authorization = request.headers.get('Authorization');
  if (!authorization) throw new Refusal(401, 'unauthorized');

  const { data, error, status } = await publicClient
    .rpc('admit_caller')
    .setHeader('Authorization', authorization);
  if (status === 401) throw new Refusal(401, 'unauthorized');
  if (error) throw refusalFromDatabase(error) ?? new Error(`admit_caller: ${error.message}`);

  const profile = profileSchema.parse(data);
  if (!roles.some((role) => role === profile.role)) throw new Refusal(403, 'forbidden');
  return profile as Extract<Profile, { role: Allowed }>;
}

const digest = (text: string): Uint8Array => createHash('sha256').update(text).digest();

/** For a system that calls with a shared secret. Closed while the secret is unset or weak. */
export function requireSecret(request: Request, setting: string): void {
  const secret = Deno.env.get(setting) ?? '';
  if (secret.length < MIN_SECRET_LENGTH) throw new Refusal(503, 'secret_not_set', { setting });
  const given = request.headers.get('Authorization') ?? '';
  if (!timingSafeEqual(digest(given), digest(`Bearer ${secret}`))) {
    throw new Refusal(401, 'unauthorized');
  }
}
