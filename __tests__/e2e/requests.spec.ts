import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { blankPdf, pngOfSize } from '@/dev/fixtures/files';
import { MAX_FILE_BYTES } from '@domain/attachment';
import { formatPhone } from '@domain/phone';

import { button, expect, expectFinished, getLink, openAs, shown, test } from '../support/browser';
import { attach } from '../support/choose-files';
import { pollNow } from '../support/faults';
import { managedCompany } from '../support/managed-company';

const entry = (page, text) => page.getByRole('listitem').filter({ hasText: text });

test('acceptance 10: the manager sets needsInfo with a comment, and the app shows both @full-browser', async ({
  page,
  otherBrowser,
}) => {
  const { company, managerEmail } = await managedCompany({ lines: [{}, { label: 'Курʼєр' }] });
  const consent = pngOfSize(2048);
  await openAs(page, company.email, '/requests');
  await expect(shown(page, 'No requests yet')).toBeVisible();

  await getLink(page, 'New request').click();
  await page.getByRole('radio', { name: 'Owner change' }).click();
  await button(page, 'Send request').click();
  await expect(shown(page, 'Choose at least one number')).toBeVisible();
  await expect(shown(page, 'Describe what you need')).toBeVisible();

  await button(page, 'Numbers').click();
  await page.getByRole('searchbox').fill("кур'єр");
  await page.getByRole('checkbox').click();
  await button(page, 'Done').click();
  await page.getByLabel('New owner').fill('Ivan Petrenko');
  await page.getByLabel('Their tax code').fill('3012345678');
  await page.getByLabel('Their phone').fill('050 123 45 67');
  await page.getByLabel('Description').fill('He keeps the number when he leaves.');
  await attach(page, { 'Заява №3.pdf': blankPdf() });
  await expectFinished(page, 'request-form');
  await button(page, 'Send request').click();
  await expect(entry(page, 'He keeps the number')).toContainText('New');
  await getLink(page, 'Home').click();

  const desk = await otherBrowser(page.viewportSize());
  await openAs(desk, managerEmail, '/staff/queue');
  await desk.getByRole('button', { name: /^Owner change/ }).click();
  await expect(shown(desk, `Курʼєр · ${formatPhone(company.lines[1].msisdn)}`)).toBeVisible();
  await expect(button(desk, 'Open Заява №3.pdf')).toBeVisible();
  await desk.getByRole('radio', { name: 'Needs info' }).click();
  await button(desk, 'Save').click();
  await expect(shown(desk, 'This status needs a comment')).toBeVisible();
  await desk.getByLabel('Comment').fill('Please attach <b>his</b> consent.');
  await button(desk, 'Save').click();
  await expect(entry(desk, 'Please attach')).toContainText('Needs info');
  await expectFinished(desk, 'queue-requests');

  await getLink(page, 'Requests, unread: 1').click();
  await getLink(page, /Needs info.*Unread/).click();
  await expect(entry(page, 'Please attach <b>his</b> consent.')).toContainText('Needs info');
  await expect(page.getByRole('link', { name: /^(Requests|More), unread/ })).toHaveCount(0);
  await expectFinished(page, 'request');

  await page.getByRole('textbox', { name: 'Message' }).fill('Here it is.');
  await attach(page, { 'consent.png': consent });
  await button(page, 'Send reply').click();
  await expect(entry(page, 'Here it is.')).toContainText('In progress');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');

  const [viewer] = await Promise.all([
    desk.waitForEvent('popup'),
    button(desk, 'Open consent.png').click(),
  ]);
  await viewer.waitForURL(/token=/);
  expect(await (await viewer.request.get(viewer.url())).body()).toEqual(consent);
});

test('bad files are named, and a failed upload keeps the form for a retry @phone', async ({
  page,
}) => {
  const { company, api } = await managedCompany();
  await openAs(page, company.email, '/requests/new?type=accountAction&kind=dispute');
  await button(page, 'Account').click();
  await page.getByRole('dialog').getByRole('radio').click();
  await page.getByLabel('Amount').fill('1 250,50 грн');
  await page.getByRole('textbox', { name: 'Date of the charge' }).fill('1.3.26');
  await page.getByLabel('Description').fill('Roaming was blocked that day.');
  await page.reload();

  await attach(page, {
    'empty.pdf': Buffer.alloc(0),
    'renamed.pdf': Buffer.from('PK, a Word file'),
    'huge.png': pngOfSize(MAX_FILE_BYTES + 1),
    ...Object.fromEntries([1, 2, 3, 4, 5, 6].map((index) => [`${index}.pdf`, blankPdf()])),
  });
  await expect(page.getByRole('alert')).toHaveText(
    `“empty.pdf” is empty. “renamed.pdf” is not a supported file. Use PDF, JPG, PNG.
     “huge.png” is larger than 10 MB. “6.pdf” was left out: no more files fit.`,
  );

  // Text outlives a reload. Files would not, so now the browser asks.
  const question = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  await (await question).dismiss();
  await button(page, 'Back').click();
  await getLink(page, 'New request').click();
  await page.getByRole('radio', { name: 'Account action' }).click();
  await page.getByRole('radio', { name: 'Dispute a charge' }).click();

  let uploads = 0;
  await page.route('**/storage/v1/object/attachments/**', (route) =>
    ++uploads === 3 ? route.abort() : route.continue(),
  );
  await button(page, 'Send request').click();
  await expect(shown(page, 'No connection to the operator')).toBeVisible();
  await expect(page.getByLabel('Description')).toHaveValue('Roaming was blocked that day.');
  await button(page, 'Retry').click();

  await expect(shown(page, '1,250.50 UAH')).toBeVisible();
  await expect(shown(page, '1 March 2026')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Open \d\.pdf/ })).toHaveCount(5);
  expect(uploads).toBe(6);
  expect((await api.rpc('list_requests')).rows).toHaveLength(1);
});

test('suspending a lost SIM leads to its filled-in replacement request', async ({ page }) => {
  const { company } = await managedCompany({ lines: [{ label: 'Driver 4' }] });
  const [line] = company.lines;
  await openAs(page, company.email, `/numbers/${line.id}`);
  await page.getByRole('button', { name: /^Suspend/ }).click();
  await page.getByRole('radio', { name: 'Lost or stolen' }).click();
  await button(page.getByRole('dialog'), 'Suspend').click();
  await expect(getLink(page, 'Request a new SIM')).toBeVisible();
  await settlePending(company);

  await getLink(page, 'Request a new SIM').click();
  await expect(button(page, `Numbers: Driver 4 · ${formatPhone(line.msisdn)}`)).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Lost or stolen' })).toBeChecked();
  await button(page, 'Send request').click();
  await expect(page.getByRole('heading', { name: 'Replace SIM' })).toBeVisible();
  await expect(shown(page, `Driver 4 · ${formatPhone(line.msisdn)}`)).toBeVisible();
});

test.describe('a draft that adds a second number @phone', () => {
  const getRequestPath = (kind, line) =>
    `/requests/new?type=accountAction&kind=${kind}&line=${line.id}`;

  async function saveDraft(page, kind) {
    const { company } = await managedCompany({ lines: [{ label: 'Gate' }, { label: 'Van' }] });
    await openAs(page, company.email, getRequestPath(kind, company.lines[0]));
    await page.getByRole('button', { name: 'Numbers: Gate' }).click();
    await page.getByRole('checkbox', { name: 'Van' }).click();
    await button(page, 'Done').click();
    await page.getByLabel('Description').fill('Both, please.');
    return company;
  }

  test('does not fill in another kind of request for the first number', async ({ page }) => {
    const company = await saveDraft(page, 'replaceSim');

    await page.goto(getRequestPath('closeLine', company.lines[0]));

    await expect(page.getByRole('button', { name: 'Numbers: Gate' })).toBeVisible();
    await expect(page.getByLabel('Description')).toHaveValue('');
  });

  test('survives a change of kind in the form and a reload', async ({ page }) => {
    await saveDraft(page, 'closeLine');

    await page.getByRole('radio', { name: 'Replace SIM', exact: true }).click();
    await expect(page).toHaveURL(/kind=replaceSim/);
    await page.reload();

    await expect(button(page, 'Numbers: 2 numbers')).toBeVisible();
  });

  test('is sent without that number once it is closed', async ({ page }) => {
    const company = await saveDraft(page, 'closeLine');

    await refeedLine(company.lines[1], { status: 'closed' });
    await pollNow(page);
    await expect(page.getByRole('button', { name: 'Numbers: Gate' })).toBeVisible();
    await button(page, 'Send request').click();

    await expect(entry(page, 'Both, please.')).toBeVisible();
  });
});

test('a company with no manager is told that a request will wait @phone', async ({ page }) => {
  await openAs(page, (await createCompany()).email, '/requests/new');

  await expect(shown(page, 'Your company has no manager at present')).toBeVisible();
  await expectFinished(page, 'request-no-manager');
});
