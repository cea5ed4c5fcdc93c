import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { localClient } from '@/dev/backend/sessions';
import { tick } from '@/dev/backend/tick';
import { blankPdf, pngOfSize, uploadAs } from '@/dev/fixtures/files';
import { createCoordinator, createStaff } from '@/dev/fixtures/people';
import { MAX_FILE_BYTES } from '@domain/attachment';
import { serviceRequestSchema } from '@domain/request';

import { apiAs, apiOf } from '../support/api';
import { fileRequest, managedCompany, storedBytes } from '../support/managed-company';

let company, api, manager, other, support;

beforeAll(async () => {
  ({ company, api, manager } = await managedCompany({ accounts: [{}, {}] }));
  other = await managedCompany();
  support = await apiAs(await createStaff('support'));
});

const read = async (reader, id) =>
  serviceRequestSchema.parse(await reader.rpc('get_request', { p_request_id: id }));
const setStatus = (by, requestId, status, text = '') =>
  by.write('setRequestStatus', { requestId, status, text });
const reply = (by, requestId, fields) =>
  by.write('replyToRequest', { requestId, text: 'Here', ...fields });
const upload = (file = {}, by = api) =>
  uploadAs(by, company.id, { name: 'a.pdf', bytes: blankPdf(), ...file });
const refusalOf = (call) =>
  call.then(
    () => 'accepted',
    ({ code }) => code,
  );

test('each form keeps its own fields, with names in place of ids', async () => {
  const [line] = company.lines;
  const [, account] = company.accounts;
  const [lineIds, lines] = [[line.id], [{ msisdn: line.msisdn, label: null }]];
  const { id: accountId, accountNumber } = account;
  const forms = {
    ownerChange: [
      { lineIds, newOwner: 'ФОП Ґудзь', newOwnerCode: '0003 2945', contactPhone: '050 123 45 67' },
      { lines, newOwner: 'ФОП Ґудзь', newOwnerCode: '00032945', contactPhone: '+380501234567' },
    ],
    companyData: [{ companyDetail: 'name', newValue: '=2+3' }],
    other: [{ topic: 'A question' }],
    'accountAction newLine': [
      { accountId, tariffId: 'pro', quantity: 3, simType: 'esim' },
      {
        accountNumber,
        tariffName: expect.objectContaining({ en: 'Business Pro' }),
        quantity: 3,
        simType: 'esim',
      },
    ],
    'accountAction closeLine': [{ lineIds }, { lines }],
    'accountAction moveLine': [
      { lineIds, accountId },
      { lines, accountNumber },
    ],
    'accountAction dispute': [
      { accountId, amount: 8656, chargedOn: '2026-03-31' },
      { accountNumber, amount: 8656, chargedOn: '2026-03-31' },
    ],
  };
  for (const [subject, [fields, details = fields]] of Object.entries(forms)) {
    const [type, kind] = subject.split(' ');
    expect((await read(manager, await fileRequest(api, { type, kind, fields }))).details).toEqual(
      details,
    );
  }

  const move = (fields) =>
    refusalOf(fileRequest(api, { type: 'accountAction', kind: 'moveLine', fields }));
  expect(await move({ lineIds })).toBe('invalid_request');
  expect(await move({ lineIds, accountId: company.accounts[0].id })).toBe('already_on_account');
  expect(await move({ lineIds, accountId: other.company.accounts[0].id })).toBe('not_found');
  expect(await move({ lineIds: [line.id, other.company.lines[0].id], accountId })).toBe(
    'not_found',
  );
});

test('a thread runs from new to done, and each coordinator has their own unread mark', async () => {
  const colleague = await apiAs(await createCoordinator(company.ref, 'Taras Bondar'));
  const key = randomUUID();
  const [id, retried] = await Promise.all([1, 2].map(() => fileRequest(api, { key })));
  expect(retried).toBe(id);

  expect(await refusalOf(setStatus(manager, id, 'needsInfo', ' '))).toBe('invalid_request');
  expect(await refusalOf(setStatus(manager, id, 'rejected'))).toBe('invalid_request');
  await setStatus(manager, id, 'inProgress');
  expect(await refusalOf(setStatus(manager, id, 'inProgress'))).toBe('request_unchanged');
  await setStatus(manager, id, 'needsInfo', 'Which year?');

  const [, earlier, latest] = (await read(api, id)).entries;
  await api.rpc('mark_request_read', { p_request_id: id, p_entry_id: earlier.id });
  expect(await api.rpc('count_unread_requests')).toBe(1);
  await api.rpc('mark_request_read', { p_request_id: id, p_entry_id: latest.id });
  expect(await api.rpc('count_unread_requests')).toBe(0);
  expect((await api.client.from('notifications').select().is('read_at', null)).data).toEqual([]);
  expect(await colleague.rpc('count_unread_requests')).toBe(1);

  await reply(colleague, id, { text: '2026', status: 'done', author: 'manager' });
  await setStatus(manager, id, 'done');
  expect(await refusalOf(reply(api, id))).toBe('request_closed');
  expect(
    (await read(api, id)).entries.map((it) => [it.author, it.authorName, it.status, it.text]),
  ).toEqual([
    ['coordinator', 'Oksana Hnatiuk', 'new', 'Ours is lost.'],
    ['manager', 'Roman Savchenko', 'inProgress', ''],
    ['manager', 'Roman Savchenko', 'needsInfo', 'Which year?'],
    ['coordinator', 'Taras Bondar', 'inProgress', '2026'],
    ['manager', 'Roman Savchenko', 'done', ''],
  ]);
});

test('only the company’s manager sets a status, and only its coordinators reply', async () => {
  const id = await fileRequest(api);
  const outsiders = [support, other.manager, other.api];
  const refusals = (callers, call) =>
    Promise.all(callers.map((by) => refusalOf(call(by, id, 'done'))));
  expect(await refusals([api, ...outsiders], setStatus)).toEqual([
    'forbidden',
    'forbidden',
    'not_found',
    'forbidden',
  ]);
  expect(await refusals([manager, ...outsiders], (by) => reply(by, id))).toEqual([
    'forbidden',
    'forbidden',
    'forbidden',
    'not_found',
  ]);
  expect(await refusals(outsiders, read)).toEqual(['forbidden', 'not_found', 'not_found']);
  expect((await other.manager.rpc('list_requests', { p_company_ids: [company.id] })).rows).toEqual(
    [],
  );

  const managerId = (await manager.rpc('my_profile')).id;
  const direct = await Promise.all([
    api.client.from('requests').update({ status: 'done' }).eq('id', id),
    api.client.from('request_entries').insert({
      request_id: id,
      company_id: company.id,
      manager_id: managerId,
      author_name: 'Roman',
      text: 'Approved',
    }),
    api.client.rpc('set_request_status', {
      p_manager_id: managerId,
      p_key: randomUUID(),
      p_request: { requestId: id, status: 'done', text: '', attachments: [] },
    }),
  ]);
  expect(direct.map(({ error }) => error?.code)).toEqual(['42501', '42501', '42501']);
  expect(await read(api, id)).toMatchObject({
    status: 'new',
    entries: [{ author: 'coordinator' }],
  });
});

test('the list pages through every request, the latest activity first', async () => {
  const ids = await Promise.all(Array.from({ length: 31 }, () => fileRequest(other.api)));
  await setStatus(other.manager, ids[0], 'done');
  const first = await other.manager.rpc('list_requests');
  const second = await other.manager.rpc('list_requests', { p_cursor: first.next });
  expect(first.rows[0].id).toBe(ids[0]);
  expect(second.next).toBeNull();
  expect([...first.rows, ...second.rows].map(({ id }) => id).sort()).toEqual([...ids].sort());
  expect((await other.api.rpc('list_requests', { p_statuses: ['done'] })).rows).toMatchObject([
    { id: ids[0], unread: true },
  ]);
  expect((await other.manager.rpc('list_requests', { p_types: ['ownerChange'] })).rows).toEqual([]);
});

test('the server holds the limits of type, size, emptiness and count', async () => {
  const attach = async (...attachments) => refusalOf(fileRequest(api, { attachments }));
  expect(await attach(await upload({ bytes: Buffer.alloc(0) }))).toBe('attachment_empty');
  expect(await attach(await upload({ bytes: Buffer.from('<html>') }))).toBe(
    'attachment_wrong_type',
  );
  expect(await attach({ name: 'a.pdf', path: `${company.id}/${randomUUID()}.pdf` })).toBe(
    'not_found',
  );

  expect(await attach(await upload({ bytes: pngOfSize(MAX_FILE_BYTES), kind: 'png' }))).toBe(
    'accepted',
  );
  // A stream has no length to refuse it by. The emulator's bucket takes it, and the function does not.
  const overLimit = await upload({
    bytes: new Blob([pngOfSize(MAX_FILE_BYTES + 1)]).stream(),
    kind: 'png',
  }).then(attach, ({ statusCode }) => statusCode);
  expect(['attachment_too_large', '413']).toContain(overLimit);
  await expect(upload({ kind: 'xlsx' })).rejects.toMatchObject({ name: 'StorageApiError' });

  const six = await Promise.all(Array.from({ length: 6 }, () => upload()));
  expect(await attach(...six)).toBe('invalid_request');
  expect(await attach(...six.slice(1))).toBe('accepted');
});

test('an attachment is read by the company and its manager, and changed by nobody', async () => {
  const bytes = blankPdf();
  const file = await upload({ name: 'Заява №3.pdf', bytes });
  const seenBy = (reader) => storedBytes(reader, 'attachments', file.path);
  expect(await seenBy(manager)).toBeNull();

  const { entries } = await read(manager, await fileRequest(api, { attachments: [file] }));
  expect(entries[0].attachments).toEqual([
    { ...file, mimeType: 'application/pdf', size: bytes.length },
  ]);

  const leaverEmail = await createCoordinator(company.ref);
  const leaver = await apiAs(leaverEmail);
  expect(await seenBy(leaver)).toEqual(bytes);
  await operator('revokeCoordinator', { email: leaverEmail });

  for (const outsider of [other.api, other.manager, support, leaver, apiOf(localClient())]) {
    expect(await seenBy(outsider)).toBeNull();
    await expect(upload({}, outsider)).rejects.toMatchObject({ name: 'StorageApiError' });
  }
  expect(await refusalOf(fileRequest(other.api, { attachments: [file] }))).toBe('not_found');

  for (const insider of [api, manager]) {
    const bucket = insider.client.storage.from('attachments');
    await bucket.upload(file.path, blankPdf(), { contentType: 'application/pdf', upsert: true });
    await bucket.remove([file.path]);
    expect(await seenBy(insider)).toEqual(bytes);
  }
});

test('the tick removes week-old uploads that were never attached', async () => {
  const [attached, stray, fresh] = await Promise.all([upload(), upload(), upload()]);
  await fileRequest(api, { attachments: [attached] });
  await sql(
    `update storage.objects set created_at = now() - interval '8 days' where name = any ($1)`,
    [[attached.path, stray.path]],
  );
  await tick();
  const kept = await Promise.all(
    [attached, stray, fresh].map(({ path }) => storedBytes(api, 'attachments', path)),
  );
  expect(kept.map(Boolean)).toEqual([true, false, true]);
});
