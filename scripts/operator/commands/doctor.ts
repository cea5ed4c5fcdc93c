import type { Command } from 'commander';

import type { Health } from '@domain/operator/health';

import { connect } from '../connection';
import { checkHook, checkSignInMethods } from '../doctor/auth';
import { checkBuckets, checkManagers, checkMigrations, checkTick } from '../doctor/database';
import { checkFunctions, checkSecrets, checkSmtp } from '../doctor/functions';
import { RELEASE } from '../doctor/release';
import { checkMailLinks, checkSite } from '../doctor/site';
import { explain, InputError } from '../errors';
import { counted, report } from '../progress';

/** Gives the problems that it finds, each with how to mend it. */
type Check = () => string[] | Promise<string[]>;

const UNSEEN = `
Not checked, since only the dashboard shows them. A first sign-in tries the first four:
  - Auth's own SMTP settings
  - The Magic Link template, from supabase/templates/sign-in.html
  - The code's length, 6 digits
  - The Site URL, equal to APP_URL
  - The code's expiry, 600 seconds, and Auth's rate limits`;

async function run(subject: string, check: Check | undefined): Promise<number> {
  if (!check) {
    report(`skip  ${subject}: waits for the problems above`);
    return 0;
  }
  const problems = await Promise.resolve()
    .then(check)
    .catch((error: unknown) => [explain(error)]);
  report(`${problems.length > 0 ? 'FAIL' : 'ok  '}  ${subject}`);
  for (const problem of problems) report(`        ${problem}`);
  return problems.length;
}

function checkDatabase({ database }: Health): string[] {
  return 'error' in database ? [`${database.error}. Run: supabase db push`] : [];
}

function checksOf(health: Health | undefined): Record<string, Check | undefined> {
  const database = health && 'migrations' in health.database ? health.database : undefined;
  return {
    Functions: () => checkFunctions(RELEASE.functions),
    Secrets: health && (() => checkSecrets(health)),
    SMTP: health && (() => checkSmtp(health)),
    Database: health && (() => checkDatabase(health)),
    Migrations: database && (() => checkMigrations(database)),
    Buckets: database && (() => checkBuckets(database)),
    Tick: database && (() => checkTick(database)),
    Managers: database && (() => checkManagers(database)),
    'Sign-in methods': checkSignInMethods,
    'Sign-up hook': checkHook,
    'Web app': checkSite,
    'Links in mail': health && (() => checkMailLinks(health)),
  };
}

async function doctor(): Promise<void> {
  const operator = connect();
  let health: Health | undefined;
  let problems = await run('Operator API', async () => {
    health = await operator('readHealth', {});
    return [];
  });
  for (const [subject, check] of Object.entries(checksOf(health))) {
    problems += await run(subject, check);
  }
  report(UNSEEN);
  if (problems > 0) {
    throw new InputError(`\n${counted(problems, 'problem')}. See docs/going-live.md.`);
  }
}

export function addDoctorCommand(program: Command): void {
  program
    .command('doctor')
    .description('check a deployment, and name what is missing')
    .action(doctor);
}
