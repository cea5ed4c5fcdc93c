import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { createCompany, settlePending } from '@/dev/fixtures/company';
import { ageCodes, createVoidedOrder, EID, installEsims } from '@/dev/fixtures/esim';
import { formatEid } from '@domain/esim';
import { formatPhone } from '@domain/phone';

import { apiAs } from '../support/api';
import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';

const eidField = (page) => page.getByRole('textbox', { name: 'EID' });

async function order(page) {
  await button(page, 'Continue').click();
  await button(page, 'Confirm and issue code').click();
  await expect(shown(page, 'The operator is preparing the code')).toBeVisible();
}

async function scan(page) {
  const picture = await page.getByRole('img', { name: 'QR code of the eSIM' }).screenshot();
  const { data, width, height } = PNG.sync.read(picture);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}

test('acceptance 8: a 31-digit EID gets an inline error', async ({ page, context }) => {
  const company = await createCompany({ lines: [{ simType: 'esim' }] });
  const [line] = company.lines;
  await openAs(page, company.email, `/numbers/${line.id}`);
  await page.getByRole('link', { name: 'Move eSIM' }).click();
  await expect(page.getByRole('radio', { name: 'Move to new device' })).toBeChecked();
  await expect(page.getByRole('radio', { name: 'Replace physical SIM' })).toBeDisabled();

  await eidField(page).fill(EID.slice(0, 31));
  await button(page, 'Continue').click();
  await expect(eidField(page)).toHaveAccessibleDescription('The EID must be exactly 32 digits');
  await expect(shown(page, '31 of 32 digits')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expectFinished(page, 'esim-form');

  await button(page, 'Back').click();
  await page.getByRole('link', { name: 'Move eSIM' }).click();
  await expect(eidField(page)).toHaveValue(EID.slice(0, 31));
  await eidField(page).fill(`${EID.slice(0, 31)}4`);
  await button(page, 'Continue').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet).toContainText(formatPhone(line.msisdn));
  await expect(sheet).toContainText('This EID may have a typo');
  await expect(sheet).toContainText('The old SIM stops working');
  await expect(button(sheet, 'Confirm and issue code')).toBeEnabled();
  await context.setOffline(true);
  await expect(button(sheet, 'Confirm and issue code')).toBeDisabled();
  expect(await settlePending(company)).toEqual([]);
});

test('an eSIM is refused, issued, left to expire, issued again and installed @phone', async ({
  page,
  context,
}) => {
  const company = await createCompany();
  const [line] = company.lines;
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openAs(page, company.email, `/numbers/${line.id}/esim`);
  await expect(page.getByRole('radio', { name: 'Replace physical SIM' })).toBeChecked();
  await eidField(page).fill(formatEid(EID));
  await order(page);
  await settlePending(company, 'The device is locked to another network');
  await expect(shown(page, 'The device is locked to another network')).toBeVisible();

  await button(page, 'Issue a new code').click();
  await order(page);
  await settlePending(company);
  const code = await shown(page, /^LPA:1\$/).textContent();
  expect(await scan(page)).toBe(code);
  const [, address, matchingId] = code.split('$');
  await expect(page.getByText(address, { exact: true })).toBeVisible();
  await expect(page.getByText(matchingId, { exact: true })).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/23:59:\d\d/);
  await expectFinished(page, 'esim-code');
  await button(page, 'Copy: Activation code').click();
  await expect(shown(page, 'Copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(code);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(matchingId);

  await button(page, 'Back').click();
  await page.getByRole('link', { name: /Switch to eSIM.*Code ready/ }).click();
  await expect(shown(page, code)).toBeVisible();
  await ageCodes(line, 24 * 60);
  await page.reload();
  await expect(shown(page, 'The code has expired')).toBeVisible();
  await button(page, 'Issue a new code').click();
  await order(page);
  await settlePending(company);
  await expect(shown(page, /^LPA:1\$/)).not.toHaveText(code);

  await installEsims(company);
  await expect(shown(page, 'The eSIM is installed')).toBeVisible();
  await expectFinished(page, 'esim-installed');
  await page.getByRole('link', { name: 'Back to the number' }).click();
  await expect(page.getByRole('link', { name: 'Move eSIM' })).toBeVisible();
});

test('the text code stays usable when the QR chunk fails to download @phone', async ({ page }) => {
  const company = await createCompany();
  const [line] = company.lines;
  const api = await apiAs(company.email);
  await api.write('createEsim', { lineId: line.id, eid: EID });
  await settlePending(company);
  await page.route('**/QrCode-*.js', (route) => route.abort());

  await openAs(page, company.email, `/numbers/${line.id}/esim`);

  await expect(shown(page, 'The QR code did not load')).toBeVisible();
  await expect(shown(page, /^LPA:1\$/)).toBeVisible();
});

test('a voided order offers a new code only once the operator has settled it @phone', async ({
  page,
}) => {
  const company = await createCompany();
  const [line] = company.lines;
  await createVoidedOrder(company, line);

  await openAs(page, company.email, `/numbers/${line.id}/esim`);
  await expect(shown(page, 'once the operator has closed this order')).toBeVisible();
  await expect(button(page, 'Issue a new code')).toBeHidden();
  await expectFinished(page, 'esim-voided');

  await settlePending(company, 'The order was voided');
  await expect(button(page, 'Issue a new code')).toBeVisible();
});
