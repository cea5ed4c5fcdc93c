import { randomUUID } from 'node:crypto';

import range from 'lodash/range';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { tick } from '@/dev/backend/tick';
import { say, storedTexts } from '@/dev/fixtures/chat';
import { blankPdf, pngOfSize, uploadAs } from '@/dev/fixtures/files';
import { createCoordinator, createStaff } from '@/dev/fixtures/people';
import { threadSchema, threadSummarySchema } from '@domain/message';
import { foldText } from '@domain/text';

import { allPages, apiAs } from '../support/api';
import { managedCompany, storedBytes } from '../support/managed-company';

const threadOf = async (api, { id }, bounds = {}) =>
  threadSchema.parse(await api.rpc('read_thread', { p_company_id: id, ...bounds }));

const uploadImage = (api, { id }, bytes) =>
  uploadAs(api, id, { name: 'Екран №1.png', bytes, kind: 'png' }, 'chat');

let support;
beforeAll(async () => {
  support = await apiAs(await createStaff('support', 'Iryna Koval'));
});

test('a retried message is stored once, and one typed twice is stored twice', async () => {
  const { company, api } = await managedCompany();
  const key = randomUUID();
  const replies = await Promise.all(range(5).map(() => say(api, company, 'Hello?', { key })));
  expect(replies).toEqual(Array(5).fill({ position: 1 }));
  await expect(say(api, company, 'Other', { key })).rejects.toMatchObject({ code: 'key_reused' });
  await say(api, company, 'Hello?');
  expect(await storedTexts(company)).toEqual(['Hello?', 'Hello?']);
});

test('messages sent at once take positions with no gap, and are read 40 at a time', async () => {
  const { company, api } = await managedCompany();
  await Promise.all(range(45).map((n) => say(n % 2 ? api : support, company, `Note ${n}`)));

  const newest = (await threadOf(api, company)).rows;
  const all = [...(await threadOf(api, company, { p_before: newest[0].position })).rows, ...newest];
  const times = all.map(({ at }) => Date.parse(at));
  expect(newest).toHaveLength(40);
  expect(all.map(({ position }) => position)).toEqual(range(1, 46));
  expect(times).toEqual(times.toSorted());
  expect((await threadOf(api, company, { p_after: 43 })).rows).toEqual(all.slice(43));
});

test('text is trimmed, and counted in characters up to 4,000', async () => {
  const { company, api } = await managedCompany();
  for (const text of [' \n', '🙂'.repeat(4001)]) {
    await expect(say(api, company, text)).rejects.toMatchObject({ status: 422 });
  }
  await say(api, company, '🙂'.repeat(4000));
  await say(api, company, " Ґанок\0, під'їзд\n№2 ");
  expect(await storedTexts(company)).toEqual(['🙂'.repeat(4000), "Ґанок, під'їзд\n№2"]);
});

test('an image is checked by its contents, shared once sent, and removed if never sent', async () => {
  const { company, api } = await managedCompany();
  const bytes = pngOfSize(2048);
  const image = await uploadImage(api, company, bytes);
  expect(await storedBytes(support, 'chat', image.path)).toBeNull();
  await say(api, company, '', { image });
  expect((await threadOf(support, company)).rows).toMatchObject([
    { image: { name: 'Екран №1.png', size: 2048, mimeType: 'image/png' } },
  ]);

  for (const [contents, code] of [
    [Buffer.alloc(0), 'attachment_empty'],
    [blankPdf(), 'attachment_wrong_type'],
  ]) {
    const bad = { image: await uploadImage(api, company, contents) };
    await expect(say(api, company, 'Look', bad)).rejects.toMatchObject({ code });
  }

  const bucket = api.client.storage.from('chat');
  await bucket.upload(image.path, pngOfSize(200), { contentType: 'image/png', upsert: true });
  await bucket.remove([image.path]);
  await sql(
    `update storage.objects set created_at = now() - interval '8 days' where starts_with(name, $1)`,
    [company.id],
  );
  await tick();
  expect((await bucket.list(company.id)).data).toHaveLength(1);
  expect(await storedBytes(support, 'chat', image.path)).toEqual(bytes);
});

test('each coordinator has their own unread count, and learns only the manager’s name', async () => {
  const { company, api, manager } = await managedCompany();
  const colleague = await apiAs(await createCoordinator(company.ref, 'Taras Bondar'));
  for (const speaker of [colleague, support, manager]) await say(speaker, company, 'Good morning');
  const names = async (reader) => (await threadOf(reader, company)).rows.map((it) => it.authorName);
  expect(await names(api)).toEqual(['Taras Bondar', null, 'Roman Savchenko']);
  expect(await names(manager)).toEqual(['Taras Bondar', 'Iryna Koval', 'Roman Savchenko']);

  for (const position of [99, 1]) await api.rpc('mark_chat_read', { p_position: position });
  await say(support, company, 'One more thing');
  expect((await threadOf(api, company)).unread).toBe(1);
  expect((await threadOf(colleague, company)).unread).toBe(3);
});

test('a thread is closed to other companies, and nobody writes under another name', async () => {
  const { company, api } = await managedCompany();
  const other = await managedCompany();
  const image = await uploadImage(api, company, pngOfSize(200));
  await say(api, company, 'Ours', { image, author: 'operator' });

  for (const outsider of [other.api, other.manager]) {
    await expect(threadOf(outsider, company)).rejects.toMatchObject({ status: 404 });
    await expect(say(outsider, company, 'Hello')).rejects.toMatchObject({ status: 404 });
    expect(await storedBytes(outsider, 'chat', image.path)).toBeNull();
  }
  expect((await other.manager.rpc('list_threads')).rows).toEqual([]);
  await expect(say(support, other.company, '', { image })).rejects.toMatchObject({ status: 404 });

  const { id: authorId } = await support.rpc('my_profile');
  await expect(say(api, company, 'Hello', { authorId })).rejects.toMatchObject({ status: 403 });
  await expect(api.rpc('list_threads')).rejects.toMatchObject({ status: 403 });
  expect((await threadOf(api, company)).rows).toMatchObject([{ author: 'coordinator' }]);
});

test('“no reply needed” closes a thread only if nothing has come since', async () => {
  const { company, api, manager } = await managedCompany();
  const close = (by, position) =>
    by.rpc('mark_thread_answered', { p_company_id: company.id, p_position: position });
  await say(api, company, 'Thank you');
  await say(api, company, 'One more question');
  await close(manager, 1);
  await expect(close(api, 2)).rejects.toMatchObject({ status: 403 });
  const { waitingSince, rows } = await threadOf(manager, company);
  expect(waitingSince).toBe(rows[0].at);

  await close(manager, 2);
  expect(await manager.rpc('count_unanswered_threads')).toBe(0);
});

test('the inbox has the longest wait first and then the newest, across pages and in search', async () => {
  const managerEmail = await createStaff('manager');
  const manager = await apiAs(managerEmail);
  const nameOf = (n) => `Кавʼярня №${n}`;
  const companies = range(10, 43).map((n) => ({
    ref: `test-${randomUUID()}`,
    name: nameOf(n),
    taxCode: `000000${n}`,
    legalAddress: 'Lviv',
    managerEmail,
  }));
  await operator('feedCompanies', { rows: companies });
  for (const { ref } of companies) {
    await sql(
      `select send_message(id, gen_random_uuid(), jsonb_build_object('companyId', company_id, 'text', 'Hi'))
       from coordinators where email = $1`,
      [await createCoordinator(ref)],
    );
  }
  const list = async (search = '') =>
    (await allPages(manager, 'list_threads', { p_search: foldText(search) })).map((row) =>
      threadSummarySchema.parse(row),
    );
  const names = async (search) => (await list(search)).map(({ companyName }) => companyName);
  for (const { companyId } of (await list()).slice(0, 2)) {
    await say(manager, { id: companyId }, 'Hello');
  }

  expect(await names()).toEqual([...range(12, 43), 11, 10].map(nameOf));
  expect(await manager.rpc('count_unanswered_threads')).toBe(31);
  expect(await names("КАВ'ЯРНЯ №42")).toEqual([nameOf(42)]);
  expect(await names('00000017')).toEqual([nameOf(17)]);
  expect(await names('%')).toEqual([]);
});
