import { spawnSync } from 'node:child_process';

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
};

const asked = process.argv.slice(2);
const unknown = asked.find((name) => !(name in STEPS));
if (unknown) throw new Error(`No step "${unknown}". There are: ${Object.keys(STEPS).join(', ')}.`);

for (const [name, command] of Object.entries(STEPS)) {
  if (asked.length > 0 && !asked.includes(name)) continue;
  const { status } = spawnSync('npx', command, {
    stdio: 'inherit',
    env: { ...process.env, ...EXPO_ENV },
  });
  if (status !== 0) process.exit(status ?? 1);
}
