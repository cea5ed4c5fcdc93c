import { buffer } from 'node:stream/consumers';

import { refuseMailTo } from '@/dev/backend/mailbox';
import { blankPdf, issueDocument, signCodesOf, withdrawSignCode } from '@/dev/fixtures/files';

import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { attach } from '../support/choose-files';
import { pollNow } from '../support/faults';
import { managedCompany, sha256, wrongCode } from '../support/managed-company';

async function mailedCode(page, email) {
  await button(page, 'Send code').click();
  await expect(shown(page, '3 attempts left')).toBeVisible();
  return (await signCodesOf(email)).at(-1);
}

async function enter(page, code) {
  await page.getByLabel('Code from the e-mail').fill(code);
  await button(page, 'Confirm and sign').click();
}

test('acceptance 11: three wrong codes lock signing for 10 minutes', async ({
  page,
  otherBrowser,
}) => {
  const { company, managerEmail } = await managedCompany();
  const desk = await otherBrowser(page.viewportSize());
  await openAs(desk, managerEmail, '/staff/queue?tab=documents');
  await button(desk, 'Issue for signature').click();
  await expect(shown(desk, 'Attach the PDF')).toBeVisible();
  await button(desk, 'Company').click();
  await desk.getByRole('radio', { name: company.name }).click();
  await desk.getByLabel('Title').fill('Annex 4 to the contract');
  await attach(desk, { 'annex.pdf': blankPdf() });
  await button(desk, 'Issue for signature').click();
  await expect(desk.getByRole('button', { name: /^Annex 4.*Pending/ })).toBeVisible();
  await expectFinished(desk, 'queue-documents');

  await openAs(page, company.email, '/documents');
  await page.getByRole('link', { name: /^Annex 4/ }).click();
  await button(page, 'Sign').click();
  const code = await mailedCode(page, company.email);
  for (const left of ['2 attempts left', '1 attempt left']) {
    await enter(page, wrongCode(code));
    await expect(shown(page, left)).toBeVisible();
    await expect(shown(page, 'That code is not right')).toBeVisible();
  }
  await expectFinished(page, 'sign-sheet');
  await enter(page, wrongCode(code));
  await expect(shown(page, 'Signing is locked for 10 minutes')).toBeVisible();

  await page.reload();
  await expect(page.getByRole('timer')).toHaveText(/Try again in\s*09:\d\d/);
  await expect(button(page, 'Sign')).toBeDisabled();

  await desk.getByRole('button', { name: /^Annex 4/ }).click();
  await button(desk, 'Withdraw').click();
  await expect(shown(desk, 'will no longer be able to open or sign it')).toBeVisible();
  await button(desk, 'Withdraw').click();
  await expect(desk.getByRole('button', { name: /^Annex 4.*Withdrawn/ })).toBeVisible();
  await pollNow(page);
  await expect(shown(page, 'Your manager has taken this document back')).toBeVisible();
});

test('a document is read, signed with the mailed code and downloaded unchanged @desktop @full-browser', async ({
  page,
}) => {
  const { company, manager } = await managedCompany();
  const bytes = blankPdf();
  const id = await issueDocument(manager, company.id, { name: 'Додаток №4.pdf', bytes });
  await openAs(page, company.email, `/documents/${id}`);
  const framed = await page
    .getByTitle('Додаток №4.pdf')
    .evaluate(async ({ src }) => (await fetch(src)).text());
  expect(framed).toBe(bytes.toString());

  const acceptMail = await refuseMailTo(company.email);
  await button(page, 'Sign').click();
  await button(page, 'Send code').click();
  await expect(shown(page, 'The e-mail with the code could not be sent')).toBeVisible();
  await acceptMail();
  await enter(page, await mailedCode(page, company.email));

  await expect(shown(page, 'Signed by Oksana Hnatiuk')).toBeVisible();
  await expect(shown(page, /at \d\d:\d\d Kyiv time/)).toBeVisible();
  await expect(shown(page, sha256(bytes))).toBeVisible();
  await expectFinished(page, 'document-signed');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Download').click(),
  ]);
  expect(download.suggestedFilename()).toBe('Додаток №4.pdf');
  expect(await buffer(await download.createReadStream())).toEqual(bytes);

  await button(page, 'Back').click();
  await expect(page.getByRole('link', { name: /^Annex 4.*Signed/ })).toBeVisible();
  await expectFinished(page, 'documents');
});

test('a code that is withdrawn after it was requested is reported as not sent @phone', async ({
  page,
}) => {
  const { company, manager } = await managedCompany();
  const documentId = await issueDocument(manager, company.id);
  await openAs(page, company.email, `/documents/${documentId}`);
  await button(page, 'Sign').click();
  await button(page, 'Send code').click();
  await expect(page.getByLabel('Code from the e-mail')).toBeVisible();

  await withdrawSignCode(documentId);
  await pollNow(page);

  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('could not be sent');
});
