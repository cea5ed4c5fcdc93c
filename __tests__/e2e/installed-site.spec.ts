import { cpSync, readFileSync, writeFileSync } from 'node:fs';

import { createCompany } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { feedLedger, recentMonths } from '@/dev/sample/load';
import { serveSite, SITE_DIR } from '@/dev/web/site';
import { formatKyiv } from '@domain/kyiv-time';

import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { expectLines, goToSection, lineWith, searchBox, siteIsStored } from '../support/numbers';

test.use({ serviceWorkers: 'allow' });

test('numbers and names are found as typed, online and after an offline restart', async ({
  page,
  context,
}) => {
  const { email, lines } = await createCompany({
    lines: [{ label: 'Їдальня' }, { label: 'Курʼєр' }],
  });
  const spell = (pattern) => lines[0].msisdn.replace(/^\+380(..)(...)(..)(..)$/, pattern);

  async function findEveryWay() {
    for (const pattern of ['0$1 $2 $3 $4', '+38 (0$1) $2-$3-$4', '380$1$2$3$4', '$1$2$3$4']) {
      await searchBox(page).fill(spell(pattern));
      await expectLines(page, ['Їдальня']);
      await searchBox(page).fill("кур'єр");
      await expectLines(page, ['Курʼєр']);
    }
  }

  await openAs(page, email, '/numbers');
  await findEveryWay();
  await siteIsStored(page);
  await context.setOffline(true);
  await page.reload();
  await expect(shown(page, /Offline · last updated .*\d\d:\d\d/)).toBeVisible();
  await expect(searchBox(page)).toHaveValue("кур'єр");
  await findEveryWay();
  await expectFinished(page, 'numbers-offline');
});

test('last month’s spend is named as such offline, and is zero after a refresh @phone', async ({
  page,
  context,
}) => {
  const { email, lines } = await createCompany({ lines: [{ label: 'Gate' }] });
  const [lastMonth] = recentMonths(2);
  await feedLedger([charge(lines[0], 61_240, { postedAt: `${lastMonth}T12:00:00Z` })]);
  await openAs(page, email, '/numbers');
  await expectLines(page, ['Gate']);
  await siteIsStored(page);

  // The server's clock cannot be moved, so the copy is made into the one that last month left.
  await context.setOffline(true);
  await page.evaluate((month) => {
    const key = Object.keys(localStorage).find((name) => name.endsWith('.lines.0'));
    const copy = JSON.parse(localStorage[key]);
    const spendColumn = 12;
    copy.cursor.month = month;
    copy.rows[0][spendColumn] = 61_240;
    localStorage[key] = JSON.stringify(copy);
  }, lastMonth);
  await page.reload();
  const note = shown(page, `Spend is for ${formatKyiv(lastMonth, 'monthYear', 'en')}`);
  await expectLines(page, ['612.40']);
  await expect(note).toBeVisible();

  await context.setOffline(false);
  await expect(lineWith(page, 'Gate')).toContainText('Gate0.00 UAH');
  await expect(note).toBeHidden();
});

const ownSiteDir = () => test.info().outputPath('site');

/** A copy of the site on a port of its own, so that a new release disturbs no other test. */
const onOwnSite = test.extend({
  baseURL: async ({ baseURL }, provide) => {
    cpSync(SITE_DIR, ownSiteDir(), { recursive: true });
    const server = await serveSite(0, { directory: ownSiteDir() });
    await provide(baseURL.replace(/\d+$/, server.address().port));
    server.close();
  },
});

function publishRelease() {
  const siteDir = ownSiteDir();
  const edit = (file, from, to) =>
    writeFileSync(
      `${siteDir}/${file}`,
      readFileSync(`${siteDir}/${file}`, 'utf8').replace(from, to),
    );
  edit('index.html', '<body>', '<body data-release="new">');
  edit('sw.js', /(url:"index\.html",revision:")\w+/, '$1new');
}

onOwnSite(
  'the site installs, and takes up a new release once nothing typed is at stake @desktop @full-browser',
  async ({ page, context }) => {
    const { email, lines } = await createCompany();
    const label = page.getByRole('textbox', { name: 'Label' });
    await page.clock.install();
    await openAs(page, email, `/numbers/${lines[0].id}`);
    await siteIsStored(page);
    const devtools = await context.newCDPSession(page);
    const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
    expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);

    await button(page, 'Edit label').click();
    await label.fill('Half a na');
    publishRelease();
    await page.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect
      .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
      .toBe('installed');
    await page.clock.runFor(2000);

    const idleTab = await context.newPage();
    await idleTab.goto('/settings');
    await expect(idleTab.locator('body')).toHaveAttribute('data-release', 'new');
    await idleTab.close();

    await goToSection(page, 'Settings');
    await expect(page).toHaveURL('/settings');
    await page.clock.runFor(2000);
    await page.goBack();
    await expect(label).toHaveValue('Half a na');
    await expect(page.locator('body')).not.toHaveAttribute('data-release');

    await label.press('Enter');
    await expectLines(page, ['Half a na']);
    await goToSection(page, 'Accounts');
    await expect(page.locator('body')).toHaveAttribute('data-release', 'new');
    await expect(page).toHaveTitle('Accounts · Liniya');
  },
);
