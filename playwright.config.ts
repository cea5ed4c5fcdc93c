import { defineConfig } from '@playwright/test';

import { PORTS } from './dev/ports';
import { chromiumOptions } from './dev/web/chromium';

export default defineConfig({
  testDir: '__tests__/e2e',
  globalSetup: './__tests__/support/browser-start.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PORTS.testWeb}`,
    locale: 'en-GB',
    // Far from Kyiv, so that a date read off the device's clock shows up as wrong.
    timezoneId: 'America/New_York',
    serviceWorkers: 'block',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    // A test's page is closed before V8's optimizing compilers repay their CPU time.
    launchOptions: chromiumOptions(['--js-flags=--no-opt --no-maglev']),
  },
  projects: [
    {
      name: 'phone',
      use: { viewport: { width: 390, height: 844 }, hasTouch: true },
      grepInvert: /@desktop|@outage/,
    },
    {
      name: 'desktop',
      use: { viewport: { width: 1440, height: 900 } },
      grepInvert: /@phone|@outage/,
    },
    // These stop the shared backend, so they run last and one at a time.
    { name: 'outage', grep: /@outage/, workers: 1, dependencies: ['phone', 'desktop'] },
  ],
});
