import { defineConfig } from '@playwright/test';

import { PORTS } from './dev/ports';
import { chromiumOptions, findHeadlessShell } from './dev/web/chromium';

// A test's page is closed before V8's optimizing compilers repay their CPU time.
const fullBrowser = chromiumOptions(['--js-flags=--no-opt --no-maglev']);

const phone = { viewport: { width: 390, height: 844 }, hasTouch: true };
const desktop = { viewport: { width: 1440, height: 900 } };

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
    launchOptions: {
      ...fullBrowser,
      executablePath: findHeadlessShell() ?? fullBrowser.executablePath,
    },
  },
  projects: [
    { name: 'desktop', use: desktop, grepInvert: /@phone|@full-browser|@outage/ },
    { name: 'phone', use: phone, grepInvert: /@desktop|@full-browser|@outage/ },
    // These need the pop-up blocker, the PDF viewer or the check that the site can be installed.
    {
      name: 'desktop-full-browser',
      use: { ...desktop, launchOptions: fullBrowser },
      grep: /@full-browser/,
      grepInvert: /@phone/,
    },
    {
      name: 'phone-full-browser',
      use: { ...phone, launchOptions: fullBrowser },
      grep: /@full-browser/,
      grepInvert: /@desktop/,
    },
    // These stop the shared backend, so they run last and one at a time.
    {
      name: 'outage',
      grep: /@outage/,
      workers: 1,
      dependencies: ['desktop', 'phone', 'desktop-full-browser', 'phone-full-browser'],
    },
  ],
});
