import { createCompany, settlePending, unusedNumbers } from '@/dev/fixtures/company';
import { ageHold, createGoldenNumbers, withdrawGoldenNumbers } from '@/dev/fixtures/sales';
import { formatPhone } from '@domain/phone';

import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';

test.afterEach(withdrawGoldenNumbers);

const plate = (page, msisdn) => page.getByRole('button', { name: formatPhone(msisdn) });

async function reserve(page, msisdn) {
  await page.getByLabel('Digit pattern').fill(`*${msisdn.slice(-7)}`);
  await plate(page, msisdn).click();
  await expect(page.getByRole('timer')).toContainText(/1[45]:\d\d/);
}

test('acceptance 9: a number reserved 16 minutes ago is no longer reserved', async ({ page }) => {
  const company = await createCompany();
  const [msisdn] = await createGoldenNumbers();
  await openAs(page, company.email, `/numbers/${company.lines[0].id}/golden`);
  await reserve(page, msisdn);

  await ageHold(msisdn, 16);
  await page.reload();
  await expect(shown(page, 'The 15 minutes are over')).toBeVisible();
  await button(page, 'Confirm').click();
  await expect(page.getByRole('alert')).toHaveText('Number no longer reserved');
  await expectFinished(page, 'golden-expired');
  expect(await settlePending(company)).toEqual([]);

  await button(page, 'Reserve again').click();
  await expect(page.getByRole('timer')).toBeVisible();
  await button(page, 'Cancel reservation').click();
  await expect(page.getByLabel('Digit pattern')).toBeVisible();
});

test('a golden number is found, held, refused and then confirmed @desktop', async ({ page }) => {
  const [gold, silver] = await createGoldenNumbers([{}, { category: 'silver' }]);
  const [msisdn] = await unusedNumbers(1);
  const company = await createCompany({
    lines: [{ msisdn }, { label: 'Reception', forwarding: { busy: { target: msisdn } } }],
  });
  await page.clock.setSystemTime(Date.now() + 40 * 60_000);
  await openAs(page, company.email, `/numbers/${company.lines[0].id}`);
  await page.getByRole('link', { name: 'Change to golden number' }).click();

  await page.getByLabel('Digit pattern').fill('seven');
  await expect(page.getByRole('alert')).toContainText('Use only digits');
  await page.getByLabel('Digit pattern').fill(`050 x${silver.slice(-6)}`);
  await expect(plate(page, silver)).toContainText('Silver · 5,000.00 UAH');
  await expectFinished(page, 'golden-picker');
  await page.getByRole('radio', { name: 'Gold' }).click();
  await expect(shown(page, 'No number matches')).toBeVisible();

  await reserve(page, gold);
  await ageHold(gold, 5);
  await page.reload();
  await expect(page.getByRole('timer')).toContainText(/09:\d\d/);
  await page.getByRole('button', { name: '1 number forwards calls to the old one' }).click();
  await expect(shown(page, 'Reception')).toBeVisible();
  await expectFinished(page, 'golden-hold');
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Waiting for the operator')).toBeVisible();
  await settlePending(company, 'Not enough funds');
  await expect(page.getByRole('alert')).toContainText('Not enough funds');

  await reserve(page, gold);
  await button(page, 'Confirm').click();
  await expect(shown(page, 'Waiting for the operator')).toBeVisible();
  await settlePending(company);
  await expect(shown(page, 'The number has changed')).toBeVisible();
  await expectFinished(page, 'golden-done');
  await page.getByRole('link', { name: 'Back to the number' }).click();
  await expect(page.getByRole('complementary')).toContainText(formatPhone(gold));
});

test('neither flow opens for a suspended line or another company’s @phone', async ({ page }) => {
  const company = await createCompany({ lines: [{ status: 'suspended' }] });
  const other = await createCompany();
  await openAs(page, company.email, `/numbers/${other.lines[0].id}/golden`);
  await expect(shown(page, 'Not found')).toBeVisible();
  for (const flow of ['golden', 'esim']) {
    await page.goto(`/numbers/${company.lines[0].id}/${flow}`);
    await expect(shown(page, 'The number is suspended. Resume it')).toBeVisible();
  }
});
