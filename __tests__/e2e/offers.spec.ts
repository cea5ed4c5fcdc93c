import { createCompany, settlePending } from '@/dev/fixtures/company';
import { createOffer } from '@/dev/fixtures/sales';

import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { chooseTariff, detailOf, row, sheet } from '../support/changes';

test('an offer is activated on eligible lines, refused, retried and shown on its line', async ({
  page,
  context,
}) => {
  const company = await createCompany({
    lines: [
      { label: 'Courier 1' },
      { label: 'Courier 2', tariffId: 'classic' },
      { label: 'Driver' },
      { label: 'Director', tariffId: 'max' },
      { status: 'suspended' },
    ],
  });
  await createOffer(company, 'bundle');
  await createOffer(company, 'tariff', {
    eligibleTariffIds: ['start', 'classic'],
    oneTimeFee: 1000,
    validUntil: '2099-12-31',
    conditions: 'The usual fee applies afterwards.',
  });
  await openAs(page, company.email, '/offers');
  const cards = page.getByRole('article');
  await expect(cards).toHaveCount(2);
  await expectFinished(page, 'offers');
  await page.getByRole('radio', { name: 'Tariffs' }).click();
  await expect(cards).toContainText(
    /240\.00.+31 December 2099.+The usual fee applies afterwards.+3 eligible numbers/,
  );
  await context.setOffline(true);
  await expect(button(cards, 'Activate')).toBeDisabled();
  await context.setOffline(false);
  await cards.getByRole('link', { name: 'Activate' }).click();

  await page.getByRole('radio', { name: 'Not eligible 2' }).click();
  await expect(shown(page, 'The number is suspended')).toBeVisible();
  await page.getByRole('button', { name: 'The offer is not for the number’s tariff' }).click();
  await expect(shown(page, 'Director')).toBeVisible();
  await page.getByRole('radio', { name: 'Eligible 3' }).click();
  await page.getByRole('searchbox').fill('courier');
  await page.getByRole('checkbox', { name: 'Select all 2' }).click();
  await expectFinished(page, 'offer-lines');
  await button(page, 'Continue with 2 numbers').click();
  await expect(page.getByRole('dialog')).toContainText(
    /Monthly difference\+210\.00.+One-time fee20\.00/,
  );
  await expectFinished(page, 'offer-confirm');
  await expect(sheet(page), 'the total precedes the conditions').toContainText(
    /Monthly difference.+The usual fee applies afterwards/,
  );
  await button(page, 'Confirm').click();

  await expect(shown(page, '2 numbers are waiting for the operator')).toBeVisible();
  await settlePending(company, 'Billing is closing the month');
  await button(page, 'Retry failed').click();
  await button(page, 'Confirm').click();
  await expect(shown(page, '2 numbers are waiting for the operator')).toBeVisible();
  await settlePending(company);
  await expect(shown(page, '2 of 2 done')).toBeVisible();

  await page.getByRole('link', { name: 'Courier 2' }).click();
  await expect(page.getByRole('heading', { name: 'Active offers' })).toBeVisible();
  await expect(page.getByRole('status').filter({ hasText: 'Pro for less' })).toBeVisible();
  await expect(detailOf(page)).toContainText('Fees 240.00 UAH a month');

  await row(page, 'Tariff').click();
  await chooseTariff(page, 'Business Max');
  await expect(sheet(page)).toContainText('240.00 UAH a month with an offer');
  await expect(sheet(page)).toContainText('This ends the offer “Pro for less”');
  await expect(sheet(page)).toContainText('Monthly difference+260.00 UAH');
  await expectFinished(page, 'offer-ending');
});
