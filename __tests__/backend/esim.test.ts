import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { createCompany, refeedLine, settlePending } from '@/dev/fixtures/company';
import { ageCodes, EID, NEW_ICCID } from '@/dev/fixtures/esim';
import { createCoordinator } from '@/dev/fixtures/people';
import { formatEid } from '@domain/esim';

import { apiAs } from '../support/api';

async function holder(fields = {}) {
  const company = await createCompany({ lines: [fields] });
  const [line] = company.lines;
  const api = await apiAs(company.email);
  return {
    company,
    line,
    api,
    order: (body, by = api) => by.write('createEsim', { lineId: line.id, eid: EID, ...body }),
    latest: async () => (await api.rpc('esim_of_line', { p_line_id: line.id })).activation,
    listed: async (state) => (await operator('listEsims', { companyRef: company.ref, state })).rows,
  };
}

async function withReadyCode() {
  const it = await holder();
  await it.order();
  await settlePending(it.company);
  return it;
}

const refused = (promise, code) => expect(promise).rejects.toMatchObject({ code });
const install = (id, iccid = NEW_ICCID) => operator('reportEsimInstalled', { id, iccid });

test('a code is ready once the operator confirms, and the SIM changes once it is installed', async () => {
  const { company, line, api, order, latest, listed } = await holder();
  const request = { key: randomUUID(), eid: formatEid(EID) };
  expect(await order(request)).toEqual(await order(request));
  await refused(order(), 'change_in_progress');
  expect(await latest()).toMatchObject({ state: 'pending', activationCode: null, expiresAt: null });

  const [{ id, eid, matchingId }, ...others] = await listed('pending');
  expect([eid, others]).toEqual([EID, []]);
  expect(matchingId).toMatch(/^[A-Z2-9]{5}(-[A-Z2-9]{5}){3}$/);
  await refused(install(id), 'esim_not_confirmed');

  await settlePending(company);
  const ready = await latest();
  expect(ready.activationCode).toBe(`LPA:1$smdp.liniya.test$${matchingId}`);
  expect((Date.parse(ready.expiresAt) - Date.now()) / 3_600_000).toBeCloseTo(24, 1);
  expect(await api.line(line)).toMatchObject({ simType: 'physical', iccid: line.row.iccid });

  expect([await install(id), await install(id)]).toEqual([{ changed: 1 }, { changed: 0 }]);
  await refused(install(id, line.row.iccid), 'esim_has_other_iccid');
  await refused(install(randomUUID()), 'unknown_activation');
  expect(await latest()).toMatchObject({ state: 'installed', activationCode: null });
  expect(await api.line(line)).toMatchObject({ simType: 'esim', iccid: NEW_ICCID });
  expect((await operator('feedLines', { rows: [line.row] })).stale).toEqual([line.row.ref]);
});

test('a code is kept out of history and retries, and from other companies', async () => {
  const { company, line, api, latest } = await withReadyCode();
  const [{ kept }] = await sql(
    `select concat(
       (select json_agg(t) from operations t where company_id = $1),
       (select json_agg(t) from batches t where company_id = $1),
       (select json_agg(t) from events t where company_id = $1),
       (select json_agg(t) from notifications t where company_id = $1),
       (select json_agg(t) from private.write_results t
        where actor_id in (select id from coordinators where company_id = $1))
     ) as kept`,
    [company.id],
  );
  expect(kept).toContain(EID);
  expect(kept).not.toContain((await latest()).activationCode.split('$')[2]);
  expect((await api.client.from('esim_activations').select()).data).toBeNull();

  const other = await holder();
  await refused(other.api.rpc('esim_of_line', { p_line_id: line.id }), 'not_found');
  await refused(other.order({ lineId: line.id }), 'not_found');
});

test('an order needs 32 digits and an active line, and the operator may refuse it', async () => {
  const { company, line, order, latest, listed } = await holder({ status: 'suspended' });
  await refused(order(), 'line_suspended');
  await refeedLine(line, { status: 'active' });
  for (const eid of [EID.slice(1), `${EID}0`, EID.replace('8', 'B')]) {
    await refused(order({ eid }), 'invalid_request');
  }
  await order({ eid: EID.replace(/5$/, '4') });
  await settlePending(company, 'Unknown device');
  expect(await latest()).toMatchObject({ activationCode: null, error: 'Unknown device' });
  expect([await listed('pending'), await listed('voided')]).toEqual([[], []]);
});

test('a code expires after 24 hours, and a new one can be issued', async () => {
  const { company, line, order, latest, listed } = await withReadyCode();
  await ageCodes(line, 24 * 60 - 5);
  const first = await latest();
  expect(first.state).toBe('ready');
  await ageCodes(line, 5);
  expect(await latest()).toMatchObject({ state: 'expired', activationCode: null });

  await order();
  await settlePending(company);
  const second = await latest();
  expect(second.state).toBe('ready');
  expect(second.activationCode).not.toBe(first.activationCode);
  expect(await listed('voided')).toEqual([]);
});

test('a new code, a suspension and revoking whoever ordered it each void an unused code', async () => {
  const { company, line, api, order, latest, listed } = await withReadyCode();
  const email = await createCoordinator(company.ref);
  await order({}, await apiAs(email));
  await operator('revokeCoordinator', { email });
  expect(await listed('pending')).toEqual([]);
  await settlePending(company);
  expect(await latest()).toMatchObject({ state: 'expired', activationCode: null });

  await order();
  await settlePending(company);
  await api.change([line], { type: 'suspend' });
  expect((await latest()).activationCode).toBeNull();
  await settlePending(company);
  await refeedLine(line, { status: 'active' });
  expect(await latest()).toMatchObject({ state: 'expired', activationCode: null });

  const voided = await listed('voided');
  expect(voided.map((it) => it.voidReason)).toEqual([
    'newCode',
    'coordinatorRevoked',
    'lineStopped',
  ]);
  await install(voided[2].id);
  expect((await api.line(line)).simType).toBe('esim');
});

test('an installed eSIM is not shown once the operator has replaced the SIM', async () => {
  const { line, latest } = await withReadyCode();
  await install((await latest()).id);

  await refeedLine(line, { simType: 'physical', iccid: line.row.iccid });

  expect(await latest()).toBeNull();
});
