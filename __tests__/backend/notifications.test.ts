import { sql } from '@/dev/backend/database';
import { mailTo, refuseMailTo } from '@/dev/backend/mailbox';
import { operator } from '@/dev/backend/operator';
import { tick, tickUntil } from '@/dev/backend/tick';
import { say } from '@/dev/fixtures/chat';
import { createCompany, settlePending } from '@/dev/fixtures/company';
import { charge } from '@/dev/fixtures/ledger';
import { createCoordinator, createStaff } from '@/dev/fixtures/people';
import { noticeSchema } from '@domain/notification';
import { wordNotice } from '@domain/notification-wording';

import { apiAs } from '../support/api';

const OF_READER = `notification_id in (
  select n.id from notifications n join coordinators c on c.id = n.coordinator_id where email = $1
)`;
const outboxOf = (email) =>
  sql(
    `select attempts, last_error, extract(epoch from due_at - now())::int as wait
     from private.outbox where ${OF_READER}`,
    [email],
  );
const makeDue = (email) =>
  sql(`update private.outbox set due_at = now(), last_error = null where ${OF_READER}`, [email]);

/** Ticks until each of the reader's mails has been tried. Other tests share the outbox. */
async function mailOf(email) {
  await tickUntil(`the outbox of ${email}`, async () =>
    (await outboxOf(email)).every((row) => row.last_error),
  );
  return mailTo(email);
}

async function bellOf(api) {
  const { rows } = await api.rpc('list_notifications');
  return rows.map((row) => ({ ...row, ...wordNotice(noticeSchema.parse(row.notice), 'en') }));
}

const notifyMany = (company, count) =>
  `select private.notify('${company.id}', 'documents', 'documentToSign',
     jsonb_build_object('title', 'Act ' || n), '/documents') from generate_series(1, ${count}) n`;

async function signedIn(options) {
  const company = await createCompany(options);
  return { company, api: await apiAs(company.email), ...company };
}

const saveNotes = (api, lines, notes) =>
  api.write('saveNotes', { kind: 'notes', rows: lines.map(({ id }) => ({ lineId: id, notes })) });

let support;
beforeAll(async () => {
  support = await apiAs(await createStaff('support'));
});

test('a batch gives its author one notice and one mail, once its last line is settled', async () => {
  const { api, ref, email, lines } = await signedIn({ lines: 3 });
  const colleague = await createCoordinator(ref);
  const { batchId } = await api.change(lines, { type: 'suspend' });
  const [first, ...rest] = (await operator('listOperations', { companyRef: ref })).rows;
  await operator('settleOperations', { rows: [{ id: first.id, state: 'failed', error: 'Busy' }] });
  expect(await bellOf(api)).toEqual([]);

  const done = { rows: rest.map(({ id }) => ({ id, state: 'done' })) };
  await operator('settleOperations', done);
  await operator('settleOperations', done);
  expect(await bellOf(api)).toMatchObject([
    {
      title: 'Suspension: partly done',
      lines: ['Numbers changed: 2', 'Numbers not changed: 1', 'Busy'],
      path: `/activity/${batchId}`,
    },
  ]);
  expect(await mailOf(email)).toMatchObject([
    { subject: 'Suspension: partly done', text: expect.stringContaining(`/activity/${batchId}`) },
  ]);
  expect(await mailOf(colleague)).toEqual([]);
});

test('a feed that crosses 150 limits in two calls is one notice, and a low balance another', async () => {
  const { api, email, lines, accounts } = await signedIn({ lines: 151 });
  await saveNotes(api, lines, { monthlyLimit: 10_000 });
  const spend = (some, amount) =>
    operator('feedTransactions', { rows: some.map((line) => charge(line, amount)) });
  await spend(lines.slice(0, 100), 9_000);
  // Keeps the mail from the ticks of other tests, unless one of them has already taken it.
  const held = await sql(
    `update private.outbox set due_at = now() + '1 hour'
     where attempts = 0 and ${OF_READER} returning 1`,
    [email],
  );
  await spend(lines.slice(90, 150), 11_000);
  const [reached, near] = ['Numbers at their limit: 60', 'Numbers near their limit: '];
  expect((await bellOf(api)).map((notice) => notice.lines)).toEqual(
    held.length ? [[reached, `${near}90`]] : [[reached], [`${near}100`]],
  );
  await makeDue(email);
  expect((await mailOf(email)).at(-1).text).toContain('/numbers?flag=overLimit');

  await api.write('setBalanceThreshold', { accountId: accounts[0].id, threshold: 0 });
  await spend([lines[150]], 8_000);
  const [low, limit] = (await bellOf(api)).slice(0, 2).sort((a, b) => (a.path < b.path ? -1 : 1));
  expect(limit).toMatchObject({ path: `/numbers/${lines[150].id}` });
  expect(limit.lines[1]).toBe('Spent 80.00\u00A0UAH of 100.00\u00A0UAH');
  expect(low).toMatchObject({ path: `/accounts/${accounts[0].id}` });
  expect(low.lines[0]).toBe('Balance: −15,680.00\u00A0UAH');
  const subjects = (await mailOf(email)).slice(-2).map((mail) => mail.subject);
  expect(subjects.sort()).toEqual([low.title, 'Monthly limit almost reached']);
});

test('mail is in each reader’s language, and what people typed stays text', async () => {
  const { company, api, ref, email } = await signedIn();
  const colleague = await createCoordinator(ref);
  await api.rpc('set_my_language', { p_language: 'uk' });
  const typed = '<a href="/x">Ґанок</a> & {{name}}\n.\nBcc: someone';
  await say(support, company, typed);

  const [mail] = await mailOf(email);
  expect(mail.subject).toBe('Відповідь від підтримки');
  expect(mail.text.replaceAll('\r\n', '\n')).toContain(typed);
  expect(mail.html).toContain('&lt;a href=&quot;/x&quot;&gt;Ґанок&lt;/a&gt; &amp; {{name}}');
  expect(mail.html.match(/<a href="[^"]*"/g)).toEqual([expect.stringMatching(/\/chat"$/)]);
  expect(await mailOf(colleague)).toMatchObject([{ subject: 'Support has replied' }]);
});

test('chat replies are one notice, which reading the chat withdraws for that reader', async () => {
  const { company, api, ref, email } = await signedIn();
  const colleague = await apiAs(await createCoordinator(ref));
  await say(support, company, 'One moment');
  await say(support, company, 'All set');
  await api.rpc('mark_chat_read', { p_position: 1 });
  expect(await bellOf(api)).toMatchObject([{ lines: ['All set'], path: '/chat' }]);

  await api.rpc('mark_chat_read', { p_position: 2 });
  expect(await bellOf(api)).toEqual([]);
  expect(await outboxOf(email)).toEqual([]);
  expect(await bellOf(colleague)).toHaveLength(1);
});

test('a category that is off is silent for that reader alone, until it is on again', async () => {
  const { company, api, ref, email, lines } = await signedIn();
  const colleague = await createCoordinator(ref);
  await api.rpc('switch_category', { p_category: 'chat', p_on: false });
  await say(support, company, 'Unheard');
  await api.change(lines, { type: 'suspend' });
  await settlePending(company, 'The switch is busy');
  expect(await bellOf(api)).toMatchObject([{ title: 'Suspension: failed' }]);
  expect(await mailOf(email)).toMatchObject([{ subject: 'Suspension: failed' }]);
  expect(await mailOf(colleague)).toMatchObject([{ subject: 'Support has replied' }]);

  await api.rpc('switch_category', { p_category: 'chat', p_on: true });
  await say(support, company, 'Heard');
  expect(await bellOf(api)).toHaveLength(2);
});

test('refused mail waits longer each time, and arrives once when the server takes it', async () => {
  const company = await createCompany();
  const { email } = company;
  const accept = await refuseMailTo(email);
  await say(support, company, 'Hello');
  expect(await mailOf(email)).toEqual([]);
  const [first] = await outboxOf(email);
  expect(first).toMatchObject({ attempts: 1, last_error: expect.stringContaining('no mail') });
  expect(first.wait).toBeLessThanOrEqual(60);

  await makeDue(email);
  await mailOf(email);
  await accept();
  expect(await mailOf(email)).toEqual([]);
  expect((await outboxOf(email))[0].wait).toBeGreaterThan(60);

  await makeDue(email);
  expect(await mailOf(email)).toHaveLength(1);
  expect(await outboxOf(email)).toEqual([]);
});

test('a revoked coordinator gets no mail, queued or new, and colleagues hear instead', async () => {
  const { company, api, ref, email, lines } = await signedIn();
  const accept = await refuseMailTo(email);
  await say(support, company, 'Hello');
  await mailOf(email);
  const colleague = await createCoordinator(ref);
  await api.change(lines, { type: 'suspend' });
  await operator('revokeCoordinator', { email });
  await accept();
  await makeDue(email);
  await settlePending(company);

  expect(await mailOf(email)).toEqual([]);
  expect(await outboxOf(email)).toEqual([]);
  expect(await mailOf(colleague)).toMatchObject([{ subject: 'Suspension: done' }]);
});

test('ticks at once send each mail once, and the list pages and marks only its reader’s', async () => {
  const { company, api, email } = await signedIn();
  await sql(notifyMany(company, 45));
  await Promise.all([tick(), tick(), tick(), tick()]);
  const texts = (await mailOf(email)).map((mail) => mail.text);
  expect([texts.length, new Set(texts).size]).toEqual([45, 45]);

  const first = await api.rpc('list_notifications');
  const second = await api.rpc('list_notifications', { p_cursor: first.next });
  expect([...first.rows, ...second.rows].map((row) => row.notice.details.title)).toEqual(
    Array.from({ length: 45 }, (_, index) => `Act ${45 - index}`),
  );
  expect(second.next).toBeNull();

  const allButOne = { p_from: 0, p_through: first.rows[1].id };
  const colleague = await apiAs(await createCoordinator(company.ref));
  await colleague.rpc('mark_notifications_read', allButOne);
  expect((await colleague.client.from('notifications').select()).data).toEqual([]);
  expect(await api.rpc('count_unread_notifications')).toBe(45);
  await api.rpc('mark_notifications_read', allButOne);
  expect(await api.rpc('count_unread_notifications')).toBe(1);
});

test('a company’s one mail does not wait behind another’s backlog of 500', async () => {
  const [busy, quiet] = await Promise.all([createCompany(), createCompany()]);
  // Raising the answer rolls everything back, which returns the other tests' mail to the outbox.
  const firstLeased = await sql(`
    begin;
    lock table private.outbox in exclusive mode;
    delete from private.outbox;
    ${notifyMany(busy, 500)};
    ${notifyMany(quiet, 1)};
    do $$ begin raise exception '%', public.lease_mail(1) #>> '{mails,0,email}'; end $$;
  `).catch((error) => error.message);
  expect(firstLeased).toBe(quiet.email);
});
