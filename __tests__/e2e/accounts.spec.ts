import { createCompany } from '@/dev/fixtures/company';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { feedLedger, recentMonths } from '@/dev/sample/load';

import { button, expect, expectFinished, getLink, openAs, shown, test } from '../support/browser';
import { finish, sheet } from '../support/changes';
import { createSpendingCompany } from '../support/spending-company';

const getCharges = (page) => page.getByRole('button', { name: /^Monthly fee/ });
const getTopUps = (page) => page.getByRole('button', { name: /^Bank transfer/ });

/** This month has 60 charges of 1.00 and one top-up. The previous month has one charge of 77.00. */
async function openAccount(page) {
  const company = await createCompany();
  const [account] = company.accounts;
  const [line] = company.lines;
  const [previousMonth] = recentMonths(2);
  await feedLedger([
    charge(line, 7700, { postedAt: `${previousMonth}T12:00:00Z` }),
    ...Array.from({ length: 60 }, () => charge(line, 100)),
    topUp(account, 30_000),
  ]);
  await openAs(page, company.email, `/accounts/${account.id}`);
}

test('a negative balance is red', async ({ page }) => {
  const { company } = await createSpendingCompany();
  await openAs(page, company.email, '/accounts');

  const balance = getLink(page, 'In debt').getByText('−500.00');

  await expect(balance).toHaveCSS('color', 'rgb(194, 13, 39)');
  await expectFinished(page, 'accounts');
});

test('transactions load in pages of 50, under totals for the whole period', async ({ page }) => {
  await openAccount(page);
  await page.getByRole('radio', { name: 'Charges' }).click();
  await expect(getCharges(page)).toHaveCount(50);
  await expect(shown(page, 'Charges · 60').locator('..')).toContainText('60.00 UAH');
  await expectFinished(page, 'account');

  await button(page, 'Show more').click();

  await expect(getCharges(page)).toHaveCount(60);
  await expect(button(page, 'Show more')).toBeHidden();
});

test('the type filter lists only top-ups @phone', async ({ page }) => {
  await openAccount(page);

  await page.getByRole('radio', { name: 'Top-ups' }).click();

  await expect(getTopUps(page)).toHaveText([/\+300\.00/]);
  await expect(getCharges(page)).toHaveCount(0);
});

test('the period filter lists only the previous month @phone', async ({ page }) => {
  await openAccount(page);

  await button(page, 'Period: This month').click();
  await sheet(page).getByRole('radio', { name: 'Last month' }).click();
  await finish(page, 'Done');

  await expect(getCharges(page)).toHaveText([/−77\.00/]);
});

test('the IBAN for a top-up is copied to the clipboard @phone', async ({ page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAccount(page);

  await button(page, 'Top-up and account details').click();
  await button(page, 'Top-up details').click();
  await button(page, 'Copy: IBAN').click();

  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toMatch(/^UA\d{27}$/);
});
