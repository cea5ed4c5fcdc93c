import { readFile } from 'node:fs/promises';

import { sql } from '@/dev/backend/database';
import { mailTo } from '@/dev/backend/mailbox';
import { tickUntil } from '@/dev/backend/tick';
import { downloadReport, queueReport, reportOf } from '@/dev/fixtures/reports';
import { formatAccountNumber } from '@domain/account';
import { kyivDay } from '@domain/kyiv-time';
import { presetPeriod } from '@domain/period';
import { formatPhone } from '@domain/phone';

import { billedCompany, forMarch } from '../support/billed-company';
import { button, expect, expectFinished, getLink, openAs, shown, test } from '../support/browser';
import { managedCompany } from '../support/managed-company';

const radio = (page, name) => page.getByRole('radio', { name });
const dateField = (page, name) => page.getByRole('textbox', { name, exact: true });
const cards = (page) =>
  page.getByRole('list', { name: 'Reports', exact: true }).getByRole('listitem');
const preview = (page) => page.getByRole('region', { name: 'Preview' });
const dialog = (page) => page.getByRole('dialog');
const latest = async (api) => (await api.rpc('list_reports')).rows[0];

/** A wide screen shows the whole form at once. */
async function nextStep(page) {
  if (test.info().project.name === 'phone') await button(page, 'Continue').click();
}

async function typePeriod(page, from, to) {
  await dateField(page, 'From').fill(from);
  await dateField(page, 'To').fill(to);
}

async function downloaded(page, control) {
  const [download] = await Promise.all([page.waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), buffer: await readFile(await download.path()) };
}

test('acceptance 6: a 13-month period shows an error, and Submit is disabled', async ({ page }) => {
  const { company, api } = await billedCompany();
  await openAs(page, company.email);
  await getLink(page, 'Reports').click();
  await expect(shown(page, 'No reports yet')).toBeVisible();
  await getLink(page, 'New report').click();
  await radio(page, 'Itemised bill').click();
  await nextStep(page);
  await radio(page, 'XLSX').click();
  await nextStep(page);

  await typePeriod(page, '01.03.2025', '31.03.2026');
  await expect(page.getByRole('alert')).toHaveText('The period can be at most 12 months');
  await expect(button(page, 'Submit')).toBeDisabled();
  await expectFinished(page, 'report-too-long');
  await dateField(page, 'From').fill('01.04.2026');
  await expect(page.getByRole('alert')).toHaveText('The period starts after it ends');
  await expect(button(page, 'Submit')).toBeDisabled();

  await button(page, 'Calendar: From').click();
  await button(page, 'Previous month').click();
  await button(page, '1 March 2026').click();
  await expect(preview(page)).toContainText('Total, UAH382.50');
  await expect(preview(page).getByRole('row')).toHaveText([
    /^Number.*Total$/,
    /Reception200\.0040\.0015\.00255\.00$/,
    /Курʼєр100\.0020\.007\.50127\.50$/,
  ]);
  await expect(preview(page)).toContainText('2 rows');
  await expectFinished(page, 'report-preview');

  await button(page, 'Accounts: All accounts').click();
  await page.getByRole('checkbox', { name: 'Fleet' }).click();
  await button(page, 'Done').click();
  await expect(preview(page)).toContainText('Total, UAH127.50');
  await button(page, 'Submit').click();
  await expect(cards(page)).toHaveText([/Itemised billReady/]);

  const file = await downloaded(page, button(page, 'Download'));
  const account = formatAccountNumber(company.accounts[1].accountNumber);
  expect(file.name).toBe(`Itemised bill, March 2026, ${account}.xlsx`);
  expect([file.buffer]).toEqual(await downloadReport(api, await latest(api)));
});

test('acceptance 7: the back office builds a queued report, the list shows ready and the file opens @full-browser', async ({
  page,
  otherBrowser,
}) => {
  const { company, managerEmail, api } = await billedCompany();
  const id = await queueReport(company, forMarch('payments'));
  await openAs(page, company.email, '/reports');
  await expect(cards(page)).toHaveText([/PaymentsQueued/]);

  const desk = await otherBrowser(page.viewportSize());
  await openAs(desk, managerEmail, '/staff/queue');
  await desk.getByRole('tab', { name: 'Reports' }).click();
  await expect(cards(desk)).toHaveText([/Queued.*Test Freight LLC/]);
  await expectFinished(desk, 'queue-reports');
  await button(desk, 'Build now').click();
  await expect(cards(desk)).toHaveText([/Ready/]);

  await expect(cards(page)).toHaveText([/PaymentsReadyMarch 2026.*PDF.*\d+\sKB/]);
  await expectFinished(page, 'reports');
  const [tab] = await Promise.all([page.waitForEvent('popup'), button(page, 'Open').click()]);
  await tab.waitForURL(/token=/, { waitUntil: 'commit' });
  const opened = await page.request.get(tab.url());
  expect(opened.headers()['content-type']).toBe('application/pdf');
  expect([await opened.body()]).toEqual(await downloadReport(api, await reportOf(api, id)));
});

test('a report is cancelled, retried, run again and deleted, in a list that filters and pages @desktop', async ({
  page,
  otherBrowser,
}) => {
  const { company, managerEmail } = await billedCompany();
  const fail = (id) => sql(`select private.fail_report($1, 'report_not_stored')`, [id]);
  await fail(await queueReport(company, forMarch('balances')));
  for (let count = 0; count < 19; count++)
    await fail(await queueReport(company, forMarch('payments')));
  const id = await queueReport(company, forMarch('register', 'xlsx'));

  await openAs(page, company.email, '/reports');
  await expect(cards(page)).toHaveCount(20);
  await button(page, 'Show more').click();
  await expect(cards(page).nth(20)).toHaveText(/balancesFailed.*The file could not be stored\./);

  const detail = page.getByRole('region', { name: 'Report', exact: true });
  await page.getByRole('button', { name: /^Company register/ }).click();
  await button(detail, 'Cancel report').click();
  await expect(cards(page).first()).toContainText('Cancelled');
  await expectFinished(page, 'report-cancelled');

  const desk = await otherBrowser();
  await openAs(desk, managerEmail, '/staff/queue?tab=reports');
  await button(cards(desk).nth(1), 'Retry').click();
  await expect(cards(desk).first()).toHaveText(/PaymentsReady/);
  await expect(cards(desk).nth(1)).toHaveText(/Cancelled.*stopped it\.$/);

  await button(detail, 'Retry').click();
  await button(page, 'State').click();
  await page.getByRole('checkbox', { name: 'Ready' }).click();
  await button(page, 'Done').click();
  await expect(cards(page)).toHaveText([/Company register/, /Payments/]);
  await button(detail, 'Run again').click();
  await expect(detail).toBeHidden();
  await button(page, 'Type').click();
  await page.getByRole('checkbox', { name: 'Company register' }).click();
  await button(page, 'Done').click();
  await expect(cards(page)).toHaveText([/Ready/, /Ready/]);

  await page
    .getByRole('button', { name: /^Company register/ })
    .last()
    .click();
  await button(detail, 'Delete').click();
  await button(dialog(page), 'Delete').click();
  await expect(detail).toBeHidden();
  await expect(cards(page)).toHaveCount(1);
  await page.goto(`/reports/${id}`);
  await expect(shown(page, 'Report not found')).toBeVisible();
});

test('the app restarts a stalled build, whose parts are shared and stay listed offline @phone', async ({
  page,
  context,
}) => {
  const { company, api } = await managedCompany({ lines: 12 });
  const id = await queueReport(company, forMarch('register'), 0.001);
  // Only the app is told that it has stalled, so that no tick can be what restarts it.
  await page.route('**/rpc/list_reports', async (route) => {
    const list = await (await route.fetch()).json();
    if (list.rows[0].state === 'queued') list.rows[0].stallsAt = list.rows[0].createdAt;
    await route.fulfill({ json: list });
  });
  // Chromium on Linux has no share sheet.
  await page.addInitScript(() => {
    navigator.canShare = () => true;
    navigator.share = async ({ files: [{ name, type, size }] }) => {
      globalThis.shared = { name, type, size };
    };
  });
  await openAs(page, company.email, '/reports');
  await expect(cards(page)).toHaveText([/Ready/]);
  await page.unrouteAll({ behavior: 'wait' });

  await context.setOffline(true);
  await button(page, 'Show 2 parts').click();
  const share = button(page.getByRole('group', { name: 'Part 2 of 2' }), 'Share');
  await expect(share).toBeDisabled();
  await context.setOffline(false);
  await share.click();
  const { files } = await reportOf(api, id);
  await expect
    .poll(() => page.evaluate(() => globalThis.shared))
    .toEqual({
      name: 'Company register, March 2026, Part 2.pdf',
      type: 'application/pdf',
      size: files[1].size,
    });
  await expectFinished(page, 'report-parts');
});

test('a set-up is saved, run in one tap, mailed each month, renamed and deleted @phone', async ({
  page,
}) => {
  const { company, api } = await billedCompany();
  await openAs(page, company.email, '/reports/new?type=costAllocation');
  await radio(page, 'As assigned now').click();
  await radio(page, 'Українська').click();
  await nextStep(page);
  await radio(page, 'Last quarter').click();
  await page.getByRole('switch', { name: 'Save this set-up' }).click();
  await button(page, 'Submit').click();
  await expect(shown(page, 'Give it a name')).toBeVisible();
  await page.getByLabel('Name').fill('Departments');
  await page.getByRole('switch', { name: 'Repeat every month' }).click();
  await button(page, 'Submit').click();
  await expect(cards(page)).toHaveCount(1);

  // As if it had been saved long ago, and last month's run were now due.
  const today = kyivDay(Date.now());
  const longAgo = { period: { from: '2020-01-01', to: '2020-03-31' } };
  const age =
    'update saved_reports set request = request || $2, next_month = $3 where company_id = $1';
  await sql(age, [company.id, longAgo, presetPeriod('lastMonth', today).from]);
  const [path] = await tickUntil('the mail', async () => {
    return (await mailTo(company.email))
      .map(({ text }) => text)
      .join()
      .match(/\/reports\/[\w-]+/);
  });
  await page.goto(path);
  await expect(page.getByRole('main')).toContainText(/Ready.*Monthly run ofDepartments/);

  await button(page, 'Back').click();
  await getLink(page, 'Saved reports').click();
  await expect(shown(page, 'Monthly, next for')).toBeVisible();
  await expectFinished(page, 'saved-reports');
  await button(page, 'Run: Departments').click();
  await expect(cards(page)).toHaveCount(3);
  expect(await latest(api)).toMatchObject({
    type: 'costAllocation',
    period: presetPeriod('lastQuarter', today),
    language: 'uk',
    options: { costCentres: 'assigned' },
  });

  await getLink(page, 'Saved reports').click();
  await button(page, 'Edit: Departments').click();
  await page.getByLabel('Name').fill('For the board');
  await page.getByRole('switch', { name: 'Repeat every month' }).click();
  await button(page, 'Save').click();
  await expect(shown(page, 'Does not repeat')).toBeVisible();
  await button(page, 'Edit: For the board').click();
  await button(page, 'Delete').click();
  await expect(dialog(page)).toContainText('It will not run again');
  await button(page, 'Delete').click();
  await expect(shown(page, 'No saved reports')).toBeVisible();
});

test('a number, an account and Activity each start their own report @desktop', async ({ page }) => {
  const { company, api } = await billedCompany();
  const courier = company.lines[1];
  await openAs(page, company.email, `/accounts/${company.accounts[0].id}`);
  await getLink(page, 'Report on this account').click();
  await typePeriod(page, '01.03.2026', '31.03.2026');
  await expect(preview(page).getByRole('row').last()).toHaveText(/March 2026.*300\.00255\.00/);

  await getLink(page, 'Numbers').click();
  await shown(page, 'Курʼєр').click();
  await getLink(page, 'Itemised bill').click();
  await expect(radio(page, 'Payments')).toBeDisabled();
  await expect(radio(page, 'This month')).toBeChecked();
  await typePeriod(page, '01.03.2026', '31.03.2026');
  await page.getByRole('switch', { name: 'List every charge' }).click();
  await expect(preview(page)).toContainText(/Total, UAH127\.50.*All charges/);
  await button(page, 'Submit').click();
  await expect(cards(page).first()).toContainText(formatPhone(courier.msisdn));

  await page.goto(`/activity?from=2026-03-01&to=2026-03-31&line=${courier.id}`);
  await getLink(page, 'Change log').click();
  await button(page, 'Submit').click();
  await expect(cards(page).first()).toHaveText(/Change logReadyMarch 2026/);
  expect((await latest(api)).coverage.msisdn).toBe(courier.msisdn);
});

for (const { locale, size, words } of [
  {
    locale: 'en-GB',
    size: '@desktop',
    words: ['Export', 'Build the file', 'Download', 'Import', 'Choose a file', 'Unchanged: 3'],
  },
  {
    locale: 'uk-UA',
    size: '@phone',
    words: ['Експорт', 'Сформувати файл', 'Завантажити', 'Імпорт', 'Вибрати файл', 'Без змін: 3'],
  },
]) {
  const [exporting, build, download, importing, choose, unchanged] = words;
  test.describe(locale, () => {
    test.use({ locale });

    test(`Export holds the numbers in view, and importing it changes nothing ${size}`, async ({
      page,
    }) => {
      const { company, api } = await managedCompany({
        lines: [{}, {}, {}, { status: 'suspended' }],
      });
      const rows = [
        { label: '=2+3', costCentre: '007', monthlyLimit: 123_400 },
        { label: 'Ґанок, "підʼїзд"  №2 <&>', costCentre: '1,5', monthlyLimit: 25_055 },
      ].map((notes, index) => ({ lineId: company.lines[index].id, notes }));
      await api.write('saveNotes', { kind: 'notes', rows });
      await openAs(page, company.email, '/numbers?status=active');
      await button(page, exporting).click();
      await button(page, build).click();
      const file = await downloaded(page, button(page, download));
      await expectFinished(page, 'export');
      await page.keyboard.press('Escape');

      await getLink(page, importing).click();
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        button(page, choose).click(),
      ]);
      await chooser.setFiles({ ...file, mimeType: '' });
      await expect(shown(page, unchanged)).toBeVisible();
      // No changes, and no tab for errors.
      await expect(page.getByRole('radio')).toHaveText([/: 0$/]);
    });
  });
}
