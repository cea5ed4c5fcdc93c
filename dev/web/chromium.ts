import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import { chromium, type LaunchOptions } from '@playwright/test';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const HEADLESS_SHELL = 'chromium-headless-shell';
const OS_RELEASE_FILE = '/etc/os-release';

const DISABLED_FEATURES = [
  // Each new browser context would start two renderers for the address bar: a second of CPU time.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Our --disable-features replaces Playwright's, so the entries that it depends on are repeated.
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** Joins each directory of PATH with each of `names`. */
function listPathCandidates(names: string[]): string[] {
  return (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap((directory) => names.map((name) => join(directory, name)));
}

function findChromium(): string | undefined {
  const candidates = [...listPathCandidates(NAMES), chromium.executablePath()];
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

function isDebian(): boolean {
  return existsSync(OS_RELEASE_FILE) && /^ID=debian$/m.test(readFileSync(OS_RELEASE_FILE, 'utf8'));
}

function installChromium(): string | undefined {
  console.log('Installing Chromium…');
  const apt = process.getuid?.() === 0 ? 'apt-get' : 'sudo apt-get';
  const command = isDebian()
    ? `${apt} update && ${apt} install -y chromium ${HEADLESS_SHELL}`
    : 'npx playwright install --no-shell chromium';
  execSync(command, { stdio: 'inherit' });
  return findChromium();
}

export function findOrInstallChromium(): string | undefined {
  return findChromium() ?? installChromium();
}

/** Chromium without the browser's own UI: a quarter less CPU time, and no pop-up blocker. */
export function findHeadlessShell(): string | undefined {
  if (process.env.CHROMIUM_PATH) return undefined;
  return listPathCandidates([HEADLESS_SHELL]).find(existsSync);
}

export function chromiumOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findOrInstallChromium(),
    // Users' browsers block pop-ups, so the tests' must too.
    ignoreDefaultArgs: ['--disable-popup-blocking'],
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...extraArgs,
    ],
  };
}
