import { randomUUID } from 'node:crypto';

import sumBy from 'lodash/sumBy';

import { sql } from '@/dev/backend/database';
import { createCompany } from '@/dev/fixtures/company';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { feedLedger, recentMonths } from '@/dev/sample/load';
import { kyivDay, monthOf } from '@domain/kyiv-time';
import { shiftDays, shiftMonths } from '@domain/period';

import { allPages, apiAs } from '../support/api';

const HOUR_MS = 3_600_000;
const today = kyivDay(Date.now());
const thisMonth = monthOf(today);
const lastMonth = shiftMonths(thisMonth, -1);

const postedAt = (time) => ({ postedAt: new Date(time).toISOString() });

/** Kyiv is two or three hours ahead of UTC. */
const kyivMidnight = (day) =>
  [3, 2].map((hours) => Date.parse(day) - hours * HOUR_MS).find((time) => kyivDay(time) === day);

const saveNotes = (api, line, notes) =>
  api.write('saveNotes', { kind: 'notes', rows: [{ lineId: line.id, notes }] });

/** Returns a function that posts rows and gives the crossings which that recorded. */
function crossingsOf(company) {
  let seen = 0;
  return async (...rows) => {
    await feedLedger(rows);
    const events = await sql(
      `select kind, coalesce(line_id, account_id) as id, after from events
       where company_id = $1 and kind in ('limitNear', 'limitReached', 'lowBalance')
       order by events.id offset $2`,
      [company.id, seen],
    );
    seen += events.length;
    return events.map(({ kind, id, after }) => ({ kind, id, ...after }));
  };
}

test('transactions and totals equal the ledger for any period and type, page by page', async () => {
  const company = await createCompany({ accounts: [{}, {}] });
  const [account, otherAccount] = company.accounts;
  const api = await apiAs(company.email);
  const edge = shiftDays(lastMonth, 9);
  const times = [
    ...Array.from({ length: 120 }, (_, index) => Date.now() - index * 77 * HOUR_MS),
    // More than a page at one instant, and the last moments before a day and a month.
    ...Array(60).fill(kyivMidnight(edge)),
    ...[edge, shiftDays(edge, 1), thisMonth].flatMap((day) =>
      [0, -1].map((ms) => kyivMidnight(day) + ms),
    ),
  ];
  const ledger = times.map((time, index) =>
    index % 7 === 0
      ? topUp(account, 100_000 + index, postedAt(time))
      : charge(account, (index % 11 === 0 ? -1 : 1) * (1000 + index), postedAt(time)),
  );
  await feedLedger([...ledger, charge(otherAccount, 999, postedAt(kyivMidnight(edge)))]);
  const newestFirst = [...ledger].reverse().sort((a, b) => b.postedAt.localeCompare(a.postedAt));

  for (const [from, to] of [
    [shiftMonths(today, -12), today],
    [thisMonth, today],
    [lastMonth, shiftDays(thisMonth, -1)],
    [edge, edge],
    [shiftDays(edge, -100), shiftDays(edge, -1)],
  ]) {
    const period = { p_account_id: account.id, p_from: from, p_to: to };
    const totals = await api.rpc('account_totals', period);
    for (const type of [null, 'topup', 'charge']) {
      const expected = newestFirst.filter(
        (row) =>
          kyivDay(row.postedAt) >= from &&
          kyivDay(row.postedAt) <= to &&
          (type ?? row.type) === row.type,
      );
      const listed = await allPages(api, 'account_transactions', { ...period, p_type: type });
      expect(listed.map((row) => row.amount)).toEqual(expected.map((row) => row.amount));
      if (type)
        expect(totals[type]).toEqual({ amount: sumBy(expected, 'amount'), count: expected.length });
    }
  }
});

test('a statement is refused beyond 12 months, reversed, or for another company', async () => {
  const [company, other] = await Promise.all([createCompany(), createCompany()]);
  const api = await apiAs(company.email);
  const usual = { p_account_id: company.accounts[0].id, p_from: today, p_to: today };
  for (const name of ['account_transactions', 'account_totals']) {
    for (const [args, code] of [
      [{ p_from: shiftDays(shiftMonths(today, -12), -1) }, 'period_too_old'],
      [{ p_to: shiftDays(today, -1) }, 'period_reversed'],
      [{ p_account_id: other.accounts[0].id }, 'not_found'],
    ]) {
      await expect(api.rpc(name, { ...usual, ...args })).rejects.toMatchObject({ code });
    }
  }
  await expect(
    api.write('setBalanceThreshold', { accountId: other.accounts[0].id, threshold: 1 }),
  ).rejects.toMatchObject({ code: 'not_found' });
});

test('Home splits charges by Kyiv month, category, posted cost centre and line', async () => {
  const company = await createCompany({
    accounts: [{}, {}],
    lines: [{ costCentre: 'Sales' }, { account: 1 }],
  });
  const [seller, driver] = company.lines;
  const api = await apiAs(company.email);
  await feedLedger([
    charge(seller, 700, postedAt(kyivMidnight(thisMonth) - 1)),
    charge(seller, 15_000, postedAt(kyivMidnight(thisMonth))),
    charge(driver, 40_000, { category: 'roaming' }),
    charge(company.accounts[0], -2550, { category: 'correction' }),
    topUp(company.accounts[0], 99_000),
  ]);
  await saveNotes(api, seller, { costCentre: 'Board' });

  const months = await api.rpc('monthly_spend');
  expect(months.map(({ month }) => month)).toEqual(recentMonths(6));
  expect(months.map(({ amount }) => amount)).toEqual([0, 0, 0, 0, 700, 52_450]);
  expect(months[5].categories).toEqual([
    { category: 'roaming', amount: 40_000 },
    { category: 'subscription', amount: 15_000 },
    { category: 'correction', amount: -2550 },
  ]);
  const ofAccount = await api.rpc('monthly_spend', { p_account_id: company.accounts[0].id });
  expect(ofAccount[5].amount).toBe(12_450);
  expect(await api.rpc('month_spenders', { p_month: thisMonth })).toMatchObject({
    costCentres: [
      { name: null, amount: 37_450 },
      { name: 'Sales', amount: 15_000 },
    ],
    lines: [
      { id: driver.id, amount: 40_000 },
      { id: seller.id, amount: 15_000 },
    ],
  });
});

test('each level of a limit is recorded once for a month and a limit', async () => {
  const company = await createCompany({ lines: [{ monthlyLimit: 10_000 }, {}] });
  const [line, unlimited] = company.lines;
  const post = crossingsOf(company);
  const crossing = (kind, spend, monthlyLimit) => [{ kind, id: line.id, spend, monthlyLimit }];
  await sql('insert into private.limit_crossings values ($1, $2, 10000, true)', [
    line.id,
    lastMonth,
  ]);

  expect(await post(charge(line, 50_000, postedAt(kyivMidnight(thisMonth) - 1)))).toEqual([]);
  expect(await post(charge(line, 7999), charge(unlimited, 90_000))).toEqual([]);
  const kopeck = charge(line, 1);
  expect(await post(kopeck)).toEqual(crossing('limitNear', 8000, 10_000));
  expect(await post(kopeck, charge(line, 1999))).toEqual([]);
  expect(await post(charge(line, 1))).toEqual(crossing('limitReached', 10_000, 10_000));

  for (const amount of [-5000, 3500, 3500]) expect(await post(charge(line, amount))).toEqual([]);

  await saveNotes(await apiAs(company.email), line, { monthlyLimit: 20_000 });
  expect(await post(charge(line, 100))).toEqual([]);
  expect(await post(charge(line, 9000))).toEqual(crossing('limitReached', 21_100, 20_000));
});

test('a low balance is recorded once each time it falls, also under simultaneous feeds', async () => {
  const company = await createCompany({
    accounts: [{ openingBalance: 10_000 }],
    lines: [{ monthlyLimit: 5000 }],
  });
  const [account] = company.accounts;
  const api = await apiAs(company.email);
  const post = crossingsOf(company);
  const low = (balance, threshold) => ({ kind: 'lowBalance', id: account.id, balance, threshold });
  const setThreshold = (threshold, key = randomUUID()) =>
    api.write('setBalanceThreshold', { key, accountId: account.id, threshold });

  const key = randomUUID();
  await setThreshold(5000, key);
  expect(await setThreshold(5000, key)).toEqual({ changed: true });
  expect(await setThreshold(5000)).toEqual({ changed: false });

  expect(await post(charge(account, 5000))).toEqual([]);
  expect(await post(charge(account, 1))).toEqual([low(4999, 5000)]);
  for (const row of [
    charge(account, 999),
    topUp(account, 500),
    charge(account, 500),
    topUp(account, 1000),
  ]) {
    expect(await post(row)).toEqual([]);
  }

  await Promise.all(Array.from({ length: 6 }, () => feedLedger([charge(company.lines[0], 1000)])));
  expect(await post()).toMatchObject([
    low(4000, 5000),
    { kind: 'limitNear', spend: 4000 },
    { kind: 'limitReached', spend: 5000 },
  ]);

  await setThreshold(-2000);
  expect(await post(charge(account, 1500))).toEqual([low(-2500, -2000)]);
  await setThreshold(null);
  expect(await post(charge(account, 1500))).toEqual([]);
});
