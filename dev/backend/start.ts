import { existsSync, readFileSync, writeFileSync } from 'node:fs';

import { filesUnder, fingerprint } from '../fingerprint';
import { PORTS } from '../ports';
import { waitFor } from '../wait-for';
import { sql } from './database';
import { operator } from './operator';
import { LOCAL_SECRETS, localProject, supabaseCommand } from './project';

const SECRETS_FILE = 'supabase/functions/.env';
const SECRETS_HEADER = '# Written for the local project by dev/backend/start.ts';

interface Deployed {
  migrations: string[];
  functions: string;
}

function writeFunctionSecrets(smtpPort: number): void {
  if (existsSync(SECRETS_FILE) && !readFileSync(SECRETS_FILE, 'utf8').startsWith(SECRETS_HEADER)) {
    throw new Error(`${SECRETS_FILE} holds your own secrets. Move them to supabase/secrets.env.`);
  }
  // The stock CLI runs functions in a container, from which this computer has another name.
  const host = supabaseCommand('--help').includes('--port') ? '127.0.0.1' : 'host.docker.internal';
  const secrets = {
    ...LOCAL_SECRETS,
    APP_URL: `http://127.0.0.1:${PORTS.web}`,
    SMTP_URL: `smtp://${host}:${smtpPort}`,
    MAIL_FROM: 'Liniya <no-reply@liniya.test>',
    SMDP_ADDRESS: 'smdp.liniya.test',
  };
  const lines = Object.entries(secrets).map(([name, value]) => `${name}="${value}"`);
  writeFileSync(SECRETS_FILE, [SECRETS_HEADER, ...lines, ''].join('\n'));
}

// `supabase status` succeeds while the API is down, so call a function that queries the database.
// The emulator runs its GRANTs on the first query, and concurrent first queries conflict.
async function isServing(): Promise<boolean> {
  try {
    await operator('listOperations', { limit: 1 });
    return true;
  } catch {
    return false;
  }
}

async function readDeployed(): Promise<Deployed | undefined> {
  return (await sql<Deployed>('select * from dev.deployed').catch(() => []))[0];
}

async function recordDeployed({ migrations, functions }: Deployed): Promise<void> {
  await sql(readFileSync('dev/backend/schema.sql', 'utf8'));
  await sql('truncate dev.deployed');
  await sql('insert into dev.deployed values ($1, $2)', [migrations, functions]);
}

/** Brings the local Supabase up to date with this checkout. Does nothing if it already is. */
export async function startBackend(smtpPort = PORTS.smtp): Promise<void> {
  writeFunctionSecrets(smtpPort);
  const expected: Deployed = {
    migrations: filesUnder('supabase/migrations').map((file) => fingerprint([file])),
    functions: fingerprint(['supabase/functions', 'supabase/config.toml']),
  };
  const isRewritten = (deployed?: Deployed): boolean =>
    deployed?.migrations.some((hash, index) => hash !== expected.migrations[index]) ?? false;

  const deployed = await readDeployed();
  if (JSON.stringify(deployed) === JSON.stringify(expected) && (await isServing())) return;

  console.log('Starting the local Supabase…');
  if (!isRewritten(deployed)) {
    supabaseCommand('start');
    // The emulator applies new migrations on start. The stock CLI has to be asked.
    if (localProject().mailpitUrl) supabaseCommand('migration', 'up');
  }
  if (isRewritten(await readDeployed())) {
    console.log('An applied migration has changed: resetting the local database…');
    supabaseCommand('db', 'reset');
  }
  await waitFor('the Edge Functions to load', isServing, 180_000);
  await recordDeployed(expected);
}
