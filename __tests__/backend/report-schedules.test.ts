import { sql } from '@/dev/backend/database';
import { mailTo } from '@/dev/backend/mailbox';
import { operator } from '@/dev/backend/operator';
import { tick, tickUntil } from '@/dev/backend/tick';
import { charge } from '@/dev/fixtures/ledger';
import { createCoordinator } from '@/dev/fixtures/people';
import { builtReport, endedReport, queueReport } from '@/dev/fixtures/reports';
import { PORTS } from '@/dev/ports';
import { kyivDay, monthOf } from '@domain/kyiv-time';
import { presetPeriod, shiftDays, shiftMonths } from '@domain/period';
import { savedReportSchema } from '@domain/report';

import { allPages } from '../support/api';
import { expectedReport } from '../support/report-books';
import { companyWithBooks, expectReport, requestFor } from '../support/reporting';

const today = kyivDay(Date.now());
const lastMonth = presetPeriod('lastMonth', today);

/** A company with a monthly bill saved, whose two accounts are billed through `billedThrough`. */
async function subscriber(billedThrough = shiftDays(lastMonth.to, -1)) {
  const account = { billedThrough, openingBalance: 100_000 };
  const books = await companyWithBooks({ accounts: [account, account] }, ({ lines }) => [
    charge(lines[0], 25_500, { postedAt: `${lastMonth.from}T10:00:00Z` }),
  ]);
  const { api } = books;
  const keep = (name) =>
    builtReport(api, requestFor('itemisedBill', { keep: { name, monthly: true, preset: null } }));
  const saved = async () => savedReportSchema.array().parse(await api.rpc('list_saved_reports'));
  await keep('For accounts');
  const [{ id }] = await saved();
  return {
    ...books,
    savedId: id,
    keep,
    saved,
    edit: (fields) =>
      api.write('editSavedReport', {
        savedReportId: id,
        action: 'update',
        name: 'For accounts',
        ...fields,
      }),
    bill: (accounts = books.accounts) =>
      operator('feedAccounts', {
        rows: accounts.map(({ accountNumber }) => ({
          accountNumber,
          companyRef: books.ref,
          billedThrough: lastMonth.to,
        })),
      }),
    async runsAfterTick() {
      await tick();
      return (await allPages(api, 'list_reports')).filter((report) => report.scheduleName);
    },
  };
}

test('a monthly report runs once, when every account is billed, and is mailed as a link', async () => {
  const company = await subscriber();
  const readers = [company.email, await createCoordinator(company.ref)];
  await company.bill(company.accounts.slice(0, 1));
  expect(await company.runsAfterTick()).toEqual([]);

  await company.bill();
  await Promise.all([tick(), tick(), tick()]);
  const runs = await company.runsAfterTick();
  expect(runs).toMatchObject([
    { scheduleName: 'For accounts', period: lastMonth, provisional: false },
  ]);
  const report = await endedReport(company.api, runs[0].id);
  const expected = expectedReport(company, requestFor('itemisedBill', { period: lastMonth }));
  expectReport('xlsx', await company.open(report), expected);
  await tickUntil('the mails', async () => (await mailTo(...readers)).length >= 2);

  await company.edit({ monthly: false });
  await company.edit({ monthly: true });
  expect(await company.runsAfterTick()).toHaveLength(1);
  expect(await company.saved()).toMatchObject([{ nextMonth: monthOf(today) }]);
  const link = expect.stringContaining(`http://127.0.0.1:${PORTS.web}/reports/${report.id}`);
  for (const reader of readers) {
    expect(await mailTo(reader)).toMatchObject([
      { subject: 'Your report is ready', text: link, html: link },
    ]);
  }
});

test('saved after last month was billed, it waits for this one to end', async () => {
  const company = await subscriber(shiftMonths(today, 2));
  expect(await company.runsAfterTick()).toEqual([]);
  expect(await company.saved()).toMatchObject([{ nextMonth: monthOf(today) }]);
});

test('months that are billed late each get their run', async () => {
  const monthBefore = shiftMonths(lastMonth.from, -1);
  const company = await subscriber(monthBefore);
  await sql('update saved_reports set next_month = $2 where id = $1', [
    company.savedId,
    monthBefore,
  ]);
  await company.bill();
  await tick();
  await tick();
  const runs = await company.runsAfterTick();
  expect(runs.map((run) => run.period.from)).toEqual([lastMonth.from, monthBefore]);
});

test('a run that finds the company at its limit stays due', async () => {
  const company = await subscriber();
  const queue = () => queueReport(company, requestFor('balances'));
  const ids = await Promise.all(Array.from({ length: 5 }, queue));
  await company.bill();
  expect(await company.runsAfterTick()).toEqual([]);

  for (const reportId of ids)
    await company.api.write('manageReport', { reportId, action: 'delete' });
  expect(await company.runsAfterTick()).toHaveLength(1);
});

test.each([{ monthly: false }, { action: 'delete' }])('after %o nothing runs', async (fields) => {
  const company = await subscriber();
  await company.edit(fields);
  await company.bill();
  expect(await company.runsAfterTick()).toEqual([]);
});

test('a saved report has a name of its own, and is its company’s alone', async () => {
  const company = await subscriber();
  await expect(company.keep('FOR ACCOUNTS')).rejects.toMatchObject({ code: 'report_name_taken' });
  expect(await allPages(company.api, 'list_reports')).toHaveLength(1);

  const { api } = await companyWithBooks();
  expect(await api.rpc('list_saved_reports')).toEqual([]);
  await expect(
    api.write('editSavedReport', { savedReportId: company.savedId, action: 'delete' }),
  ).rejects.toMatchObject({ status: 404 });
  await company.edit({ name: ' Бухгалтерія ', monthly: true });
  expect(await company.saved()).toMatchObject([{ name: 'Бухгалтерія', nextMonth: lastMonth.from }]);
});
