import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';

import { apiAs, changeAtShownPrice } from '../support/api';

const TO_PRO = { type: 'tariff', tariffId: 'pro' };
const NO_ROAMING = { type: 'block', services: { roaming: true } };

const ids = (lines) => lines.map((line) => line.id).sort();

async function allResults(api, batchId, state = null, cursor = null) {
  const { rows, next } = await api.rpc('batch_results', {
    p_batch_id: batchId,
    p_state: state,
    p_cursor: cursor,
  });
  return next === null ? rows : [...rows, ...(await allResults(api, batchId, state, next))];
}

test('each of 1,001 mixed lines gets exactly one right outcome, also when sent twice', async () => {
  const kinds = [
    ['line_suspended', { status: 'suspended' }],
    ['line_pending', { status: 'pending' }],
    ['line_blocked', { status: 'blocked', blockedReason: 'Debt' }],
    ['no_change', { tariffId: 'pro' }],
    ['change_in_progress', {}],
    ['accepted', { tariffId: 'max' }],
  ];
  const kindOf = (index) => kinds[index % 50] ?? ['accepted', {}];
  const company = await createCompany({
    lines: Array.from({ length: 998 }, (_, index) => kindOf(index)[1]),
  });
  const foreign = await createCompany({ lines: 3 });
  const api = await apiAs(company.email);
  const lines = [...company.lines, ...foreign.lines];
  const expected = lines.map(({ id }, index) => [id, index < 997 ? kindOf(index)[0] : 'not_found']);
  const having = (outcome) => lines.filter((_, index) => expected[index][1] === outcome);
  await refeedLine(company.lines[997], { status: 'closed' });
  await api.change(
    having('change_in_progress'),
    { type: 'tariff', tariffId: 'max' },
    { monthlyDifference: 20 * 35_000 },
  );

  const price = { monthlyDifference: 877 * 15_000 - 20 * 20_000, oneTimeFee: 0 };
  const preview = await api.invoke('previewChange', { lineIds: ids(lines), change: TO_PRO });
  expect(preview).toMatchObject({ accepted: 897, price });

  const key = randomUUID();
  const withRepeats = [...lines, ...lines.slice(0, 10)];
  const [sent, resent] = await Promise.all(
    [1, 2].map(() => api.change(withRepeats, TO_PRO, price, key)),
  );
  expect(resent).toEqual(sent);

  const accepted = (await allResults(api, sent.batchId)).map(({ line }) => [line.id, 'accepted']);
  const stored = await api.rpc('batch_request', { p_batch_id: sent.batchId });
  for (const { skipped } of [preview, sent, stored]) {
    const left = Object.entries(skipped).flatMap(([why, all]) => all.map((id) => [id, why]));
    expect([...accepted, ...left].sort()).toEqual([...expected].sort());
  }

  const underNewKey = await api.change(lines, TO_PRO, price);
  expect(underNewKey).toMatchObject({ batchId: null, accepted: 0 });
  expect(underNewKey.skipped.change_in_progress).toHaveLength(917);

  expect(await settlePending(foreign)).toEqual([]);
  expect(await settlePending(company)).toHaveLength(917);
  expect(ids((await api.sync()).lines.filter((line) => line.tariffId === 'pro'))).toEqual(
    ids([...having('accepted'), ...having('no_change')]),
  );
});

test('overlapping batches, notes and settlements do not deadlock, and share out the lines', async () => {
  const company = await createCompany({ lines: 300 });
  const api = await apiAs(company.email);
  const overlapping = [company.lines.slice(0, 200), company.lines.slice(100).reverse()];
  await api.change(company.lines, TO_PRO, { monthlyDifference: 300 * 15_000 });

  const [first, second] = await Promise.all([
    ...overlapping.map((lines) => api.change(lines, NO_ROAMING)),
    ...overlapping.map((lines) =>
      api.write('saveNotes', {
        kind: 'notes',
        rows: lines.map(({ id }) => ({ lineId: id, notes: { costCentre: 'Sales' } })),
      }),
    ),
    settlePending(company),
    settlePending(company),
  ]);
  expect([first.accepted, second.accepted].sort()).toEqual([100, 200]);

  await settlePending(company);
  const wanted = { tariffId: 'pro', serviceIds: ['roaming'], costCentre: 'Sales', pending: [] };
  expect((await api.sync()).lines).toMatchObject(Array(300).fill(wanted));
  expect(
    await sql(`select count(*)::int from events where company_id = $1 and result = 'done'`, [
      company.id,
    ]),
  ).toEqual([{ count: 900 }]);
});

test('a batch counts its results, offers each failure for one retry, and is its company’s own', async () => {
  const company = await createCompany({ lines: 4 });
  const api = await apiAs(company.email);
  const { batchId } = await api.change(company.lines, NO_ROAMING);
  const progress = () => api.rpc('batch_progress', { p_batch_id: batchId });
  const { rows } = await operator('listOperations', { companyRef: company.ref });
  await operator('settleOperations', {
    rows: [
      { id: rows[0].id, state: 'done' },
      ...rows.slice(2).map(({ id }) => ({ id, state: 'failed', error: 'No answer' })),
    ],
  });

  expect((await allResults(api, batchId)).map(({ line }) => line.msisdn)).toEqual(
    company.lines.map(({ msisdn }) => msisdn).sort(),
  );
  const failures = await allResults(api, batchId, 'failed');
  const [one, other] = failures.map(({ line }) => line);
  expect(failures.map(({ error }) => error)).toEqual(['No answer', 'No answer']);
  expect((await progress()).counts).toEqual({ pending: 1, done: 1, failed: 2 });
  expect((await progress()).retryLineIds.sort()).toEqual(ids([one, other]));

  await api.change([one], NO_ROAMING);
  await api.change([other], { type: 'block', services: { data: true } });
  expect((await progress()).retryLineIds).toEqual([other.id]);

  const outsider = await apiAs((await createCompany()).email);
  for (const name of ['batch_request', 'batch_progress', 'batch_results']) {
    await expect(outsider.rpc(name, { p_batch_id: batchId })).rejects.toMatchObject({
      status: 404,
    });
  }
});

test('a failed tariff change is not offered for a retry after a change to another tariff', async () => {
  const company = await createCompany({ lines: 2 });
  const [changedAgain, untouched] = company.lines;
  const api = await apiAs(company.email);
  const { batchId } = await changeAtShownPrice(api, company.lines, TO_PRO);
  await settlePending(company, 'No answer');

  await changeAtShownPrice(api, [changedAgain], { type: 'tariff', tariffId: 'max' });

  const { retryLineIds } = await api.rpc('batch_progress', { p_batch_id: batchId });
  expect(retryLineIds).toEqual([untouched.id]);
});

test('a failed change to two blocks is not offered for a retry after each is sent separately', async () => {
  const company = await createCompany({ lines: 2 });
  const [bothSent, oneSent] = company.lines;
  const api = await apiAs(company.email);
  const twoBlocks = { type: 'block', services: { roaming: true, data: true } };
  const { batchId } = await api.change(company.lines, twoBlocks);
  await settlePending(company, 'No answer');

  await api.change(company.lines, NO_ROAMING);
  await settlePending(company);
  await api.change([bothSent], { type: 'block', services: { data: true } });

  const { retryLineIds } = await api.rpc('batch_progress', { p_batch_id: batchId });
  expect(retryLineIds).toEqual([oneSent.id]);
});
