import { readdirSync } from 'node:fs';

import { withdrawGoldenNumbers } from '@/dev/fixtures/sales';
import { storeSession } from '@/dev/web/signed-in';

import { expect, expectFinished, test } from '../support/browser';
import { busyCompany } from '../support/busy-company';

const ROUTES = readdirSync('app', { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
  .map((file) => `/${file}`.replace(/\/\(\w+\)|\/index|\.tsx/g, '') || '/');

// The longer language in the tightest space of each layout. Other tests see English at usual sizes.
const VIEWS = (process.env.VIEWS ?? 'uk-320,uk-1024').split(',').map((view) => view.split('-'));

const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/;
const UNWORDED = /undefined|NaN|\bnull\b|\[object|\{\{|\b[a-z]+_[a-z_]+\b/;

function addressOf(route, { company, batchId, documentId, offer, reportId, requestId }) {
  const ids = {
    accounts: company.accounts[0].id,
    activity: batchId,
    documents: documentId,
    numbers: company.lines[0].id,
    offers: offer.id,
    reports: reportId,
    requests: requestId,
  };
  return route.replace(/(\w+)\/\[id]/, (_, section) => {
    expect(ids).toHaveProperty(section);
    return `${section}/${ids[section]}`;
  });
}

test.afterAll(withdrawGoldenNumbers);

for (const [language, width] of VIEWS) {
  test(`every route is finished in ${language} at ${width} wide @desktop`, async ({ page }) => {
    test.slow();
    const busy = await busyCompany();
    await page.setViewportSize({ width: Number(width), height: 844 });
    await page.goto('/robots.txt');
    await page.evaluate((it) => localStorage.setItem('liniya.language', `"${it}"`), language);

    const visitors = [
      [null, /^\/(sign-in|\+)/],
      [busy.company.email, /^\/(?!sign-in|\+|staff)/],
      [busy.managerEmail, /^\/staff/],
    ];
    for (const [email, pattern] of visitors) {
      if (email) await storeSession(page, email);
      for (const route of ROUTES.filter((it) => pattern.test(it))) {
        await test.step(route, async () => {
          const address = addressOf(route, busy);
          await page.goto(address);
          await expect(page.getByRole('heading', { level: 1 }).first()).toBeVisible();
          await expect(page.locator('[role=progressbar]:not([aria-valuenow])')).toHaveCount(0);
          await expectFinished(page, `route${route.replace(/\W+/g, '-')}-${language}`);
          await expect(page).toHaveURL(address);
          await expect(page).toHaveTitle(/.+ · Liniya$/);
          const text = await page.locator('body').innerText();
          expect(text).not.toMatch(ID);
          expect(text).not.toMatch(UNWORDED);
        });
      }
    }
  });
}
