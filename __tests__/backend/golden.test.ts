import { randomUUID } from 'node:crypto';

import { operator } from '@/dev/backend/operator';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { ageHold, createGoldenNumbers, withdrawGoldenNumbers } from '@/dev/fixtures/sales';
import { kyivDay, monthOf } from '@domain/kyiv-time';
import { shiftMonths } from '@domain/period';

import { apiAs } from '../support/api';

afterAll(withdrawGoldenNumbers);

async function buyer(lines = 1) {
  const company = await createCompany({ lines });
  const [line] = company.lines;
  const api = await apiAs(company.email);
  const shownPrice = { monthlyDifference: 0, oneTimeFee: 500_000 };
  const call = (name) => (msisdn, body) =>
    api.write(name, { lineId: line.id, msisdn, shownPrice, ...body });
  const find = async (pattern, args) =>
    (await api.rpc('golden_catalogue', { p_pattern: pattern, ...args })).rows.map(
      (row) => row.msisdn,
    );
  return {
    company,
    line,
    api,
    find,
    reserve: call('reserveGolden'),
    release: call('releaseGolden'),
    confirm: call('confirmGolden'),
    state: () => api.rpc('golden_of_line', { p_line_id: line.id }),
    sees: async (msisdn) => (await find(msisdn.slice(1))).includes(msisdn),
  };
}

const refused = (promise, code) => expect(promise).rejects.toMatchObject({ code });

test('of 20 simultaneous reservations of one number by different companies, one wins', async () => {
  const [msisdn] = await createGoldenNumbers();
  const buyers = await Promise.all(Array.from({ length: 20 }, () => buyer()));
  const results = await Promise.allSettled(buyers.map((it) => it.reserve(msisdn)));
  expect(results.filter((it) => it.reason?.code === 'golden_taken')).toHaveLength(19);
  const holds = await Promise.all(buyers.map(async (it) => (await it.state()).hold !== null));
  expect(holds.filter(Boolean)).toHaveLength(1);
  expect(holds).toEqual(results.map((it) => it.status === 'fulfilled'));
});

test('the catalogue is paged, and filtered by category and pattern', async () => {
  const plans = Array.from({ length: 30 }, (_, index) => (index ? {} : { category: 'silver' }));
  const numbers = await createGoldenNumbers(plans);
  const { api, find } = await buyer();

  const listed = [];
  let page = { next: null };
  do {
    page = await api.rpc('golden_catalogue', { p_cursor: page.next });
    expect(page.rows.length).toBeLessThanOrEqual(24);
    listed.push(...page.rows.map((row) => row.msisdn));
  } while (page.next);
  expect(listed.filter((msisdn) => numbers.includes(msisdn))).toEqual(numbers);

  const digits = numbers[0].slice(-7);
  const finds = async (pattern, category = 'silver') =>
    (await find(pattern, { p_category: category })).includes(numbers[0]);
  const [head, tail] = [digits.slice(0, 6), digits.slice(1)];
  for (const pattern of [
    digits,
    `*${tail}`,
    `${head}*`,
    `050${head}*`,
    `50?${tail}`,
    `5*${tail}`,
  ]) {
    expect([pattern, await finds(pattern)]).toEqual([pattern, true]);
  }
  for (const pattern of [`*50${head}`, `${tail}*`, `${digits}?`]) {
    expect([pattern, await finds(pattern)]).toEqual([pattern, false]);
  }
  expect(await finds(digits, 'gold')).toBe(false);
  await refused(find('7%'), 'invalid_digit_pattern');
});

test('a line has one hold, which lasts 15 minutes and can be let go', async () => {
  const [first, second] = await createGoldenNumbers([{}, {}]);
  const [own, rival] = await Promise.all([buyer(), buyer()]);
  const hold = await own.reserve(first);
  expect((Date.parse(hold.reservedUntil) - Date.now()) / 60_000).toBeCloseTo(15, 0);
  expect(await own.reserve(first)).toEqual(hold);
  expect(await rival.sees(first)).toBe(false);
  expect(await rival.release(first)).toEqual({ released: false });
  await refused(rival.confirm(first), 'golden_not_reserved');
  for (const attempt of [rival.reserve, rival.release, rival.confirm]) {
    await refused(attempt(first, { lineId: own.line.id }), 'not_found');
  }

  await own.reserve(second);
  await rival.reserve(first);
  await refused(own.reserve(first), 'golden_taken');
  expect((await own.state()).hold.msisdn).toBe(second);
  await own.release(second);
  expect(await rival.sees(second)).toBe(true);

  await ageHold(first, 16);
  await refused(rival.confirm(first), 'golden_not_reserved');
  await own.reserve(first);
  expect((await rival.state()).hold).toBeNull();
});

test('a company holds five numbers at most, not counting confirmed and expired ones', async () => {
  const numbers = await createGoldenNumbers(Array(8).fill({}));
  const { company, reserve, confirm } = await buyer(7);
  const on = (index) => ({ lineId: company.lines[index].id });
  const hold = (index) => reserve(numbers[index], on(index));
  await Promise.all([0, 1, 2, 3, 4].map(hold));
  await expect(hold(5)).rejects.toMatchObject({ code: 'too_many_holds', details: { limit: 5 } });
  await reserve(numbers[7], on(4));

  await confirm(numbers[0]);
  await hold(5);
  await refused(hold(6), 'too_many_holds');
  await ageHold(numbers[1], 16);
  await hold(6);
});

test('a completed change keeps the line, and past bills keep the old number', async () => {
  const [msisdn] = await createGoldenNumbers();
  const { company, line, api, reserve, release, confirm, sees } = await buyer(2);
  const chargeAll = (fields) =>
    operator('feedTransactions', { rows: company.lines.map((it) => charge(it, 15_000, fields)) });
  const lastMonth = shiftMonths(monthOf(kyivDay(Date.now())), -1);
  await chargeAll({ postedAt: `${lastMonth}T12:00:00Z` });
  await reserve(msisdn);
  await ageHold(msisdn, 14);
  await refused(
    confirm(msisdn, { shownPrice: { monthlyDifference: 0, oneTimeFee: 1 } }),
    'price_changed',
  );
  const key = randomUUID();
  expect(await confirm(msisdn, { key })).toEqual(await confirm(msisdn, { key }));
  await refused(confirm(msisdn), 'change_in_progress');

  await ageHold(msisdn, 600);
  expect(await release(msisdn)).toEqual({ released: false });
  expect(await sees(msisdn)).toBe(false);
  expect(await settlePending(company)).toMatchObject([
    { type: 'golden', payload: { msisdn }, oneTimeFee: 500_000 },
  ]);
  expect(await api.line(line)).toMatchObject({ msisdn, pending: [] });

  await chargeAll();
  const billedNumbers = async (day) => {
    const request = { type: 'itemisedBill', format: 'xlsx', language: 'en' };
    const { rows } = await api.invoke('previewReport', {
      ...request,
      period: { from: day, to: day },
    });
    return new Set(rows.map(([number]) => number));
  };
  const unchanged = company.lines[1].msisdn;
  expect(await billedNumbers(lastMonth)).toEqual(new Set([line.msisdn, unchanged]));
  expect(await billedNumbers(kyivDay(Date.now()))).toEqual(new Set([msisdn, unchanged]));
  await refeedLine(line, { msisdn, status: 'closed' });
  expect(await sees(msisdn)).toBe(false);
});

test('a failed change frees the number', async () => {
  const [msisdn] = await createGoldenNumbers();
  const { company, line, api, reserve, confirm, sees, state } = await buyer();
  await reserve(msisdn);
  await confirm(msisdn);
  await settlePending(company, 'Not enough funds');
  expect(await state()).toMatchObject({
    hold: null,
    order: { state: 'failed', error: 'Not enough funds' },
  });
  expect((await api.line(line)).msisdn).toBe(line.msisdn);
  expect(await sees(msisdn)).toBe(true);
});

test('a number that a feed has given to another line cannot be sold as well', async () => {
  const [msisdn] = await createGoldenNumbers();
  const { company, line, api, reserve, confirm, sees } = await buyer();
  await reserve(msisdn);
  await confirm(msisdn);
  await createCompany({ lines: [{ msisdn }] });

  await expect(settlePending(company)).rejects.toMatchObject({
    code: 'golden_on_other_line',
    details: { ids: [expect.any(String)] },
  });
  expect(await api.line(line)).toMatchObject({ msisdn: line.msisdn, pending: ['golden'] });
  await settlePending(company, 'Sold elsewhere');
  expect(await sees(msisdn)).toBe(false);
  await refused(reserve(msisdn), 'golden_taken');
});

test('no change is made on a suspended line, or to a number that the line forwards to', async () => {
  const [msisdn] = await createGoldenNumbers();
  const { line, reserve, confirm } = await buyer([{ forwarding: { busy: { target: msisdn } } }]);
  await reserve(msisdn);
  await refused(confirm(msisdn), 'forward_to_self');
  await refeedLine(line, { status: 'suspended' });
  await refused(confirm(msisdn), 'line_suspended');
  await refused(reserve(msisdn), 'line_suspended');
});

const forwardCalls = (api, line, target) =>
  api.change([line], { type: 'forwarding', forwarding: { busy: { target } } });

test('a golden number is refused while forwarding to it is pending', async () => {
  const [msisdn] = await createGoldenNumbers();
  const { api, line, reserve, confirm } = await buyer();
  await reserve(msisdn);
  await forwardCalls(api, line, msisdn);

  await expect(confirm(msisdn)).rejects.toMatchObject({ code: 'forward_to_self' });
});

test('forwarding to a pending golden number of the same line is refused', async () => {
  const [msisdn] = await createGoldenNumbers();
  const { api, line, reserve, confirm } = await buyer();
  await reserve(msisdn);
  await confirm(msisdn);

  const outcome = await forwardCalls(api, line, msisdn);

  expect(outcome).toMatchObject({ accepted: 0, skipped: { forward_to_self: [line.id] } });
});
