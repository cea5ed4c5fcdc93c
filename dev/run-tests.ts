import { spawnSync } from 'node:child_process';

import { LOCAL_SECRETS } from './backend/project';
import { EXPO_ENV } from './web/site';

const STEPS = {
  jest: ['jest', '--maxWorkers=2'],
  browser: ['playwright', 'test'],
  // Catches imports that only the web accepts.
  bundles: [
    'expo',
    'export',
    '-p',
    'ios',
    '-p',
    'android',
    '--no-bytecode',
    '--no-minify',
    '--output-dir',
    '.local/native',
  ],
  leaks: ['tsx', 'dev/check-bundles.ts'],
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in STEPS));
if (unknown) throw new Error(`No step "${unknown}". There are: ${Object.keys(STEPS).join(', ')}.`);

for (const [name, command] of Object.entries(STEPS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const { status } = spawnSync('npx', command, {
    stdio: 'inherit',
    // A deployer's .env holds a secret too, so the bundles are made with secrets in reach.
    env: { ...process.env, ...EXPO_ENV, ...LOCAL_SECRETS },
  });
  if (status !== 0) process.exit(status ?? 1);
}
