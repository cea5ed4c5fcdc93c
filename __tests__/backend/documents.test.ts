import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { mailTo, refuseMailTo } from '@/dev/backend/mailbox';
import { localProject } from '@/dev/backend/project';
import { localClient } from '@/dev/backend/sessions';
import {
  blankPdf,
  issueDocument,
  mailSignCode,
  pngOfSize,
  signCodesOf,
  uploadAs,
} from '@/dev/fixtures/files';
import { createCoordinator, createStaff } from '@/dev/fixtures/people';
import { documentDetailSchema } from '@domain/document';

import { apiAs, apiOf } from '../support/api';
import { managedCompany, sha256, storedBytes, wrongCode } from '../support/managed-company';

const PDF = { contentType: 'application/pdf' };

async function pendingDocument(options = {}) {
  const { company, api, manager } = await managedCompany();
  const bytes = blankPdf();
  const id = await issueDocument(manager, company.id, { bytes, ...options });
  return {
    company,
    api,
    manager,
    bytes,
    id,
    read: async () =>
      documentDetailSchema.parse(await api.rpc('get_document', { p_document_id: id })),
    mail: (documentId = id) => mailSignCode(api, company.email, documentId),
    /** Gives the result or the refusal. */
    confirm: (code, fields = {}, by = api) =>
      by.write('confirmSign', { documentId: id, code, ...fields }).catch((refusal) => refusal),
    wait: (interval) =>
      sql(
        `with mine as (select id from coordinators where company_id = $1), codes as (
           update private.sign_codes set expires_at = expires_at - $2::interval, resend_at = resend_at - $2::interval
           where coordinator_id in (table mine)
         )
         update private.sign_attempts set locked_until = locked_until - $2::interval
         where coordinator_id in (table mine)`,
        [company.id, interval],
      ),
  };
}

test('a mailed code signs once, and the record holds who, when and the file’s hash', async () => {
  const { company, bytes, id, read, mail, confirm } = await pendingDocument({
    title: 'Annex <b>4</b>',
  });
  expect(await confirm('123456')).toMatchObject({ status: 409, code: 'sign_code_expired' });

  const code = await mail();
  const letter = (await mailTo(company.email)).find(({ text }) => text.startsWith(code));
  expect(letter.html).toContain('Annex &lt;b&gt;4&lt;/b&gt;');
  const [stored] = await sql('select code_hash from private.sign_codes where document_id = $1', [
    id,
  ]);
  expect(stored.code_hash).toMatch(/^[\da-f]{64}$/);
  expect(stored.code_hash).not.toBe(sha256(code));

  const key = randomUUID();
  const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
  expect(await confirm(spaced, { key })).toEqual({ signed: true });
  expect(await confirm(spaced, { key })).toEqual({ signed: true });
  expect(await confirm(code)).toMatchObject({ code: 'document_signed' });
  expect(await read()).toMatchObject({
    state: 'signed',
    sha256: sha256(bytes),
    signature: { name: 'Oksana Hnatiuk', email: company.email, at: expect.any(String) },
  });
  await expect(
    sql('update documents set sha256 = $2 where id = $1', [id, sha256('other')]),
  ).rejects.toThrow('append-only');
});

test('twenty wrong codes at once use three attempts, and a new code lifts nothing', async () => {
  const { company, manager, read, mail, confirm, wait } = await pendingDocument();
  const code = await mail();
  const before = Date.now();
  const refusals = await Promise.all(
    Array.from({ length: 20 }, (_, index) => confirm(wrongCode(code, index + 1))),
  );
  const wrong = refusals.filter((it) => it.code === 'sign_code_wrong');
  expect(wrong.map(({ details }) => details.attemptsLeft).sort()).toEqual([1, 2]);

  const { attemptsLeft, lockedUntil } = (await read()).signing;
  const locked = { status: 429, code: 'signing_locked', details: { retryAt: lockedUntil } };
  expect(attemptsLeft).toBe(0);
  expect(refusals.filter((it) => !wrong.includes(it))).toMatchObject(Array(18).fill(locked));
  expect(Date.parse(lockedUntil)).toBeGreaterThanOrEqual(before + 600_000);

  expect(await confirm(code)).toMatchObject(locked);
  await expect(mail()).rejects.toMatchObject(locked);
  await expect(mail(await issueDocument(manager, company.id))).rejects.toMatchObject(locked);

  await wait('10 minutes');
  expect((await read()).signing).toMatchObject({ attemptsLeft: 3, lockedUntil: null });
  expect(await confirm(await mail())).toEqual({ signed: true });
});

test('attempts outlive a code, which lasts five minutes and is mailed once a minute', async () => {
  const { company, mail, confirm, wait } = await pendingDocument();
  const first = await mail();
  const key = randomUUID();
  await confirm(wrongCode(first), { key });
  expect((await confirm(wrongCode(first), { key })).details).toEqual({ attemptsLeft: 2 });

  await mail();
  expect(await signCodesOf(company.email)).toEqual([first]);
  await wait('1 minute');
  const second = await mail();
  expect((await confirm(first)).details).toEqual({ attemptsLeft: 1 });

  await wait('5 minutes');
  expect(await confirm(second)).toMatchObject({ code: 'sign_code_expired' });
  expect(await confirm(wrongCode(await mail()))).toMatchObject({ status: 429 });
});

test('a code works only for its signer, its document and its file', async () => {
  const { company, manager, bytes, id, read, mail, confirm } = await pendingDocument();
  const twin = await issueDocument(manager, company.id, { bytes });
  const colleagueEmail = await createCoordinator(company.ref);
  const colleague = await apiAs(colleagueEmail);
  await mailSignCode(colleague, colleagueEmail, id);
  await mail(twin);

  const code = await mail();
  expect(await confirm(code, { documentId: twin })).toMatchObject({ code: 'sign_code_wrong' });
  expect(await confirm(code, {}, colleague)).toMatchObject({ code: 'sign_code_wrong' });

  const storage = localClient(localProject().secretKey).storage.from('documents');
  await storage.upload((await read()).file.path, blankPdf(), { ...PDF, upsert: true });
  expect(await confirm(code)).toMatchObject({ code: 'document_altered' });
});

test('a code that cannot be mailed is reported, and the next try goes out at once', async () => {
  const { company, read, mail, confirm } = await pendingDocument();
  const acceptMail = await refuseMailTo(company.email);
  await expect(mail()).rejects.toMatchObject({ status: 502, code: 'sign_code_not_sent' });
  expect((await read()).signing.codeExpiresAt).toBeNull();
  await acceptMail();
  expect(await confirm(await mail())).toEqual({ signed: true });
});

test('a document can be signed through its last day, and not after', async () => {
  const { company, api, manager, id, read, mail, confirm } = await pendingDocument({ days: 0 });
  const code = await mail();
  await sql('update documents set sign_by = sign_by - 1 where id = $1', [id]);
  expect((await read()).state).toBe('expired');
  expect(await confirm(code)).toMatchObject({ code: 'document_expired' });
  expect((await api.rpc('list_documents', { p_states: ['pending'] })).rows).toEqual([]);

  await expect(issueDocument(manager, company.id, { days: -1 })).rejects.toMatchObject({
    code: 'sign_by_passed',
  });
  await expect(issueDocument(manager, company.id, { bytes: pngOfSize(200) })).rejects.toMatchObject(
    { code: 'attachment_wrong_type' },
  );
});

test('a withdrawn document is closed to the company, and a signed one cannot be withdrawn', async () => {
  const { company, api, manager, bytes, id, read, mail, confirm } = await pendingDocument();
  const withdraw = (by, documentId = id) =>
    by.rpc('withdraw_document', { p_document_id: documentId });
  const { path } = (await read()).file;
  const code = await mail();
  await expect(withdraw(api)).rejects.toMatchObject({ status: 403 });
  await expect(withdraw(await apiAs(await createStaff('manager')))).rejects.toMatchObject({
    status: 404,
  });

  await withdraw(manager);
  await withdraw(manager);
  await expect(read()).rejects.toMatchObject({ status: 404, code: 'document_withdrawn' });
  expect(await confirm(code)).toMatchObject({ code: 'document_withdrawn' });
  expect((await api.rpc('list_documents')).rows).toEqual([]);
  expect((await api.rpc('list_notifications')).rows).toEqual([]);
  expect(await storedBytes(api, 'documents', path)).toBeNull();
  expect((await api.client.storage.from('attachments').list(company.id)).data).toEqual([]);
  expect((await manager.rpc('list_documents')).rows).toMatchObject([{ id, state: 'withdrawn' }]);
  expect(await storedBytes(manager, 'documents', path)).toEqual(bytes);

  const documentId = await issueDocument(manager, company.id);
  await confirm(await mail(documentId), { documentId });
  expect(await api.rpc('count_unread_notifications')).toBe(0);
  await expect(withdraw(manager, documentId)).rejects.toMatchObject({ code: 'document_signed' });
});

test('only the company and its manager read a document, and neither can change it', async () => {
  const { company, api, manager, bytes, id, read, confirm } = await pendingDocument();
  const other = await managedCompany();
  const support = await apiAs(await createStaff('support'));
  const { path } = (await read()).file;

  for (const outsider of [other.api, other.manager, support, apiOf(localClient())]) {
    expect(await storedBytes(outsider, 'documents', path)).toBeNull();
  }
  expect((await other.manager.rpc('list_documents')).rows).toEqual([]);
  await expect(other.api.rpc('get_document', { p_document_id: id })).rejects.toMatchObject({
    status: 404,
  });
  expect(await confirm('123456', {}, other.api)).toMatchObject({ status: 404 });
  expect(await confirm('123456', {}, manager)).toMatchObject({ status: 403 });

  const file = await uploadAs(api, company.id, { name: 'a.pdf', bytes });
  const issue = (by) =>
    by.write('issueDocument', { companyId: company.id, title: 'A', signBy: '2099-01-01', file });
  await expect(issue(api)).rejects.toMatchObject({ status: 403 });
  await expect(issue(support)).rejects.toMatchObject({ status: 403 });
  await expect(issue(other.manager)).rejects.toMatchObject({ status: 404 });

  for (const insider of [api, manager]) {
    const bucket = insider.client.storage.from('documents');
    await bucket.upload(path, blankPdf(), { ...PDF, upsert: true });
    await bucket.update(path, blankPdf(), PDF);
    await bucket.remove([path]);
    expect(await storedBytes(insider, 'documents', path)).toEqual(bytes);
  }

  const direct = await Promise.all([
    api.client.from('documents').update({ signed_at: new Date() }).eq('id', id),
    api.client.rpc('confirm_sign', {
      p_coordinator_id: (await api.rpc('my_profile')).id,
      p_key: randomUUID(),
      p_request: { documentId: id },
    }),
  ]);
  expect(direct.map(({ error }) => error?.code)).toEqual(['42501', '42501']);
  expect((await read()).state).toBe('pending');
});
