import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { createCoordinator, createStaff } from '@/dev/fixtures/people';
import { feedLines } from '@/dev/sample/load';
import { kyivDay } from '@domain/kyiv-time';

import { allPages, apiAs } from '../support/api';

const SUSPEND = { type: 'suspend' };
const BAR_ROAMING = { type: 'block', services: { roaming: true } };
const DONE = { state: 'done' };

async function managedCompany(lines) {
  const managerEmail = await createStaff('manager');
  const company = await createCompany({ managerEmail, lines });
  return { company, api: await apiAs(company.email), manager: await apiAs(managerEmail) };
}

test('Activity has one entry for each batch, import, feed change and threshold', async () => {
  const company = await createCompany({ lines: 3 });
  const [first, second, third] = company.lines;
  const api = await apiAs(company.email);
  const colleague = await apiAs(await createCoordinator(company.ref, 'Ivan Koval'));

  const { batchId } = await api.change([first, second], BAR_ROAMING);
  await sql(`update batches set created_at = '2026-03-31T21:30Z' where id = $1`, [batchId]);
  await settlePending(company, 'Network is busy');
  await colleague.write('saveNotes', {
    kind: 'import',
    fileName: 'hires.xlsx',
    rows: [second, third].map(({ id, msisdn }) => ({ lineId: id, notes: { label: msisdn } })),
  });
  await refeedLine(third, { tariffId: 'pro' });
  await api.write('setBalanceThreshold', { accountId: company.accounts[0].id, threshold: 500 });
  await colleague.change([first], SUSPEND);

  const entries = (filter) => allPages(api, 'activity', { p_filter: filter });
  expect(await entries({})).toMatchObject([
    {
      kind: 'suspend',
      author: 'Ivan Koval',
      line: { id: first.id },
      before: { status: 'active' },
      counts: { pending: 1 },
    },
    {
      kind: 'threshold',
      author: 'Oksana Hnatiuk',
      before: { threshold: null },
      after: { threshold: 500 },
    },
    { kind: 'feed', author: null, before: { tariffId: 'start' }, after: { tariffId: 'pro' } },
    { kind: 'import', fileName: 'hires.xlsx', line: null, counts: { done: 2 } },
    { id: batchId, lineCount: 2, counts: { failed: 2, done: 0 }, error: 'Network is busy' },
  ]);
  expect((await entries({ kinds: ['import'] }))[0].after).toEqual({});
  expect((await entries({ lineId: second.id }))[0].after).toEqual({ label: second.msisdn });

  const [ivan] = await api.rpc('activity_authors');
  for (const [filter, kinds] of [
    [{ results: ['failed', 'pending'] }, ['suspend', 'block']],
    [{ results: ['done'] }, ['threshold', 'feed', 'import']],
    [{ kinds: ['feed', 'block'], people: [] }, ['feed', 'block']],
    [{ people: [ivan.id] }, ['suspend', 'import']],
    [{ people: ['operator'] }, ['feed']],
    [{ lineId: third.id }, ['feed', 'import']],
    [{ from: '2026-04-01', to: '2026-04-01' }, ['block']],
    [{ from: '2026-03-01', to: '2026-03-31' }, []],
  ]) {
    expect((await entries(filter)).map(({ kind }) => kind)).toEqual(kinds);
  }

  expect(await api.rpc('unfinished_changes')).toMatchObject({
    failed: { count: 2, since: kyivDay(Date.now()) },
    pending: [{ count: 1 }],
  });
  await api.change([second], BAR_ROAMING);
  expect((await api.rpc('unfinished_changes')).failed.count).toBe(1);
});

test('pages of Activity and of the queue neither skip nor repeat', async () => {
  const { company, api, manager } = await managedCompany(50);
  const ids = (lines) => lines.map(({ id }) => id).sort();
  const readAt = new Date().toISOString();
  await feedLines(company.lines.map(({ row }) => ({ ...row, readAt, tariffId: 'pro' })));
  const batchIds = [(await api.change(company.lines, BAR_ROAMING)).batchId];
  for (const line of company.lines.slice(0, 20)) {
    batchIds.push((await api.change([line], SUSPEND)).batchId);
  }

  const entries = (await allPages(api, 'activity')).reverse();
  expect(ids(entries.slice(0, 50).map(({ line }) => line))).toEqual(ids(company.lines));
  expect(entries.slice(50).map(({ id }) => id)).toEqual(batchIds);

  expect((await allPages(manager, 'queued_batches')).map(({ id }) => id)).toEqual(batchIds);
  const operations = await allPages(manager, 'queued_operations', { p_batch_id: batchIds[0] });
  expect(ids(operations.map(({ line }) => line))).toEqual(ids(company.lines));
});

test('a manager fails one line of a batch and completes the rest, once', async () => {
  const { company, api, manager } = await managedCompany(3);
  const { batchId } = await api.change(
    company.lines,
    { type: 'tariff', tariffId: 'pro' },
    { monthlyDifference: 45_000 },
  );
  const [refused] = await allPages(manager, 'queued_operations', { p_batch_id: batchId });
  const fail = (error) =>
    manager.write('settleBatch', {
      batchId,
      operationId: refused.id,
      result: { state: 'failed', error },
    });

  await expect(fail('  ')).rejects.toMatchObject({ status: 422 });
  expect(await fail('Under contract')).toEqual({ settled: 1 });
  expect(await allPages(manager, 'queued_batches')).toMatchObject([
    { company: company.name, lineCount: 3, pendingCount: 2, price: { monthlyDifference: 30_000 } },
  ]);

  const rest = { key: randomUUID(), batchId, result: DONE };
  expect(await manager.write('settleBatch', rest)).toEqual({ settled: 2 });
  expect(await manager.write('settleBatch', rest)).toEqual({ settled: 2 });
  await expect(fail('Too late')).rejects.toMatchObject({ code: 'change_already_settled' });

  expect(await allPages(manager, 'queued_batches')).toEqual([]);
  const { lines } = await api.sync();
  expect(lines.filter(({ tariffId }) => tariffId !== 'pro')).toMatchObject([
    { id: refused.line.id },
  ]);
  expect(await allPages(api, 'activity')).toMatchObject([
    { counts: { pending: 0, done: 2, failed: 1 }, error: 'Under contract' },
  ]);
});

test('only the company’s own manager sees or settles its changes', async () => {
  const { company, api } = await managedCompany(1);
  const { batchId } = await api.change(company.lines, SUSPEND);
  const otherManager = await apiAs(await createStaff('manager'));
  const support = await apiAs(await createStaff('support'));

  expect(await allPages(otherManager, 'queued_batches')).toEqual([]);
  await expect(support.rpc('queued_batches')).rejects.toMatchObject({ status: 403 });
  for (const [caller, status] of [
    [otherManager, 404],
    [support, 403],
    [api, 403],
  ]) {
    await expect(caller.rpc('queued_operations', { p_batch_id: batchId })).rejects.toMatchObject({
      status,
    });
    await expect(caller.write('settleBatch', { batchId, result: DONE })).rejects.toMatchObject({
      status,
    });
  }
  expect(await settlePending(company)).toHaveLength(1);
});
