import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { LOCAL_SECRETS } from './backend/project';
import { startBackend } from './backend/start';
import { NODE_OPTIONS } from './node-options.mjs';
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

/** Resolves to true if `command` exits with status 0. */
async function runCommand(command: string[]): Promise<boolean> {
  const child = spawn('npx', command, {
    stdio: 'inherit',
    // A deployer's .env holds a secret too, so the bundles are made with secrets in reach.
    env: { ...process.env, ...EXPO_ENV, ...LOCAL_SECRETS, NODE_OPTIONS },
  });
  await once(child, 'exit');
  return child.exitCode === 0;
}

async function runSteps(): Promise<void> {
  for (const [name, command] of Object.entries(STEPS)) {
    if (!stepNames.includes(name)) continue;
    const commands = [command];
    // Preparing the browser step uses the CPU time that Jest leaves idle.
    if (name === 'jest' && stepNames.includes('browser')) {
      await startBackend();
      commands.push(['tsx', 'dev/web/prepare-tests.ts']);
    }
    const results = await Promise.all(commands.map(runCommand));
    if (results.includes(false)) process.exit(1);
  }
}

void runSteps();
