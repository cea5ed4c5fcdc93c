import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';

import { apiAs } from '../support/api';

const TO_PRO = [{ type: 'tariff', tariffId: 'pro' }, { monthlyDifference: 15_000 }];

async function oneLine(fields = {}) {
  const company = await createCompany({ lines: [fields] });
  return { company, line: company.lines[0], api: await apiAs(company.email) };
}

test('of 20 simultaneous tariff changes on one line, one is accepted', async () => {
  const { company, line, api } = await oneLine();
  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => api.change([line], ...TO_PRO)),
  );
  expect(outcomes.filter((outcome) => outcome.accepted === 1)).toHaveLength(1);
  expect(outcomes.filter((outcome) => outcome.skipped.change_in_progress)).toHaveLength(19);
  expect(await api.line(line)).toMatchObject({ tariffId: 'start', pending: ['tariff'] });

  expect(await settlePending(company)).toHaveLength(1);
  expect(await api.line(line)).toMatchObject({ tariffId: 'pro', pending: [] });
});

test('a change retried after a lost reply is one operation, with the first result', async () => {
  const { company, line, api } = await oneLine();
  const key = randomUUID();
  const [first, ...retries] = await Promise.all(
    [1, 2, 3].map(() => api.change([line], ...TO_PRO, key)),
  );
  expect(first.accepted).toBe(1);
  expect(retries).toEqual([first, first]);
  expect(await settlePending(company)).toHaveLength(1);
  await expect(api.change([line], { type: 'suspend' }, {}, key)).rejects.toMatchObject({
    code: 'key_reused',
  });
});

test('a change is refused at a price other than the one shown, or when not on offer', async () => {
  const { company, line, api } = await oneLine();
  await expect(api.change([line], TO_PRO[0], { monthlyDifference: 14_999 })).rejects.toMatchObject({
    code: 'price_changed',
    details: { monthlyDifference: 15_000 },
  });
  for (const change of [
    { type: 'tariff', tariffId: 'classic' },
    { type: 'service', services: { fax: true } },
    { type: 'service', services: { roaming: true } },
    { type: 'block', services: { europe: true } },
  ]) {
    await expect(api.change([line], change)).rejects.toMatchObject({ code: 'not_offered' });
  }
  expect(await settlePending(company)).toEqual([]);
});

test('an operation holds only the toggles that change, and is priced by them', async () => {
  const { company, line, api } = await oneLine({ services: ['voicemail', 'extra-data'] });
  const services = { voicemail: false, 'extra-data': true, europe: true, 'hidden-number': true };
  await api.change(
    [line],
    { type: 'service', services },
    { monthlyDifference: 16_500, oneTimeFee: 5000 },
  );
  await api.change([line], { type: 'block', services: { roaming: true } });

  expect((await settlePending(company)).map((operation) => operation.payload)).toEqual([
    { services: { voicemail: false, europe: true, 'hidden-number': true } },
    { services: { roaming: true } },
  ]);
  const { serviceIds, status } = await api.line(line);
  expect(serviceIds.sort()).toEqual(['europe', 'extra-data', 'hidden-number', 'roaming']);
  expect(status).toBe('active');
});

test('forwarding targets are normalised, and a line cannot forward to itself', async () => {
  const busy = { target: '+380442000100' };
  const { company, line, api } = await oneLine({ forwarding: { busy, unreachable: busy } });
  const forward = (forwarding) => api.change([line], { type: 'forwarding', forwarding });

  expect((await forward({ always: { target: line.msisdn.slice(3) } })).skipped).toEqual({
    forward_to_self: [line.id],
  });
  await expect(forward({ always: { target: '112' } })).rejects.toMatchObject({ status: 422 });
  await expect(forward({ noAnswer: { ...busy, delaySec: 31 } })).rejects.toMatchObject({
    status: 422,
  });

  await forward({ noAnswer: { target: '067 123 45 67', delaySec: 7 }, unreachable: null });
  await settlePending(company);
  expect((await api.line(line)).forwarding).toEqual({
    busy,
    noAnswer: { target: '+380671234567', delaySec: 7 },
  });
});

test('suspend is pending until confirmed, is not held up, and a failure restores the status', async () => {
  const { company, line, api } = await oneLine();
  await api.change([line], ...TO_PRO);
  await api.change([line], { type: 'suspend' });
  expect((await api.line(line)).status).toBe('pending');
  await settlePending(company, 'The switch did not answer');
  expect(await api.line(line)).toMatchObject({ status: 'active', tariffId: 'start' });

  await api.change([line], { type: 'suspend', reason: 'lostOrStolen' });
  await settlePending(company);
  expect(await api.line(line)).toMatchObject({ status: 'suspended', simLost: true });
  await refeedLine(line, { status: 'suspended', iccid: '89380990000000000010' });
  expect((await api.line(line)).simLost).toBe(false);
});

test.each([
  ['suspended', 'tariff', 'line_suspended'],
  ['suspended', 'suspend', 'line_suspended'],
  ['active', 'resume', 'line_active'],
  ['blocked', 'resume', 'line_blocked'],
  ['pending', 'suspend', 'line_pending'],
])('a line that is %s refuses %s', async (status, type, reason) => {
  const { line, api } = await oneLine({ status, blockedReason: 'Debt' });
  expect((await api.change([line], { type, tariffId: 'pro' })).skipped).toEqual({
    [reason]: [line.id],
  });
});

test('a feed read before a confirmed change does not undo it', async () => {
  const { company, line, api } = await oneLine();
  const readAt = new Date().toISOString();
  await api.change([line], { type: 'suspend' });
  await settlePending(company);
  expect(await refeedLine(line, { status: 'active', readAt })).toEqual({
    changed: 0,
    stale: [line.row.ref],
  });
  expect((await api.line(line)).status).toBe('suspended');
});

test('a label is trimmed, counted in code points, logged, and safe from feeds', async () => {
  const { line, api } = await oneLine({ status: 'suspended' });
  const save = (label, seen) =>
    api.write('saveNotes', { kind: 'notes', rows: [{ lineId: line.id, notes: { label }, seen }] });

  await expect(save('x'.repeat(61))).rejects.toMatchObject({ status: 422 });
  await save(`  ${'📦'.repeat(60)} `);
  await expect(save('Mine', { label: null })).rejects.toMatchObject({ code: 'changed_since' });
  await refeedLine(line, { label: 'From billing', tariffId: 'max', services: ['roaming'] });
  expect((await api.line(line)).label).toBe('📦'.repeat(60));
  await save(' ');

  expect(
    await sql('select kind, before, after from events where line_id = $1 order by id', [line.id]),
  ).toEqual([
    { kind: 'notes', before: { label: null }, after: { label: '📦'.repeat(60) } },
    {
      kind: 'feed',
      before: { tariffId: 'start', services: { roaming: false } },
      after: { tariffId: 'max', services: { roaming: true } },
    },
    { kind: 'notes', before: { label: '📦'.repeat(60) }, after: { label: null } },
  ]);
});

test('1,001 lines are all listed and all changed', async () => {
  const company = await createCompany({ lines: 1001 });
  const api = await apiAs(company.email);
  expect((await api.change(company.lines, { type: 'suspend' })).accepted).toBe(1001);
  expect(await settlePending(company)).toHaveLength(1001);
  const { lines } = await api.sync(null, 400);
  expect(
    new Set(lines.filter((line) => line.status === 'suspended').map((line) => line.id)).size,
  ).toBe(1001);
});
