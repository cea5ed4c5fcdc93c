import { readXlsx } from 'hucre/xlsx';

import { sql } from '@/dev/backend/database';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { builtReport, downloadReport, endedReport } from '@/dev/fixtures/reports';
import { FONT_METRICS } from '@/supabase/functions/_shared/reports/pdf/template.generated';

import { expectedReport } from '../support/report-books';
import { unspaced } from '../support/report-files';
import { columnOf, companyWithBooks, expectReport, requestFor } from '../support/reporting';

const ICCID = '89380990000000000010';
const LETTERS = 'Ґанок, підʼїзд №2 ₴';

const posted = (on, postedAt, category, [net, vat, levy]) =>
  charge(on, net + vat + levy, { postedAt, category, net, vat, levy });

let march;
beforeAll(async () => {
  march = await companyWithBooks(
    {
      accounts: [{ openingBalance: 10_000 }],
      lines: [{ label: '=2+3', iccid: ICCID }, { label: LETTERS }],
    },
    ({ accounts: [account], lines: [a, b] }) => [
      topUp(account, 30_000, { postedAt: '2026-03-05T18:00:00+02:00' }),
      posted(a, '2026-02-28T22:00:00Z', 'subscription', [20_000, 4000, 1500]),
      posted(b, '2026-03-01T08:00:00Z', 'subscription', [10_000, 2000, 750]),
      posted(b, '2026-03-16T08:00:00Z', 'subscription', [5162, 1032, 387]),
      posted(a, '2026-03-31T20:59:59Z', 'roaming', [5000, 1000, 375]),
      posted(account, '2026-03-20T08:00:00Z', 'correction', [-2000, -400, -150]),
      posted(a, '2026-03-31T21:00:00Z', 'subscription', [20_000, 4000, 1500]),
      posted(a, '2026-03-31T21:30:00Z', 'calls', [400, 80, 30]),
    ],
  );
});

test('March 2026 is billed at 486.56, and closes at −86.56', async () => {
  const bill = await march.file('itemisedBill');
  const column = (name) => columnOf(bill, 'All charges', name);
  expect(column('Net')).toEqual([200, 50, 100, 51.62, -20]);
  expect(column('VAT')).toEqual([40, 10, 20, 10.32, -4]);
  expect(column('Levy')).toEqual([15, 3.75, 7.5, 3.87, -1.5]);
  expect(column('Total')).toEqual([255, 63.75, 127.5, 65.81, -25.5]);
  expect(bill.facts).toMatchObject({ Net: 381.62, VAT: 76.32, Levy: 28.62, 'Total, UAH': 486.56 });
  expect((await march.file('itemisedBill', { format: 'pdf' })).text).toContain(
    'Net 381.62 VAT 76.32 Levy 28.62 Total, UAH 486.56',
  );
  expect((await march.file('balances', { format: 'pdf' })).text).toContain(
    'Opening 100.00 Top-ups 300.00 Charges 486.56 Closing, UAH −86.56 Debts 86.56 Advances 0.00',
  );
});

test('a negative amount is a number that adds up', async () => {
  const balances = await march.file('balances');
  const [opening] = columnOf(balances, 'By account', 'Opening');
  const [closing] = columnOf(balances, 'By account', 'Closing');
  expect([closing, opening]).toEqual([-86.56, 100]);
  expect(closing + opening).toBeCloseTo(13.44, 10);
});

test('charges from Kyiv’s midnight on are April’s, and shown by its clock', async () => {
  const period = { from: '2026-04-01', to: '2026-04-30' };
  expect(columnOf(await march.file('itemisedBill', { period }), 'All charges', 'Date')).toEqual([
    new Date('2026-04-01T00:00Z'),
    new Date('2026-04-01T00:30Z'),
  ]);
  const { text } = await march.file('itemisedBill', { period, format: 'pdf' });
  expect(text).toContain('01.04.2026 00:30');
});

test('a one-day period holds that evening’s payment', async () => {
  const file = await march.file('payments', { period: { from: '2026-03-05', to: '2026-03-05' } });
  expect(columnOf(file, 'All payments', 'Date')).toEqual([new Date('2026-03-05T18:00Z')]);
});

test('identifiers and text that looks like a formula stay as typed', async () => {
  const register = await march.file('register');
  const first = (name) => columnOf(register, 'Numbers', name)[0];
  expect(['Number', 'Label', 'ICCID'].map(first)).toEqual([march.lines[0].msisdn, '=2+3', ICCID]);
  expect(register.tables[0].sheet.getCell('B2').numFmt).toBe('@');
  expect(register.facts['Tax code']).toBe('00032945');
});

test('a PDF keeps Ukrainian letters and signs', async () => {
  expect((await march.file('itemisedBill', { format: 'pdf' })).text).toContain(LETTERS);
});

test('any text survives a workbook, and none breaks a PDF', async () => {
  const texts = [
    '</t></is>&amp; \'"',
    'bell\u0007 _x0041_',
    'two\nlines',
    '😀 中文 ș',
    ') Tj \\ (',
  ];
  const { api, file } = await companyWithBooks({}, ({ accounts }) =>
    texts.map((purpose) => topUp(accounts[0], 100, { purpose, postedAt: '2026-03-05T10:00:00Z' })),
  );
  // Read with hucre, since exceljs leaves a cell's escaped characters as they are written.
  const [bytes] = await downloadReport(api, await builtReport(api, requestFor('payments')));
  const [header, ...rows] = (await readXlsx(bytes)).sheets.at(-1).rows;
  expect(rows.map((row) => row[header.indexOf('Purpose')])).toEqual(texts);

  const { text } = await file('payments', { format: 'pdf' });
  for (const drawn of [texts[0], 'bell _x0041_', 'two lines', '? ?? s', texts[4]]) {
    expect(text).toContain(drawn);
  }
});

test('a row that is taller than a page goes on over the next', async () => {
  const { id, lines, file } = await companyWithBooks();
  await sql(
    `insert into events (company_id, line_id, at, kind, result, before, after, error)
     values ($1, $2, '2026-03-05', 'feed', 'failed', '{}', '{}', repeat('Щ', 500))`,
    [id, lines[0].id],
  );
  const { tables } = await file('changeLog', { format: 'pdf' });
  expect(tables.flatMap(({ body }) => body.match(/Щ/g) ?? [])).toHaveLength(500);
});

test('nothing stops at 1,000 rows', async () => {
  const postedAt = '2026-03-05T10:00:00Z';
  const books = await companyWithBooks(
    { lines: Array(1001).fill({ lastUsedAt: '2026-01-01T10:00:00Z' }) },
    ({ accounts, lines }) =>
      lines.flatMap((line) => [
        topUp(accounts[0], 100, { postedAt }),
        charge(line, 255, { postedAt }),
      ]),
  );
  const payments = await books.file('payments');
  expect(columnOf(payments, 'All payments', 'Amount')).toEqual(Array(1001).fill(1));
  expect(payments.facts['Amount, UAH']).toBe(1001);

  for (const type of ['register', 'itemisedBill', 'costAllocation', 'unusedNumbers']) {
    expectReport('xlsx', [await books.file(type)], expectedReport(books, requestFor(type)));
  }
  for (const type of ['payments', 'register', 'itemisedBill']) {
    expect((await books.api.invoke('previewReport', requestFor(type))).rowCount).toBe(1001);
  }
});

test.each([
  ['2025-01-01', '2025-12-31', 12],
  ['2024-02-29', '2025-02-28', 13],
])('%s to %s is taken', async (from, to, months) => {
  const file = await march.file('balances', { period: { from, to } });
  expect(columnOf(file, 'By account and month', 'Month')).toHaveLength(months);
});

test.each([
  ['2025-01-01', '2026-01-01', 'period_too_long'],
  ['2024-02-29', '2025-03-01', 'period_too_long'],
  ['2026-03-02', '2026-03-01', 'period_reversed'],
  ['2026-02-01', '2026-02-30', 'invalid_date'],
])('%s to %s is refused by the server: %s', async (from, to, message) => {
  for (const name of ['previewReport', 'submitReport']) {
    const sent = march.api.write(name, requestFor('balances', { period: { from, to } }));
    await expect(sent).rejects.toMatchObject({ status: 422, details: { issues: [{ message }] } });
  }
});

test('a report whose totals are a kopeck off the ledger fails, and gives no file', async () => {
  const postedAt = '2026-03-05T10:00:00Z';
  const { id, api } = await companyWithBooks({}, ({ accounts, lines }) => [
    topUp(accounts[0], 100, { postedAt }),
    charge(lines[0], 255, { postedAt }),
  ]);
  await sql(
    `update account_months set amount = amount + case type when 'topup' then 1 else -1 end
     where company_id = $1`,
    [id],
  );
  for (const type of ['balances', 'register', 'itemisedBill', 'payments', 'costAllocation']) {
    const { reportId } = await api.write('submitReport', requestFor(type));
    expect(await endedReport(api, reportId)).toMatchObject({
      type,
      state: 'failed',
      error: 'report_mismatch',
      files: [],
    });
  }
});

test('every character of the embedded font reads back from a PDF', async () => {
  const characters = unspaced(FONT_METRICS.text.characters);
  const labels = characters.match(/.{1,20}/g);
  const company = await companyWithBooks({ lines: labels.map((label) => ({ label })) });

  const { text } = await company.file('register', { format: 'pdf' });

  // PDF.js replaces compatibility characters, such as the micro sign.
  const printedText = unspaced(text).normalize('NFKC');
  for (const label of labels) expect(printedText).toContain(label.normalize('NFKC'));
});
