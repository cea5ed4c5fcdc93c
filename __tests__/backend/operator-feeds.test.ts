import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { LOCAL_SECRETS, localProject } from '@/dev/backend/project';
import { createCompany, refeedLine, settlePending, unusedNumbers } from '@/dev/fixtures/company';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { SERVICES, TARIFFS } from '@/dev/sample/catalogue';
import { sampleAccount } from '@/dev/sample/load';
import { createOperatorClient } from '@/scripts/operator/client';
import { ENDPOINTS } from '@domain/operator/endpoints';

import { apiAs } from '../support/api';

const now = () => new Date().toISOString();
const reread = (line, fields) => ({ ...line.row, readAt: now(), ...fields });
const post = (...rows) => operator('feedTransactions', { rows });
const refusalAt = (row, field) => ({ status: 422, details: { issues: [{ row, field }] } });
const sum = (rows) => rows.reduce((total, row) => total + row.amount, 0);

const TABLES = [
  'accounts',
  'lines',
  'line_services',
  'forwardings',
  'transactions',
  'account_months',
  'line_months',
  'events',
];

function everythingOf({ id }) {
  const tables = TABLES.map((table) => `select to_jsonb(t) from ${table} t where company_id = $1`);
  return sql(
    `${tables.join(' union ')} union select to_jsonb(c) from companies c where id = $1 order by 1`,
    [id],
  );
}

test('every endpoint refuses a wrong secret and the keys of the project', async () => {
  const { url, publishableKey, secretKey } = localProject();
  for (const secret of ['', `${LOCAL_SECRETS.OPERATOR_API_SECRET}x`, publishableKey, secretKey]) {
    for (const name of Object.keys(ENDPOINTS)) {
      await expect(createOperatorClient(url, secret)(name, {})).rejects.toMatchObject({
        status: 401,
      });
    }
  }
});

test('a bad batch names its row and field, and stores nothing', async () => {
  const [company, other] = await Promise.all([createCompany({ lines: 2 }), createCompany()]);
  const [first, second] = company.lines;
  const [{ accountNumber }] = company.accounts;
  const posted = charge(first, 100);
  await post(posted);
  const before = await everythingOf(company);

  const renamed = { ref: company.ref, name: 'New', taxCode: '00032945', legalAddress: 'Kyiv' };
  const added = { accountNumber: `${accountNumber}-2`, companyRef: company.ref };
  const feeds = {
    feedCompanies: [renamed, { ...renamed, ref: other.ref }],
    feedAccounts: [added, { accountNumber, companyRef: company.ref }],
    feedLines: [reread(first, { tariffId: 'pro', services: ['roaming'] }), reread(second)],
    feedTransactions: [charge(first, 500), charge(second, 700)],
  };
  for (const [endpoint, field, value] of [
    ['feedCompanies', 'taxCode', '32945'],
    ['feedCompanies', 'ref', company.ref],
    ['feedCompanies', 'managerEmail', company.email],
    ['feedAccounts', 'companyRef', 'nobody'],
    ['feedAccounts', 'companyRef', other.ref],
    ['feedAccounts', 'openingBalance', 1],
    ['feedAccounts', 'creditLimt', 1],
    ['feedLines', 'accountNumber', 'nothing'],
    ['feedLines', 'accountNumber', other.accounts[0].accountNumber],
    ['feedLines', 'tariffId', 'nothing'],
    ['feedLines', 'services', ['nothing']],
    ['feedLines', 'msisdn', '0501234567'],
    ['feedLines', 'msisdn', other.lines[0].msisdn],
    ['feedLines', 'readAt', '2099-01-01T00:00:00Z'],
    ['feedTransactions', 'accountNumber', 'nothing'],
    ['feedTransactions', 'lineRef', other.lines[0].row.ref],
    ['feedTransactions', 'ref', posted.ref],
    ['feedTransactions', 'amount', 701],
    ['feedTransactions', 'description', 'a\0b'],
    ['feedTransactions', 'postedAt', '2026-03-31T21:00:00'],
    ['feedTransactions', 'postedAt', '2026-03-31T21:00:00+23:00'],
  ]) {
    const [good, spoilt] = feeds[endpoint];
    await expect(
      operator(endpoint, { rows: [good, { ...spoilt, [field]: value }] }),
    ).rejects.toMatchObject(refusalAt(2, field));
  }
  expect(await everythingOf(company)).toEqual(before);
});

test('a repeated batch changes nothing', async () => {
  const forwarding = { noAnswer: { target: '+380442000100', delaySec: 20 } };
  const company = await createCompany({
    lines: [{ services: ['voicemail'], forwarding, label: 'Desk' }, { status: 'closed' }],
  });
  const ledger = [charge(company.lines[0], 12_750), topUp(company.accounts[0], 30_000)];
  await post(...ledger);
  const before = await everythingOf(company);

  const { ref, name } = company;
  for (const [endpoint, rows] of Object.entries({
    feedTariffs: TARIFFS,
    feedServices: SERVICES,
    feedCompanies: [{ ref, name, taxCode: '00032945', legalAddress: '1 Soborna St, Dnipro' }],
    feedAccounts: [sampleAccount(ref, company.accounts[0].accountNumber)],
    feedLines: company.lines.map((line) => line.row),
    feedTransactions: ledger,
  })) {
    expect([endpoint, (await operator(endpoint, { rows })).changed]).toEqual([endpoint, 0]);
  }
  expect(await everythingOf(company)).toEqual(before);
});

test('a field left out is kept, null clears it, and a fed set replaces the stored one', async () => {
  const busy = { target: '+380442000100' };
  const company = await createCompany({
    lines: [
      { services: ['voicemail'], forwarding: { busy }, remainingSms: 5, remainingMinutes: 9 },
    ],
  });
  const [line] = company.lines;
  const api = await apiAs(company.email);

  const leftOut = { services: undefined, forwarding: undefined, remainingMinutes: undefined };
  await refeedLine(line, { ...leftOut, remainingSms: null });
  const { cursor, lines } = await api.sync();
  expect(lines).toMatchObject([
    { serviceIds: ['voicemail'], forwarding: { busy }, remainingMinutes: 9, remainingSms: null },
  ]);

  await refeedLine(line, {
    services: ['roaming'],
    forwarding: { always: busy },
    remainingSms: null,
  });
  const [synced] = (await api.sync(cursor)).lines;
  expect([synced.serviceIds, synced.forwarding]).toEqual([['roaming'], { always: busy }]);
});

test('balances, month totals and line spend equal the ledger after concurrent, repeated feeds', async () => {
  const plan = { accounts: [{ openingBalance: 10_000 }], lines: 3 };
  const companies = await Promise.all([createCompany(plan), createCompany(plan)]);
  const times = ['2026-03-31T20:59:59Z', '2026-03-31T21:00:00Z', now(), now(), now()];
  const ledger = Array.from({ length: 600 }, (_, n) => {
    const { accounts, lines } = companies[n % 2];
    const [amount, fields] = [((n * 7919) % 20_000) - 2000, { postedAt: times[n % 5] }];
    if (n % 7 === 0) return topUp(accounts[0], amount, fields);
    return charge(n % 11 === 0 ? accounts[0] : lines[n % 3], amount, fields);
  });
  const batches = [0, 100, 200, 300, 400].map((start) => ledger.slice(start, start + 200));
  const outcomes = await Promise.all(
    batches.flatMap((rows) => [
      post(...rows),
      post(...rows.toReversed()),
      operator('feedLines', { rows: companies.flatMap((it) => it.lines.map((line) => line.row)) }),
    ]),
  );
  expect(outcomes.reduce((total, { changed }) => total + changed, 0)).toBe(600);

  for (const { id, email, accounts, lines } of companies) {
    const api = await apiAs(email);
    const own = ledger.filter((row) => row.accountNumber === accounts[0].accountNumber);
    const charges = own.filter((row) => row.type === 'charge');
    const [march, april] = times.map((at) => charges.filter((row) => row.postedAt === at));
    const current = charges.filter((row) => row.postedAt > '2026-05');

    const [{ balance }] = await api.rpc('list_accounts');
    expect(balance).toBe(10_000 + sum(own.filter((row) => row.type === 'topup')) - sum(charges));
    const months = await sql(
      `select sum(amount)::int from account_months
       where company_id = $1 and type = 'charge' group by month order by month`,
      [id],
    );
    expect(months.map((month) => month.sum)).toEqual([march, april, current].map(sum));
    for (const line of lines) {
      const spend = sum(current.filter((row) => row.lineRef === line.row.ref));
      expect((await api.line(line)).monthSpend).toBe(spend);
    }
  }
});

test('a charge keeps the number, label and cost centre of its posting', async () => {
  const company = await createCompany({ lines: [{ label: 'Olena', costCentre: 'Sales' }] });
  const [line] = company.lines;
  const [msisdn] = await unusedNumbers(1);
  const api = await apiAs(company.email);
  const earlier = charge(line, 100);
  await post(earlier);

  const notes = { label: 'Taras', costCentre: null };
  await api.write('saveNotes', { kind: 'notes', rows: [{ lineId: line.id, notes }] });
  await refeedLine(line, { msisdn });
  await post(earlier, charge(line, 200));

  expect(
    await sql(
      'select msisdn, label, cost_centre from transactions where line_id = $1 order by id',
      [line.id],
    ),
  ).toEqual([
    { msisdn: line.msisdn, label: 'Olena', cost_centre: 'Sales' },
    { msisdn, label: 'Taras', cost_centre: null },
  ]);
});

test('a stale row is skipped and named, and the rest of its batch is stored', async () => {
  const company = await createCompany({ lines: 2 });
  const [stale, fresh] = company.lines;
  const rows = [
    reread(stale, { tariffId: 'pro', readAt: '2026-01-01T00:00:00Z' }),
    reread(fresh, { tariffId: 'pro' }),
  ];
  expect(await operator('feedLines', { rows })).toEqual({ changed: 1, stale: [stale.row.ref] });
  const api = await apiAs(company.email);
  expect((await api.line(stale)).tariffId).toBe('start');
  expect((await api.line(fresh)).tariffId).toBe('pro');
});

test('lines swap numbers and move between accounts, and keep their ids and labels', async () => {
  const company = await createCompany({
    accounts: [{}, {}],
    lines: [{ label: 'A' }, { label: 'B' }],
  });
  const [a, b] = company.lines;
  const { id: accountId, accountNumber } = company.accounts[1];
  await operator('feedLines', {
    rows: [reread(a, { msisdn: b.msisdn, accountNumber }), reread(b, { msisdn: a.msisdn })],
  });
  const api = await apiAs(company.email);
  expect(await api.line(a)).toMatchObject({ label: 'A', msisdn: b.msisdn, accountId });
  expect(await api.line(b)).toMatchObject({ label: 'B', msisdn: a.msisdn });
});

test('a change of owner closes a line, and the new one has nothing of its past', async () => {
  const [seller, buyer] = await Promise.all([
    createCompany({ lines: [{ label: 'Private' }] }),
    createCompany({ lines: 0 }),
  ]);
  const [line] = seller.lines;
  const sellerApi = await apiAs(seller.email);
  await sellerApi.change([line], { type: 'suspend' });
  const { cursor } = await sellerApi.sync();

  const opened = { ref: `${buyer.ref}-1`, ...buyer.accounts[0], id: undefined, label: undefined };
  await operator('feedLines', { rows: [reread(line, opened), reread(line, { status: 'closed' })] });
  // What was under way still arrives: an old feed, a confirmation and the last bill.
  expect((await operator('feedLines', { rows: [line.row] })).stale).toEqual([line.row.ref]);
  await settlePending(seller);
  expect(await post(charge(line, 5000))).toEqual({ changed: 1 });

  expect(await sellerApi.sync(cursor)).toMatchObject({ lines: [], closed: [line.id] });
  expect((await (await apiAs(buyer.email)).sync()).lines).toMatchObject([
    { msisdn: line.msisdn, label: null, status: 'active', monthSpend: 0 },
  ]);
  await expect(refeedLine(line, { status: 'active' })).rejects.toMatchObject(
    refusalAt(1, 'msisdn'),
  );
});

test('two companies fed one number or one ledger ref at once: one is stored, one is told why not', async () => {
  const companies = await Promise.all([
    createCompany({ lines: 200 }),
    createCompany({ lines: 200 }),
  ]);
  const [msisdn] = await unusedNumbers(1);
  for (const [endpoint, field, rowOf] of [
    ['feedLines', 'msisdn', (line, fields) => reread(line, fields)],
    ['feedTransactions', 'ref', (line, fields) => charge(line, 100, fields)],
  ]) {
    const outcomes = await Promise.allSettled(
      companies.map(({ lines }) =>
        operator(endpoint, {
          rows: lines.map((line, n) => rowOf(line, n ? {} : { [field]: msisdn })),
        }),
      ),
    );
    expect(outcomes.flatMap((it) => it.reason ?? [])).toMatchObject([refusalAt(1, field)]);
  }
});
