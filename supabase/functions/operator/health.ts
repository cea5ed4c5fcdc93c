import { z } from 'zod';

import { callDatabase } from '../_shared/database.ts';
import {
  type DatabaseHealth,
  findBadSecrets,
  type Health,
} from '../_shared/domain/operator/health.ts';
import { verifyMailServer } from '../_shared/mail/send.ts';

// Only the code is passed on: a message may quote SMTP_URL, password and all.
const smtpFailureSchema = z.object({ code: z.string() }).catch({ code: 'ECONFIG' });

export async function readHealth(): Promise<Health> {
  const [database, smtpError] = await Promise.all([
    callDatabase<DatabaseHealth>('database_health').catch((error: Error) => ({
      error: error.message,
    })),
    verifyMailServer().then(
      () => null,
      (error: unknown) => smtpFailureSchema.parse(error).code,
    ),
  ]);
  return {
    database,
    smtpError,
    badSecrets: findBadSecrets((name) => Deno.env.get(name)),
    appUrl: Deno.env.get('APP_URL') ?? null,
  };
}
