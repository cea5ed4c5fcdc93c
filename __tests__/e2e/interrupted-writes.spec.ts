import { sql } from '@/dev/backend/database';
import { settlePending } from '@/dev/fixtures/company';
import { EID } from '@/dev/fixtures/esim';
import { blankPdf, issueDocument, signCodesOf } from '@/dev/fixtures/files';
import { createGoldenNumbers, withdrawGoldenNumbers } from '@/dev/fixtures/sales';
import { formatPhone } from '@domain/phone';

import { button, expect, getLink, openAs, shown, test } from '../support/browser';
import { chooseTariff, finish, openLine, sheet } from '../support/changes';
import { attach } from '../support/choose-files';
import { pollNow } from '../support/faults';
import { fileRequest, managedCompany } from '../support/managed-company';

const dropRequest = (route) => route.abort();
const dropResponse = (route) => route.fetch().then(() => route.abort());

/** Clicks `control` twice. The first call to `functionName` loses its request, the second its response. */
async function submitWithNetworkFaults(page, functionName, control) {
  for (const fault of [dropRequest, dropResponse]) {
    await page.route(`**/functions/v1/${functionName}`, fault, { times: 1 });
    const failure = page.waitForEvent('requestfailed', (request) =>
      request.url().endsWith(functionName),
    );
    await control.click();
    await failure;
    await pollNow(page);
  }
}

async function countRows(table, company) {
  return (await sql(`select from ${table} where company_id = $1`, [company.id])).length;
}

test.afterEach(withdrawGoldenNumbers);

test.describe('after a lost request and a lost response @phone', () => {
  test('a label is saved once', async ({ page }) => {
    const { company } = await openLine(page);
    await button(page, 'Edit label').click();
    await page.getByRole('textbox', { name: 'Label' }).fill('Gate');

    await submitWithNetworkFaults(page, 'saveNotes', button(page, 'Save'));
    await button(page, 'Save').click();

    await expect(page.getByRole('heading', { name: 'Gate' })).toBeVisible();
    expect(await countRows('batches', company)).toBe(1);
  });

  test('a bulk change creates one operation for each line', async ({ page }) => {
    const { company } = await managedCompany({ lines: 3 });
    await openAs(page, company.email, '/numbers?select=all');
    await button(page.getByRole('toolbar'), 'Tariff').click();
    await chooseTariff(page, 'Business Pro');

    await submitWithNetworkFaults(page, 'requestChange', button(sheet(page), 'Confirm'));
    await finish(page);

    await expect(shown(page, '0 of 3 done')).toBeVisible();
    expect(await settlePending(company)).toHaveLength(3);
  });

  test('a golden number is ordered once', async ({ page }) => {
    const { company } = await managedCompany();
    const [msisdn] = await createGoldenNumbers();
    await openAs(page, company.email, `/numbers/${company.lines[0].id}/golden`);
    await page.getByLabel('Digit pattern').fill(`*${msisdn.slice(-7)}`);

    const goldenNumber = page.getByRole('button', { name: formatPhone(msisdn) });
    await submitWithNetworkFaults(page, 'reserveGolden', goldenNumber);
    await submitWithNetworkFaults(page, 'confirmGolden', button(page, 'Confirm'));

    await expect(shown(page, 'Waiting for the operator')).toBeVisible();
    expect(await settlePending(company)).toHaveLength(1);
  });

  test('a golden number is released', async ({ page }) => {
    const { company, api } = await managedCompany();
    const [msisdn] = await createGoldenNumbers();
    await api.write('reserveGolden', { lineId: company.lines[0].id, msisdn });
    await openAs(page, company.email, `/numbers/${company.lines[0].id}/golden`);

    await submitWithNetworkFaults(page, 'releaseGolden', button(page, 'Cancel reservation'));

    await page.getByLabel('Digit pattern').fill(`*${msisdn.slice(-7)}`);
    await expect(page.getByRole('button', { name: formatPhone(msisdn) })).toBeVisible();
  });

  test('an eSIM is ordered once', async ({ page }) => {
    const { company } = await managedCompany();
    await openAs(page, company.email, `/numbers/${company.lines[0].id}/esim`);
    await page.getByRole('textbox', { name: 'EID' }).fill(EID);
    await button(page, 'Continue').click();

    await submitWithNetworkFaults(page, 'createEsim', button(page, 'Confirm and issue code'));

    await expect(shown(page, 'The operator is preparing the code')).toBeVisible();
    expect(await countRows('esim_activations', company)).toBe(1);
  });

  test('a low-balance threshold is saved once', async ({ page }) => {
    const { company } = await managedCompany({ accounts: [{ openingBalance: 100_000 }] });
    await openAs(page, company.email, `/accounts/${company.accounts[0].id}`);
    await button(page, 'Top-up and account details').click();
    await page.getByRole('button', { name: 'Low-balance warning' }).click();
    await page.getByLabel('Warn below, UAH').fill('250');

    await submitWithNetworkFaults(page, 'setBalanceThreshold', button(sheet(page), 'Save'));
    await finish(page, 'Save');

    await expect(shown(page, 'Below 250.00 UAH')).toBeVisible();
    expect(await countRows('events', company)).toBe(1);
  });

  test('a report is queued once', async ({ page }) => {
    const { company } = await managedCompany();
    await openAs(page, company.email, '/reports/new?type=payments');
    await button(page, 'Continue').click();

    await submitWithNetworkFaults(page, 'submitReport', button(page, 'Submit'));
    await button(page, 'Submit').click();

    await expect(shown(page, 'Ready')).toBeVisible();
    expect(await countRows('reports', company)).toBe(1);
  });

  test('a report is run again once', async ({ page }) => {
    const { company } = await managedCompany();
    await openAs(page, company.email, '/reports/new?type=payments');
    await button(page, 'Continue').click();
    await button(page, 'Submit').click();
    await page.getByRole('button', { name: /^Payments/ }).click();

    await submitWithNetworkFaults(page, 'manageReport', button(page, 'Run again'));
    await button(page, 'Run again').click();

    await expect(button(page, 'Run again')).toBeHidden();
    expect(await countRows('reports', company)).toBe(2);
  });

  test('a saved report is renamed', async ({ page }) => {
    const { company } = await managedCompany();
    await openAs(page, company.email, '/reports/new?type=payments');
    await button(page, 'Continue').click();
    await page.getByRole('switch', { name: 'Save this set-up' }).click();
    await page.getByLabel('Name').fill('Top-ups');
    await button(page, 'Submit').click();
    await getLink(page, 'Saved reports').click();
    await button(page, 'Edit: Top-ups').click();
    await page.getByLabel('Name').fill('For the board');

    await submitWithNetworkFaults(page, 'editSavedReport', button(sheet(page), 'Save'));
    await finish(page, 'Save');

    await expect(button(page, 'Edit: For the board')).toBeVisible();
  });

  test('a request is filed once', async ({ page }) => {
    const { company, api } = await managedCompany();
    await openAs(page, company.email, '/requests/new?type=other');
    await page.getByLabel('Subject').fill('Copy of the contract');
    await page.getByLabel('Description').fill('Ours is lost.');
    const submitButton = page.getByRole('button', { name: /^(Send request|Retry)$/ });

    await submitWithNetworkFaults(page, 'fileRequest', submitButton);
    await submitButton.click();

    await expect(page.getByRole('listitem')).toHaveText([/Ours is lost/]);
    expect((await api.rpc('list_requests')).rows).toHaveLength(1);
  });

  test('a reply to a request is posted once', async ({ page }) => {
    const { company, api } = await managedCompany();
    await openAs(page, company.email, `/requests/${await fileRequest(api)}`);
    const messageField = page.getByRole('textbox', { name: 'Message' });
    await messageField.fill('Any news?');
    const submitButton = page.getByRole('button', { name: /^(Send reply|Retry)$/ });

    await submitWithNetworkFaults(page, 'replyToRequest', submitButton);
    await submitButton.click();

    await expect(messageField).toHaveValue('');
    await expect(page.getByRole('listitem').filter({ hasText: 'Any news?' })).toHaveCount(1);
  });

  test('a request status is set once', async ({ page }) => {
    const { api, managerEmail } = await managedCompany();
    await fileRequest(api);
    await openAs(page, managerEmail, '/staff/queue');
    await page.getByRole('button', { name: 'Copy of the contract' }).click();
    await page.getByRole('radio', { name: 'Needs info' }).click();
    await page.getByLabel('Comment').fill('Which year?');
    const submitButton = page.getByRole('button', { name: /^(Save|Retry)$/ });

    await submitWithNetworkFaults(page, 'setRequestStatus', submitButton);
    await submitButton.click();

    await expect(page.getByLabel('Comment')).toHaveValue('');
    await expect(page.getByRole('listitem').filter({ hasText: 'Which year?' })).toHaveCount(1);
  });

  test('a document is issued once', async ({ page }) => {
    const { company, managerEmail } = await managedCompany();
    await openAs(page, managerEmail, '/staff/queue?tab=documents');
    await button(page, 'Company').click();
    await page.getByRole('radio', { name: company.name }).click();
    await page.getByLabel('Title').fill('Annex 4');
    await attach(page, { 'annex.pdf': blankPdf() });
    const submitButton = page.getByRole('button', { name: /^(Issue for signature|Retry)$/ });

    await submitWithNetworkFaults(page, 'issueDocument', submitButton);
    await submitButton.click();

    await expect(page.getByLabel('Title')).toHaveValue('');
    expect(await countRows('documents', company)).toBe(1);
  });

  test('a document is signed with one mailed code', async ({ page }) => {
    const { company, manager } = await managedCompany();
    await openAs(page, company.email, `/documents/${await issueDocument(manager, company.id)}`);
    await button(page, 'Sign').click();

    await submitWithNetworkFaults(page, 'requestSignCode', button(page, 'Send code'));
    const codes = await signCodesOf(company.email);
    await page.getByLabel('Code from the e-mail').fill(codes[0]);
    await submitWithNetworkFaults(page, 'confirmSign', button(page, 'Confirm and sign'));

    await expect(shown(page, 'Signed by Oksana Hnatiuk')).toBeVisible();
    expect(codes).toHaveLength(1);
  });

  test('a batch is settled once', async ({ page }) => {
    const { company, api, managerEmail } = await managedCompany({ lines: 2 });
    await api.change(company.lines, { type: 'suspend' });
    await openAs(page, managerEmail, '/staff/queue?tab=changes');
    await button(page, 'Complete all').click();

    await submitWithNetworkFaults(page, 'settleBatch', button(sheet(page), 'Complete'));
    await finish(page, 'Complete');

    await expect(shown(page, '2 changes completed')).toBeVisible();
    expect(await countRows('notifications', company)).toBe(1);
  });
});
