import { createCompany } from '@/dev/fixtures/company';

import { button, expect, openAs, test } from '../support/browser';

const link = (page, href) => page.locator(`a[href="${href}"]`).filter({ visible: true }).last();

test('Back retraces the way across sections, and no screens pile up', async ({ page }) => {
  const { email, lines, accounts } = await createCompany({ lines: [{ label: 'Reception' }] });
  const [line, account] = [`/numbers/${lines[0].id}`, `/accounts/${accounts[0].id}`];
  const expectAt = (path) => expect.poll(() => new URL(page.url()).pathname).toBe(path);
  const follow = async (path) => {
    if (path === line) await page.getByText('Reception').filter({ visible: true }).click();
    else await link(page, path).click();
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
