import { execFile } from 'node:child_process';

import { appSettings, LOCAL_SECRETS } from '@/dev/backend/project';

/** Runs `npm run operator` against the local project. `errors` leaves out its progress. */
export function run(args, settings = {}) {
  const env = { ...process.env, ...appSettings(), ...LOCAL_SECRETS, ...settings };
  return new Promise((resolve) =>
    execFile(
      process.execPath,
      ['--import', 'tsx', 'scripts/operator/main.ts', ...args],
      { env },
      (error, stdout, stderr) =>
        resolve({
          code: error?.code ?? 0,
          stdout,
          errors: stderr.split('\n').filter((line) => line && !/^Checking |% of /.test(line)),
        }),
    ),
  );
}
