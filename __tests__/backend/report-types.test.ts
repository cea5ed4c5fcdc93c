import fc from 'fast-check';

import { sql } from '@/dev/backend/database';
import { refeedLine, settlePending } from '@/dev/fixtures/company';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { createOffer } from '@/dev/fixtures/sales';
import { sampleMonth } from '@/dev/sample/ledger';
import { feedLedger } from '@/dev/sample/load';
import { kyivDay } from '@domain/kyiv-time';
import { chargeCategorySchema } from '@domain/ledger';
import { shiftDays } from '@domain/period';
import { reportTypeSchema } from '@domain/report';
import { reportPreviewSchema } from '@domain/report-table';
import { REPORT_NAMES } from '@domain/report-wording';

import { changeAtShownPrice } from '../support/api';
import { cellsIn, expectedReport } from '../support/report-books';
import { unspaced } from '../support/report-files';
import { columnOf, companyWithBooks, expectReport, requestFor } from '../support/reporting';

const TYPES = reportTypeSchema.options;
const LEDGER_TYPES = ['balances', 'register', 'itemisedBill', 'payments', 'costAllocation'];
const EDITIONS = ['pdf', 'xlsx'].flatMap((format) => ['en', 'uk'].map((it) => [format, it]));
/** Cuts through two months, and holds the change to summer time. */
const SPRING = { from: '2026-02-10', to: '2026-04-20' };
const IN_MARCH = { postedAt: '2026-03-10T10:00:00Z' };
const USED = { lastUsedAt: '2026-06-01T00:00:00Z' };
const IDLE = { lastUsedAt: '2026-01-20T08:15:00Z' };

const aroundToday = () => ({
  from: shiftDays(kyivDay(Date.now()), -1),
  to: shiftDays(kyivDay(Date.now()), 1),
});
const periodFor = (type) => (type === 'changeLog' ? aroundToday() : SPRING);

let books, changedAt;
beforeAll(async () => {
  const accounts = [
    { openingBalance: 150_000, creditLimit: 500_000 },
    { openingBalance: -990_000 },
  ];
  const lines = [
    { ...USED, label: 'Olena Kovalenko', costCentre: 'Sales', monthlyLimit: 50_000 },
    { ...USED, label: 'Їдальня & <Co> "Схід"', costCentre: 'Логістика', tariffId: 'pro' },
    { ...USED, account: 1, simType: 'esim', services: ['voicemail', 'europe', 'roaming'] },
    { ...IDLE, account: 1, costCentre: 'Sales', services: ['static-ip', 'hidden-number'] },
    { ...IDLE, label: 'Начальник відділу інформаційно-технічного забезпечення філії' },
    { ...IDLE, status: 'suspended' },
    {},
  ];
  books = await companyWithBooks({ accounts: [...accounts, {}], lines }, (company) => {
    const rows = company.lines.map((line) => line.row);
    const plan = { seed: 'types', lines: rows, payer: company.name, language: 'uk' };
    return [
      ...[1, 2, 3, 4, 5].flatMap((month) => sampleMonth(plan, `2026-0${month}-01`)),
      charge(company.accounts[0], -2550, { ...IN_MARCH, category: 'correction' }),
      charge(company.lines[2], 98_765_432_199, { ...IN_MARCH, quantity: 1.5, unit: 'GB' }),
    ];
  });

  const [first, second] = books.lines;
  await books.api.write('saveNotes', {
    kind: 'notes',
    rows: [{ lineId: first.id, notes: { monthlyLimit: 70_000 } }],
  });
  first.row.monthlyLimit = 70_000;
  await books.api.change([second], { type: 'suspend' });
  await settlePending(books, 'HLR 503');
  const events = await sql(
    'select at from events where company_id = $1 and line_id is not null order by id',
    [books.id],
  );
  changedAt = events.map((event) => event.at);
});

function expectedChanges(language) {
  const { text, time, number } = cellsIn(language);
  const words = {
    en: [
      ['Details edit', 'Limit: 500.00\u00A0UAH', 'Limit: 700.00\u00A0UAH', 'Done', null],
      ['Suspension', 'Status: Active', 'Status: Suspended', 'Requested', null],
      ['Suspension', 'Status: Active', 'Status: Suspended', 'Failed', 'HLR 503'],
    ],
    uk: [
      ['Зміна даних номера', 'Ліміт: 500,00\u00A0грн', 'Ліміт: 700,00\u00A0грн', 'Виконано', null],
      ['Призупинення', 'Статус: Активний', 'Статус: Призупинений', 'Замовлено', null],
      ['Призупинення', 'Статус: Активний', 'Статус: Призупинений', 'Не виконано', 'HLR 503'],
    ],
  };
  const rows = words[language].map((change, index) => {
    const { msisdn, label } = books.lines[Math.min(index, 1)].row;
    return [time(changedAt[index]), ...['Oksana Hnatiuk', msisdn, label, ...change].map(text)];
  });
  return { figures: [1, 1, 1, 3].map(number), tables: [{ rows, total: [] }] };
}

describe.each(TYPES)('%s', (type) => {
  test.each(EDITIONS)('as %s in %s holds what the books do', async (format, language) => {
    const request = requestFor(type, { format, language, period: periodFor(type) });
    const file = await books.file(type, request);
    const expected =
      type === 'changeLog' ? expectedChanges(language) : expectedReport(books, request);
    expect(expected.tables.map(({ rows }) => rows.length)).not.toContain(0);
    expectReport(format, [file], expected);

    const [provisional, ...smallPrint] = {
      en: ['Provisional', 'Kyiv time', 'Data cut-off', 'This is not a tax invoice.'],
      uk: ['Попередній', 'київський час', 'Дані станом на', 'Це не податкова накладна.'],
    }[language];
    const stated = [
      ...[REPORT_NAMES[type][language], books.name, '00032945', 'Oksana Hnatiuk', ...smallPrint],
      ...books.accounts.map((account) => account.accountNumber),
      ...Object.values(request.period).map((day) => day.split('-').reverse().join('.')),
    ];
    for (const words of stated) expect(unspaced(file.text)).toContain(unspaced(words));
    expect(file.text.includes(provisional)).toBe(type === 'changeLog');
  });

  test('is previewed as its file turns out', async () => {
    const request = requestFor(type, { period: periodFor(type) });
    const preview = reportPreviewSchema.parse(await books.api.invoke('previewReport', request));
    const file = await books.file(type, request);
    const asStored = {
      money: (kopecks) => kopecks / 100,
      time: (seconds) => new Date(seconds * 1000),
      month: (day) => new Date(day),
    };
    const stored = (kind, cell) => asStored[kind]?.(cell) ?? cell;

    for (const { name, kind, value } of preview.figures) {
      expect(file.facts[name]).toBe(stored(kind, value));
    }
    expect(file.tables.map(({ name, rows }) => [name, rows.length])).toEqual(
      preview.tables.map(({ name, rowCount }) => [name, rowCount ?? expect.any(Number)]),
    );
    const shown = file.tables.find(({ header }) =>
      preview.columns.every(({ name }) => header.includes(name)),
    );
    expect(shown.rows).toHaveLength(preview.rowCount);
    preview.columns.forEach(({ name, kind }, index) => {
      const cells = preview.rows.map((row) => stored(kind, row[index]));
      expect(cells).toEqual(columnOf(file, shown.name, name).slice(0, 10));
    });
  });

  test('says so when the period is empty', async () => {
    const period = { from: '2019-05-01', to: '2019-05-31' };
    const preview = await books.api.invoke('previewReport', requestFor(type, { period }));
    expect(preview.empty).toBe(true);
    for (const format of ['pdf', 'xlsx']) {
      const { text } = await books.file(type, { period, format });
      expect(text).toContain('There is nothing to report for this period.');
    }
  });
});

test('a data sheet has a frozen header, a filter over all its rows and room for them', async () => {
  const { tables } = await books.file('itemisedBill');
  for (const { sheet, header, rows } of tables) {
    expect(sheet.views).toMatchObject([{ state: 'frozen', ySplit: 1 }]);
    expect(sheet.autoFilter).toBe(`A1:${sheet.getCell(rows.length + 1, header.length).address}`);
    expect(sheet.hasMerges).toBe(false);
  }
  const { sheet, header } = tables.at(-1);
  expect(sheet.getColumn(header.indexOf('Label') + 1).width).toBeGreaterThan(60);
  expect(sheet.getColumn(header.indexOf('Total') + 1).width).toBeGreaterThan(16);
});

test('a PDF bill lists every charge only on request, and numbers its pages', async () => {
  const request = requestFor('itemisedBill', { format: 'pdf', period: SPRING, options: {} });
  const file = await books.file('itemisedBill', request);
  expectReport('pdf', [file], expectedReport(books, request));
  expect(file.pages.length).toBeGreaterThan(1);
  file.pages.forEach((page, index) => {
    expect(page).toContain(`Page ${index + 1} of ${file.pages.length}`);
  });
});

test.each(['register', 'itemisedBill'])('a %s of chosen lines holds only theirs', async (type) => {
  const lines = [books.lines[0], books.lines[2]];
  const ledger = books.ledger.filter((row) => lines.some((line) => line.row.ref === row.lineRef));
  const request = requestFor(type, { lineIds: lines.map((line) => line.id) });
  const expected = expectedReport({ ...books, lines, ledger }, request);
  expectReport('xlsx', [await books.file(type, request)], expected);
});

test('a change log holds only the chosen accounts or lines', async () => {
  const numbersIn = async (fields) =>
    columnOf(
      await books.file('changeLog', { period: aroundToday(), ...fields }),
      'Entries',
      'Number',
    );
  expect(await numbersIn({ accountIds: [books.accounts[0].id] })).toHaveLength(3);
  expect(await numbersIn({ accountIds: [books.accounts[1].id] })).toEqual([]);
  expect(await numbersIn({ lineIds: [books.lines[0].id] })).toEqual([books.lines[0].msisdn]);
});

test('renaming, moving or closing a line never rewrites a past bill', async () => {
  const { api, accounts, lines, file } = await companyWithBooks(
    { accounts: [{}, {}], lines: [{ label: 'Olena', costCentre: 'Sales' }, { label: 'Gate' }] },
    (company) => company.lines.map((line) => charge(line, 25_500, IN_MARCH)),
  );
  const notes = { label: 'Taras', costCentre: 'Office' };
  await api.write('saveNotes', { kind: 'notes', rows: [{ lineId: lines[0].id, notes }] });
  await refeedLine(lines[0], { accountNumber: accounts[1].accountNumber });
  await refeedLine(lines[1], { status: 'closed' });
  await feedLedger([charge(lines[0], 100, { postedAt: '2026-04-10T10:00:00Z' })]);

  const onFirst = { accountIds: [accounts[0].id] };
  const bill = await file('itemisedBill', onFirst);
  expect(columnOf(bill, 'By number', 'Label')).toEqual(['Olena', 'Gate']);
  const longer = await file('itemisedBill', { period: SPRING });
  expect(columnOf(longer, 'By number', 'Total')).toEqual([256, 255]);
  expect(columnOf(longer, 'All charges', 'Label')).toEqual(['Olena', 'Olena', 'Gate']);

  const register = await file('register', onFirst);
  expect(columnOf(register, 'Numbers', 'Label')).toEqual(['Taras', 'Gate']);
  expect(columnOf(register, 'Numbers', 'Status')).toEqual(['Active', 'Closed']);
  expect(columnOf(register, 'Numbers', 'Spend')).toEqual([255, 255]);

  for (const [costCentres, centre] of Object.entries({ posted: 'Sales', assigned: 'Office' })) {
    const allocation = await file('costAllocation', { options: { costCentres } });
    expect(columnOf(allocation, 'By cost centre', 'Cost centre')).toEqual([centre, 'Unassigned']);
    expect(allocation.text).toContain(`Cost centres as ${costCentres}`);
  }
});

test('a line under an offer is shown at the fees that it pays', async () => {
  const company = await companyWithBooks({ lines: [IDLE, IDLE, IDLE, IDLE] });
  for (const [index, kind] of ['tariff', 'discount', 'bundle'].entries()) {
    const line = company.lines[index];
    const change = { type: 'offer', offerId: (await createOffer(company, kind)).id };
    await changeAtShownPrice(company.api, [line], change);
  }
  await settlePending(company);

  const [register, unused] = [await company.file('register'), await company.file('unusedNumbers')];
  expect(columnOf(register, 'Numbers', 'Tariff fee')).toEqual([240, 127.5, 150, 150]);
  expect(columnOf(unused, 'Unused numbers', 'Services')).toEqual([0, 0, 90, 0]);
  expect(columnOf(unused, 'Unused numbers', 'Monthly cost')).toEqual([240, 127.5, 240, 150]);
  expect(unused.facts['Monthly cost, UAH']).toBe(757.5);
});

test('on any ledger, the reports agree with it and with each other', async () => {
  // Few days, so that rows often fall in the first or last second of the period or of a month.
  const day = fc.constantFrom(
    ...['2025-10-25', '2025-10-26', '2025-12-31', '2026-01-01'],
    ...['2026-02-28', '2026-03-01', '2026-03-29', '2026-03-31'],
  );
  const kopecks = fc.integer({ min: -5_000_000, max: 2_000_000_000 });
  const entry = fc.record({
    day,
    time: fc.constantFrom('09:00:00', '20:59:59', '21:00:00', '21:59:59', '22:00:00'),
    account: fc.nat(2),
    line: fc.option(fc.nat(3)),
    category: fc.option(fc.constantFrom(...chargeCategorySchema.options), { freq: 4 }),
    taxes: fc.record({ net: kopecks, vat: kopecks, levy: kopecks }),
  });
  const plan = fc.record({
    entries: fc.array(entry, { minLength: 40, maxLength: 80 }),
    openings: fc.tuple(kopecks, kopecks, kopecks),
    days: fc.tuple(day, day),
    chosen: fc.subarray([0, 1, 2], { minLength: 1 }),
  });

  const agree = async ({ entries, openings, days, chosen }) => {
    const company = await companyWithBooks(
      {
        accounts: openings.map((openingBalance) => ({ openingBalance })),
        lines: ['Sales', 'Sales', 'Office', undefined].map((costCentre, index) => ({
          costCentre,
          account: index % 3,
        })),
      },
      ({ accounts, lines }) =>
        entries.map(({ day, time, account, line, category, taxes }) => {
          const amount = taxes.net + taxes.vat + taxes.levy;
          const postedAt = `${day}T${time}Z`;
          if (!category) return topUp(accounts[account], amount, { postedAt });
          const lineRef = lines[line]?.row.ref;
          return charge(accounts[account], amount, { postedAt, category, lineRef, ...taxes });
        }),
    );
    const [from, to] = days.toSorted();
    const scope = { period: { from, to }, accountIds: chosen.map((at) => company.accounts[at].id) };
    const files = await Promise.all(LEDGER_TYPES.map((type) => company.file(type, scope)));
    LEDGER_TYPES.forEach((type, index) => {
      expectReport('xlsx', [files[index]], expectedReport(company, requestFor(type, scope)));
    });

    const [balances, register, bill, payments, allocation] = files;
    const whole = (amount) => Math.round(amount * 100);
    const added = (...place) => columnOf(...place).reduce((sum, cell) => sum + whole(cell), 0);
    const billed = added(bill, 'All charges', 'Total');
    expect(added(balances, 'By account', 'Charges')).toBe(billed);
    expect(added(allocation, 'By cost centre', 'Total')).toBe(billed);
    expect(added(register, 'Numbers', 'Spend') + whole(register.facts['Account-level'])).toBe(
      billed,
    );
    expect(added(payments, 'All payments', 'Amount')).toBe(
      added(balances, 'By account', 'Top-ups'),
    );
    balances.tables[1].rows.forEach(([account, , ...amounts], index, rows) => {
      const [opening, topUps, charges, closing] = amounts.map(whole);
      expect(opening + topUps - charges).toBe(closing);
      if (rows[index + 1]?.[0] === account) expect(whole(rows[index + 1][2])).toBe(closing);
    });
  };
  await fc.assert(fc.asyncProperty(plan, agree), { numRuns: 8, endOnFailure: true });
});
