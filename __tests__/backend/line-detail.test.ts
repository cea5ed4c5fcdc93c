import { sql } from '@/dev/backend/database';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { createOffer } from '@/dev/fixtures/sales';
import { feedLedger, recentMonths } from '@/dev/sample/load';

import { apiAs, changeAtShownPrice } from '../support/api';

test('charges are summed by category and cut at midnight in Kyiv', async () => {
  const company = await createCompany({ lines: 2 });
  const [line, neighbour] = company.lines;
  const api = await apiAs(company.email);
  const months = recentMonths(6);
  const [{ start }] = await sql(`select $1::timestamp at time zone 'Europe/Kyiv' as start`, [
    months[5],
  ]);
  await feedLedger([
    charge(line, 9900, { postedAt: new Date(start - 1000).toISOString() }),
    charge(line, 15_000, { postedAt: start.toISOString() }),
    charge(line, 20_000, { category: 'roaming' }),
    charge(line, 6740, { category: 'roaming' }),
    charge(line, -2550, { category: 'correction' }),
    charge(neighbour, 77_700),
  ]);

  const detail = await api.rpc('line_detail', { p_line_id: line.id });
  expect(detail.charges).toEqual([
    { category: 'roaming', amount: 26_740 },
    { category: 'subscription', amount: 15_000 },
    { category: 'correction', amount: -2550 },
  ]);
  expect(detail.months).toEqual(
    [0, 0, 0, 0, 9900, 39_190].map((amount, index) => ({ month: months[index], amount })),
  );
  expect((await api.line(line)).monthSpend).toBe(39_190);
});

test('history has each change once, newest first, and ends when the line is closed', async () => {
  const company = await createCompany({ lines: [{ monthlyLimit: 100 }] });
  const [line] = company.lines;
  const api = await apiAs(company.email);
  const ofLine = { p_line_id: line.id };
  await api.change([line], { type: 'suspend' });
  await settlePending(company, 'No answer');
  await feedLedger([charge(line, 15_000)]);
  await refeedLine(line, { tariffId: 'max' });
  for (let count = 1; count <= 19; count += 1) {
    const notes = { label: `Courier ${count}` };
    await api.write('saveNotes', { kind: 'notes', rows: [{ lineId: line.id, notes }] });
  }
  await api.change([line], { type: 'block', services: { data: true } });

  const first = await api.rpc('line_history', ofLine);
  expect(first.rows.map(({ kind, state }) => `${kind} ${state}`)).toEqual([
    'block pending',
    ...Array(19).fill('notes done'),
  ]);
  expect(await api.rpc('line_history', { ...ofLine, p_cursor: first.next })).toMatchObject({
    rows: [
      { kind: 'feed', author: null, before: { tariffId: 'start' }, after: { tariffId: 'max' } },
      { kind: 'suspend', author: 'Oksana Hnatiuk', state: 'failed', error: 'No answer' },
    ],
    next: null,
  });

  await refeedLine(line, { status: 'closed' });
  for (const name of ['line_detail', 'line_history']) {
    await expect(api.rpc(name, ofLine)).rejects.toMatchObject({ code: 'not_found' });
  }
});

describe('a failed roaming block', () => {
  async function failBlockThenRequest(services) {
    const company = await createCompany();
    const api = await apiAs(company.email);
    await api.change(company.lines, { type: 'block', services: { roaming: true } });
    await settlePending(company, 'No answer');
    await api.change(company.lines, { type: 'block', services });
    const { operations } = await api.rpc('line_detail', { p_line_id: company.lines[0].id });
    const { failed } = await api.rpc('unfinished_changes');
    return { detailStates: operations.map(({ state }) => state), failedCount: failed?.count ?? 0 };
  }

  test('stays listed after a block of something else', async () => {
    expect(await failBlockThenRequest({ premiumSms: true })).toEqual({
      detailStates: ['pending', 'failed'],
      failedCount: 1,
    });
  });

  test('is no longer listed after a block that includes roaming', async () => {
    expect(await failBlockThenRequest({ premiumSms: true, roaming: true })).toEqual({
      detailStates: ['pending'],
      failedCount: 0,
    });
  });
});

test.each([
  { laterKind: 'bundle', failedCount: 1 },
  { laterKind: 'discount', failedCount: 0 },
])(
  'a failed discount offer followed by a $laterKind offer counts as $failedCount failed',
  async ({ laterKind, failedCount }) => {
    const company = await createCompany();
    const api = await apiAs(company.email);
    const failedOffer = await createOffer(company, 'discount');
    const laterOffer = await createOffer(company, laterKind);
    await changeAtShownPrice(api, company.lines, { type: 'offer', offerId: failedOffer.id });
    await settlePending(company, 'No answer');

    await changeAtShownPrice(api, company.lines, { type: 'offer', offerId: laterOffer.id });

    const { failed } = await api.rpc('unfinished_changes');
    expect(failed?.count ?? 0).toBe(failedCount);
  },
);
