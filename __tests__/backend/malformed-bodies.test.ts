import { randomUUID } from 'node:crypto';

import fc from 'fast-check';
import cloneDeep from 'lodash/cloneDeep';
import set from 'lodash/set';

import { LOCAL_SECRETS, localProject } from '@/dev/backend/project';
import { NEW_ICCID } from '@/dev/fixtures/esim';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { endRateMinute, unusedEmail } from '@/dev/fixtures/people';
import { withdrawGoldenNumbers } from '@/dev/fixtures/sales';
import { sampleAccount } from '@/dev/sample/load';
import { ENDPOINTS } from '@domain/operator/endpoints';

import { busyCompany } from '../support/busy-company';
import { everyCall } from '../support/every-call';

const NEVER_A_BODY = ['', '{', 'null', '[]', '7', '"text"', '{}', '['.repeat(200_000)];
const ODD_VALUES = [
  ...[undefined, null, true, [], {}, [null], { '': 1 }, [[['deep']]]],
  ...[0, -1, 1.5, 2 ** 31, 2 ** 53, 1e308],
  ...['', ' ', '\0', '\uD800', "'; --", '%_\\', 'x'.repeat(10_000), '__proto__'],
  ...['0000-01-01', '2026-02-30', '9999-12-31', '00000000-0000-0000-0000-000000000000'],
];
const VALUES_A_FIELD = 4;

let busy, targets;

function operatorBodies({ company, offer, freeNumber }) {
  const [line] = company.lines;
  const person = { email: unusedEmail(), fullName: 'Taras Bondar' };
  const staff = { ...person, email: unusedEmail(), role: 'support' };
  const query = { companyRef: company.ref, after: 0, limit: 10 };
  const item = { id: randomUUID(), name: 'Withdrawn' };
  const rows = (...list) => ({ rows: list });
  return {
    // All companies share the catalogue, so its rows are broken only in the fields named here.
    feedTariffs: [rows({ ...item, monthlyFee: 1, allowedForCorporate: false }), /Fee|name/],
    feedServices: [rows({ ...item, fee: 1, feePeriod: 'once', available: false }), /fee|name/],
    feedOffers: [rows(offer), /kind|title|Until|Id|Fee/],
    feedGoldenNumbers: [rows({ msisdn: freeNumber, category: 'gold', oneTimeFee: 1 })],
    feedCompanies: [rows({ ref: company.ref, name: 'A', taxCode: '00032945', legalAddress: 'B' })],
    feedAccounts: [rows(sampleAccount(company.ref, line.row.accountNumber))],
    feedLines: [rows({ ...line.row, services: [], remainingSms: 1, monthlyLimit: 1 })],
    feedTransactions: [rows(charge(line, 100, { quantity: 1 }), topUp(line.row, 100))],
    registerCoordinator: [{ ...person, companyRef: company.ref, language: 'en' }],
    revokeCoordinator: [{ email: person.email }],
    registerStaff: [staff],
    revokeStaff: [{ email: staff.email }],
    listOperations: [query],
    settleOperations: [rows({ id: randomUUID(), state: 'failed', error: 'No capacity' })],
    listEsims: [{ ...query, state: 'ready' }],
    reportEsimInstalled: [{ id: randomUUID(), iccid: NEW_ICCID }],
    readHealth: [{}],
  };
}

beforeAll(async () => {
  busy = await busyCompany();
  const bodies = operatorBodies(busy);
  const ofPeople = everyCall(busy)
    .filter(({ kind }) => kind === 'write')
    .map(async ({ by, name, input }) => ({
      path: name,
      token: (await by.client.auth.getSession()).data.session.access_token,
      good: () => ({ ...cloneDeep(input), key: randomUUID() }),
    }));
  const ofOperator = Object.entries(ENDPOINTS).map(([name, { method, path }]) => ({
    method,
    path: `operator${path}`,
    token: LOCAL_SECRETS.OPERATOR_API_SECRET,
    good: () => cloneDeep(bodies[name][0]),
    fields: bodies[name][1],
  }));
  const reportStep = {
    path: 'buildReport/step',
    token: LOCAL_SECRETS.TICK_SECRET,
    good: () => ({ reportId: randomUUID() }),
  };
  targets = [...(await Promise.all(ofPeople)), ...ofOperator, reportStep];
});

afterEach(() => endRateMinute(busy.company));
afterAll(withdrawGoldenNumbers);

async function send({ method = 'POST', path, token }, body) {
  const query = method === 'GET' ? `?${new URLSearchParams(JSON.parse(body))}` : '';
  const response = await fetch(`${localProject().url}/functions/v1/${path}${query}`, {
    method,
    headers: { apikey: localProject().publishableKey, Authorization: `Bearer ${token}` },
    body: query ? undefined : body,
  });
  return { status: response.status, error: (await response.json())?.error };
}

const withBodies = () => targets.filter(({ method }) => method !== 'GET');

function pathsIn(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) => [
    [key],
    ...pathsIn(inner).map((path) => [key, ...path]),
  ]);
}

test('every function refuses what is not a body, and says why', async () => {
  for (const target of withBodies()) {
    const answers = await Promise.all(NEVER_A_BODY.map((body) => send(target, body)));
    const refusals = new Set(answers.map(({ status, error }) => `${status} ${error?.code}`));
    expect([target.path, ...refusals]).toEqual([
      target.path,
      '400 invalid_json',
      '422 invalid_request',
    ]);
  }
});

test('no odd value in any field of any function gives a 500', async () => {
  const faults = [];
  let seed = 1;
  for (const target of targets) {
    await endRateMinute(busy.company);
    const paths = pathsIn(target.good()).filter((path) => target.fields?.test(path.join()) ?? true);
    for (const path of paths) {
      const size = { minLength: VALUES_A_FIELD, maxLength: VALUES_A_FIELD };
      const [values] = fc.sample(fc.shuffledSubarray(ODD_VALUES, size), {
        seed: seed++,
        numRuns: 1,
      });
      const tries = values.map(async (value) => {
        const { status, error } = await send(
          target,
          JSON.stringify(set(target.good(), path, value)),
        );
        if (status === 200 || (status < 500 && error.code !== 'too_many_requests')) return;
        faults.push(
          `${target.path} ${path.join('.')}=${JSON.stringify(value)?.slice(0, 40)}: ${status}`,
        );
      });
      await Promise.all(tries);
    }
  }
  expect(faults).toEqual([]);
});

test('every function refuses a body over 16 MB, and names the limit', async () => {
  const maxBytes = 16 * 1024 * 1024;
  const body = Buffer.alloc(maxBytes + 1, ' ');
  for (const target of withBodies()) {
    expect([target.path, await send(target, body)]).toEqual([
      target.path,
      { status: 413, error: { code: 'too_large', details: { maxBytes } } },
    ]);
  }
});
