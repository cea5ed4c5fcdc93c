import { execFileSync } from 'node:child_process';
import { parseEnv } from 'node:util';

import once from 'lodash/once';

export interface LocalProject {
  url: string;
  publishableKey: string;
  secretKey: string;
  databaseUrl: string;
  /** The stock CLI sends sign-in mail to Mailpit. The emulator writes it to a log. */
  mailpitUrl: string | undefined;
}

export function supabaseCommand(...args: string[]): string {
  const port = process.env.LINIYA_SUPABASE_PORT;
  return execFileSync('supabase', port ? [...args, '--port', port] : args, {
    encoding: 'utf8',
    env: { ...process.env, ...LOCAL_SECRETS },
  });
}

/** Known to all, which is harmless on a project that listens only on this computer. */
export const LOCAL_SECRETS = {
  OPERATOR_API_SECRET: 'local-operator-secret-for-development-only',
  TICK_SECRET: 'local-tick-secret-for-development-only',
  BEFORE_USER_CREATED_SECRET: `v1,whsec_${btoa('local-hook-secret-for-development-only')}`,
};

export const localProject = once((): LocalProject => {
  // Kept in the environment, so that test workers need not run the command again.
  process.env.LINIYA_LOCAL_PROJECT ??= supabaseCommand('status', '-o', 'env');
  const status = parseEnv(process.env.LINIYA_LOCAL_PROJECT) as Record<string, string | undefined>;
  const { API_URL, ANON_KEY, SERVICE_ROLE_KEY, DB_URL, MAILPIT_URL } = status;
  if (!API_URL || !ANON_KEY || !SERVICE_ROLE_KEY || !DB_URL) {
    throw new Error('`supabase status` names no local project');
  }
  if (
    [API_URL, DB_URL].some((url) => !['127.0.0.1', 'localhost'].includes(new URL(url).hostname))
  ) {
    throw new Error('Development data goes only into a project on this computer');
  }
  return {
    url: API_URL,
    publishableKey: ANON_KEY,
    secretKey: SERVICE_ROLE_KEY,
    databaseUrl: DB_URL,
    mailpitUrl: MAILPIT_URL,
  };
});

/** The settings that point the app at the local project. */
export function appSettings(): Record<string, string> {
  const { url, publishableKey } = localProject();
  return {
    EXPO_PUBLIC_SUPABASE_URL: url,
    EXPO_PUBLIC_SUPABASE_ANON_KEY: publishableKey,
    EXPO_PUBLIC_SUPPORT_HOURS_EN: 'Mon–Fri, 08:00–20:00 Kyiv time',
    EXPO_PUBLIC_SUPPORT_HOURS_UK: 'пн–пт, 08:00–20:00 за Києвом',
  };
}
