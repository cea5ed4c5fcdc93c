import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { localProject } from './backend/project';

const RUN = ['run', '--quiet', '--allow-all', '--config', 'supabase/functions/deno.json'];

/** Runs a script on the hosted platform's Deno, with a function's imports and settings. */
export async function runOnDeno(script: string, ...args: string[]): Promise<string> {
  const { url, publishableKey, secretKey } = localProject();
  const env = {
    ...process.env,
    SUPABASE_URL: url,
    SUPABASE_ANON_KEY: publishableKey,
    SUPABASE_SERVICE_ROLE_KEY: secretKey,
    DENO_NO_UPDATE_CHECK: '1',
    NO_COLOR: '1',
  };
  const command = [...RUN, script, ...args];
  return (await promisify(execFile)('node_modules/.bin/deno', command, { env })).stdout;
}
