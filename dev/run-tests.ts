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

const DEFAULT_STEPS = ['jest', 'browser'];

const stepNames = process.argv.length > 2 ? process.argv.slice(2) : DEFAULT_STEPS;
const unknownStep = stepNames.find((name) => !(name in STEPS));
if (unknownStep) {
  throw new Error(
    `Unknown step "${unknownStep}". Expected one of: ${Object.keys(STEPS).join(', ')}.`,
  );
}

for (const [name, command] of Object.entries(STEPS)) {
  if (!stepNames.includes(name)) continue;
  const { status } = spawnSync('npx', command, {
    stdio: 'inherit',
    // A deployer's .env holds a secret too, so the bundles are made with secrets in reach.
    env: { ...process.env, ...EXPO_ENV, ...LOCAL_SECRETS },
  });
  if (status !== 0) process.exit(status ?? 1);
}
