// Plain JavaScript, since on a fresh clone it runs before there is anything to compile with.
import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

import { NODE_OPTIONS } from './node-options.mjs';

const packagesIn = (file) =>
  existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')).packages : {};

const installed = packagesIn('node_modules/.package-lock.json');
const isMissing = ([path, { version, optional }]) =>
  path !== '' && !optional && installed[path]?.version !== version;

if (Object.entries(packagesIn('package-lock.json')).some(isMissing)) {
  execSync('npm ci --prefer-offline --no-audit --no-fund', {
    stdio: 'inherit',
    env: { ...process.env, NODE_OPTIONS },
  });
}
