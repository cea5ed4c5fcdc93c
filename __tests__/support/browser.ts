import { readFileSync } from 'node:fs';

import { test as base, expect } from '@playwright/test';

import { catchSignInMail } from '@/dev/backend/sign-in-mail';
import { storeSession } from '@/dev/web/signed-in';

export { expect };

export const PHONE = { width: 390, height: 844 };
export const DESKTOP = { width: 1440, height: 900 };

const AXE_SOURCE = readFileSync(require.resolve('axe-core/axe.min.js'), 'utf8');

function collectFaults(context, faults) {
  context.on('weberror', (error) => faults.push(error.error().stack));
  context.on('console', (message) => {
    // The browser logs every refused or cut-off request, which tests bring about on purpose.
    const isNetworkLog = message.text().startsWith('Failed to load resource');
    if (message.type() === 'error' && !isNetworkLog) faults.push(message.text());
  });
  // The headless shell has no pop-up blocker, so it would pass a pop-up that users never see.
  if (!base.info().tags.includes('@full-browser')) {
    context.on('page', (page) =>
      page.on('popup', () => faults.push('A test that opens a pop-up needs the tag @full-browser')),
    );
  }
  context.on('request', (request) => {
    const { protocol, hostname } = new URL(request.url());
    if (protocol.startsWith('http') && hostname !== '127.0.0.1')
      faults.push(`Asked for ${request.url()}`);
  });
}

/** Any test fails on a console error, a missing translation or a request to an outside host. */
export const test = base.extend({
  faults: [
    async ({ context }, provide) => {
      const faults = [];
      collectFaults(context, faults);
      await provide(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],

  /** Opens a page in a browser of its own: a colleague's, a manager's, another device. */
  otherBrowser: async ({ browser, faults }, provide) => {
    const contexts = [];
    await provide(async (viewport = DESKTOP) => {
      const context = await browser.newContext({ viewport });
      contexts.push(context);
      collectFaults(context, faults);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export async function openAs(page, email, path = '/') {
  await storeSession(page, email);
  await page.goto(path);
}

export async function askForCode(page, email) {
  await page.getByLabel('Work e-mail').fill(email);
  return catchSignInMail(email.trim().toLowerCase(), () => button(page, 'Send code').click());
}

export async function signInThroughScreens(page, email) {
  const { code } = await askForCode(page, email);
  await page.getByLabel('Code from the e-mail').fill(code);
  await button(page, 'Sign in').click();
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: true });

/** The first visible link whose accessible name matches `name`. */
export const getLink = (scope, name) =>
  scope.getByRole('link', { name }).filter({ visible: true }).first();

/** Text in view. Screens under the open one stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

async function findAxeViolations(page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE_SOURCE);
  return page.evaluate(async () => {
    // Every rule still runs. resultTypes only skips describing the nodes that pass.
    const { violations } = await window.axe.run({ resultTypes: ['violations'] });
    return violations.map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html).join('\n')}`);
  });
}

/** Describes each element that clips its content at the side, other than with an ellipsis. */
function findSidewaysOverflow(page) {
  return page.locator('body, div, main, nav, aside').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const isForScreenReadersOnly = element.clientWidth === 1;
        if (element.scrollWidth <= element.clientWidth || isForScreenReadersOnly) return false;
        const { overflowX, textOverflow, visibility } = getComputedStyle(element);
        return overflowX === 'hidden' && textOverflow !== 'ellipsis' && visibility === 'visible';
      })
      .map(
        ({ scrollWidth, clientWidth, textContent }) =>
          `${scrollWidth - clientWidth} px: ${textContent.slice(0, 80)}`,
      ),
  );
}

/** No axe finding and no sideways overflow. With SCREENSHOTS set, also saves a picture there. */
export async function expectFinished(page, name) {
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((it) => it.playState !== 'running' || it.effect.getTiming().iterations > 1),
  );
  if (process.env.SCREENSHOTS) {
    await page.screenshot({
      path: `${process.env.SCREENSHOTS}/${name}-${page.viewportSize().width}.png`,
    });
  }
  expect(await findAxeViolations(page)).toEqual([]);
  expect(await findSidewaysOverflow(page)).toEqual([]);
}
