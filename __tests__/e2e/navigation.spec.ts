import { createCompany } from '@/dev/fixtures/company';

import { button, expect, openAs, test } from '../support/browser';
import { expectLines, goToSection } from '../support/numbers';

/** Prefers a link in the screen, since a tab restores its section and does not open the root. */
async function clickLinkTo(page, href) {
  const selector = `a[href="${href}"]:visible`;
  const screenLinks = page.getByRole('main').locator(selector);
  const links = (await screenLinks.count()) > 0 ? screenLinks : page.locator(selector);
  await links.last().click();
}

test('Back retraces the way across sections, and no screens pile up', async ({ page }) => {
  const { email, lines, accounts } = await createCompany({ lines: [{ label: 'Reception' }] });
  const [line, account] = [`/numbers/${lines[0].id}`, `/accounts/${accounts[0].id}`];
  const expectAt = (path) => expect.poll(() => new URL(page.url()).pathname).toBe(path);
  const follow = async (path) => {
    if (path === line) await page.getByText('Reception').filter({ visible: true }).click();
    else await clickLinkTo(page, path);
    await expectAt(path);
  };
  await openAs(page, email);

  const way = ['/accounts', '/numbers', line, account, '/', '/numbers', line, '/'];
  for (const path of way) await follow(path);
  await follow('/numbers');
  await expect(page.locator('[aria-label="Search numbers"]')).toHaveCount(1);
  for (const path of ['/', ...way].reverse()) {
    await page.goBack();
    await expectAt(path);
  }

  for (const path of ['/accounts', '/numbers', line, account]) await follow(path);
  await button(page, 'Back').click();
  await expectAt(line);
  await follow('/numbers');
  await expect(page.locator('[aria-label="Search numbers"]')).toHaveCount(1);

  await page.goto(account);
  await button(page, 'Back').click();
  await expectAt('/accounts');
});

test('a tab keeps its search while another tab is open @phone', async ({ page }) => {
  const { email } = await createCompany({ lines: [{ label: 'Gate' }, { label: 'Van' }] });
  await openAs(page, email, '/numbers?q=gate');

  await goToSection(page, 'Chat');
  await goToSection(page, 'Numbers');

  await expect(page).toHaveURL('/numbers?q=gate');
  await expectLines(page, ['Gate']);
});

test('browser Back hides a sheet together with its screen @desktop', async ({ page }) => {
  await openAs(page, (await createCompany()).email);
  await goToSection(page, 'Numbers');
  await button(page, 'Usage').click();
  await expect(page.getByRole('dialog')).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('dialog')).toBeHidden();
});
