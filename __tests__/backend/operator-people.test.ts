import { randomUUID } from 'node:crypto';

import { Webhook } from 'standardwebhooks';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { LOCAL_SECRETS, localProject } from '@/dev/backend/project';
import { localClient } from '@/dev/backend/sessions';
import { createCompany } from '@/dev/fixtures/company';
import { createCoordinator, createStaff, unusedEmail } from '@/dev/fixtures/people';

import { apiAs, apiOf } from '../support/api';

const UNAUTHORIZED = { status: 401 };

const register = ({ ref }, email, fullName = 'Iryna Melnyk') =>
  operator('registerCoordinator', { companyRef: ref, email, fullName });

test('registering again corrects the name and keeps the session', async () => {
  const company = await createCompany();
  const api = await apiAs(company.email);
  const { id, created } = await register(company, ` ${company.email.toUpperCase()} `, 'New Name');
  expect(created).toBe(false);
  expect(await api.rpc('my_profile')).toMatchObject({ id, fullName: 'New Name' });
});

test('an e-mail has one role in one company', async () => {
  const [company, other, staff] = await Promise.all([
    createCompany(),
    createCompany(),
    createStaff('support'),
  ]);
  for (const [attempt, code] of [
    [() => register(other, company.email), 'email_in_use'],
    [() => register(company, staff), 'email_in_use'],
    [
      () => operator('registerStaff', { email: company.email, fullName: 'A', role: 'manager' }),
      'email_in_use',
    ],
    [() => register({ ref: 'nobody' }, unusedEmail()), 'unknown_company'],
    [() => operator('revokeStaff', { email: company.email }), 'unknown_person'],
  ]) {
    await expect(attempt()).rejects.toMatchObject({ code });
  }
});

test('simultaneous registrations leave one coordinator, who can sign in', async () => {
  const company = await createCompany();
  const email = unusedEmail();
  const outcomes = await Promise.allSettled([1, 2, 3, 4].map(() => register(company, email)));
  const { id } = await (await apiAs(email)).rpc('my_profile');
  for (const { value, reason } of outcomes) {
    expect([id, 'registration_in_progress']).toContain(value?.id ?? reason.code);
  }
});

test('a stranger who signed up with the e-mail first is never adopted', async () => {
  const company = await createCompany();
  const login = { email: unusedEmail(), password: randomUUID() };
  const stranger = localClient();
  // Where Auth calls the hook, this is refused, and the stranger has no session at all.
  const strangerId = (await stranger.auth.signUp(login)).data.user?.id;

  await register(company, login.email);
  await expect(apiOf(stranger).invoke('previewChange', {})).rejects.toMatchObject(UNAUTHORIZED);
  expect((await stranger.from('lines').select()).data ?? []).toEqual([]);
  expect((await localClient().auth.signInWithPassword(login)).data.session).toBeNull();

  const api = await apiAs(login.email);
  expect((await api.client.auth.getUser()).data.user.id).not.toBe(strangerId);
  expect((await api.sync()).lines).toHaveLength(1);
});

test('a password that a coordinator sets never signs in', async () => {
  const { email } = await createCompany();
  const password = randomUUID();
  await (await apiAs(email)).client.auth.updateUser({ password });
  expect(
    (await localClient().auth.signInWithPassword({ email, password })).data.session,
  ).toBeNull();
});

test('revocation gives 401 on the next call, for good, and spares colleagues', async () => {
  const company = await createCompany();
  const { email, lines } = company;
  const [api, colleague] = [await apiAs(email), await apiAs(await createCoordinator(company.ref))];

  expect(await operator('revokeCoordinator', { email })).toEqual({ revoked: true });
  await expect(api.sync()).rejects.toMatchObject(UNAUTHORIZED);
  await expect(api.change(lines, { type: 'suspend' })).rejects.toMatchObject(UNAUTHORIZED);
  expect(await operator('revokeCoordinator', { email })).toEqual({ revoked: false });
  expect((await colleague.line(lines[0])).status).toBe('active');

  expect((await register(company, email)).created).toBe(true);
  await expect(api.sync()).rejects.toMatchObject(UNAUTHORIZED);
  expect((await (await apiAs(email)).sync()).lines).toHaveLength(1);
});

test.each([
  ['revokeStaff', {}],
  ['registerStaff', { fullName: 'Roman Savchenko', role: 'support' }],
])('after %s, a former manager leaves the open screens of their company', async (call, fields) => {
  const email = await createStaff('manager');
  const api = await apiAs((await createCompany({ managerEmail: email })).email);
  const { topics } = await api.rpc('pulse');
  await operator(call, { email, ...fields });
  expect((await api.rpc('pulse')).topics.company).toBeGreaterThan(topics.company);
  expect((await api.rpc('my_profile')).company.manager).toBeNull();
});

test('a session ends after 30 days, even with a fresh token', async () => {
  const { email } = await createCompany();
  const api = await apiAs(email);
  const age = (interval) =>
    sql(
      `update auth.sessions set created_at = now() - $2::interval
       where user_id = (select user_id from coordinators where email = $1)`,
      [email, interval],
    );

  await age('29 days 23 hours');
  expect((await api.client.auth.refreshSession()).error).toBeNull();
  expect((await api.sync()).lines).toHaveLength(1);
  await age('30 days 1 minute');
  await expect(api.sync()).rejects.toMatchObject(UNAUTHORIZED);
  await api.client.auth.refreshSession();
  await expect(api.invoke('previewChange', {})).rejects.toMatchObject(UNAUTHORIZED);
});

const HOOK_SECRET = LOCAL_SECRETS.BEFORE_USER_CREATED_SECRET.replace('v1,whsec_', '');

async function postToHook(body, key = HOOK_SECRET, at = new Date()) {
  const id = randomUUID();
  const response = await fetch(`${localProject().url}/functions/v1/beforeUserCreated`, {
    method: 'POST',
    headers: {
      'webhook-id': id,
      'webhook-timestamp': String(Math.floor(at / 1000)),
      'webhook-signature': new Webhook(key).sign(id, at, body),
    },
    body,
  });
  return [response.status, await response.json()];
}

test.each([
  ['that is not JSON', '{', 401],
  ['with no user', '[]', 422],
  ['with a NUL character', JSON.stringify({ user: { email: '\0' } }), 422],
  ['of over 16 MB', ' '.repeat(16 * 1024 * 1024 + 1), 413],
])('the sign-up hook refuses a signed body %s', async (_, body, expectedStatus) => {
  const [status] = await postToHook(body);
  expect(status).toBe(expectedStatus);
});

test('the sign-up hook passes only registered e-mails, and only when Auth has signed the call', async () => {
  const callHook = (email, key, at) => postToHook(JSON.stringify({ user: { email } }), key, at);
  const { email } = await createCompany();
  const refused = [200, { error: { http_code: 403, message: 'Not a registered coordinator' } }];

  expect(await callHook(email.toUpperCase())).toEqual([200, {}]);
  expect(await callHook(unusedEmail())).toEqual(refused);
  expect(await callHook(undefined)).toEqual(refused);
  expect((await callHook(email, btoa('another secret')))[0]).toBe(401);
  expect((await callHook(email, HOOK_SECRET, new Date(Date.now() - 3_600_000)))[0]).toBe(401);
  await operator('revokeCoordinator', { email });
  expect(await callHook(email)).toEqual(refused);
});
