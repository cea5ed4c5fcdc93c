import range from 'lodash/range';

import { sql } from '@/dev/backend/database';
import { localClient } from '@/dev/backend/sessions';
import { tick, tickUntil } from '@/dev/backend/tick';
import { runOnDeno } from '@/dev/deno';
import { charge, topUp } from '@/dev/fixtures/ledger';
import { createStaff } from '@/dev/fixtures/people';
import { builtReport, endedReport, queueReport, reportOf } from '@/dev/fixtures/reports';
import { feedLedger } from '@/dev/sample/load';
import { waitFor } from '@/dev/wait-for';

import { allPages, apiAs, apiOf } from '../support/api';
import { storedBytes } from '../support/managed-company';
import { expectedReport } from '../support/report-books';
import { companyWithBooks, expectReport, requestFor } from '../support/reporting';

const BILL = requestFor('itemisedBill');
/** At these paces the bill below takes a few steps: one workbook, or a PDF in parts. */
const FEW_STEPS = { xlsx: 0.0025, pdf: 0.012 };
const NOT_FOUND = { status: 404, code: 'not_found' };

const billedCompany = (options = {}) =>
  companyWithBooks({ lines: 24, ...options }, ({ lines }) =>
    lines.flatMap((line, index) =>
      range(1, 6).map((day) =>
        charge(line, 1000 * index + day, { postedAt: `2026-03-0${day}T10:00:00Z` }),
      ),
    ),
  );

const doomedStep = (...args) => runOnDeno('__tests__/support/doomed-step.deno.ts', ...args);
const lease = async (id) => (await sql('select lease_report_step($1) as job', [id]))[0].job;
const jobOf = async (id) =>
  (await sql('select * from private.report_jobs where report_id = $1', [id]))[0];
const manage = (api, reportId, action) => api.write('manageReport', { reportId, action });

const stall = (id, minutes = 0) =>
  sql(`update reports set stalls_at = now() - $2 * interval '1 minute' where id = $1`, [
    id,
    minutes,
  ]);

/** Frees the step as its running out would, but with no tick racing the test for it. */
const revokeLease = (id) =>
  sql(
    `with freed as (update private.report_jobs set lease = null where report_id = $1)
     update reports set stalls_at = stalls_at + interval '1 hour' where id = $1`,
    [id],
  );

async function storedBy(job) {
  const rows = await sql(
    `select name from storage.objects where bucket_id = 'reports' and starts_with(name, $1)`,
    [job.id],
  );
  return rows.map((row) => row.name).sort();
}

async function expectOnlyStored(job, files) {
  await waitFor('the sweep', async () => (await storedBy(job)).length <= files.length);
  expect(await storedBy(job)).toEqual(files.map((file) => file.path).sort());
}

async function runSweep(job) {
  await sql('update private.report_sweeps set due_at = now() where job_id = $1', [job.id]);
  await tickUntil('the sweep to finish', async () => {
    const sweeps = await sql('select from private.report_sweeps where job_id = $1', [job.id]);
    return sweeps.length === 0;
  });
}

async function finish({ api }, reportId) {
  await api.invoke('buildReport', { reportId });
  return endedReport(api, reportId);
}

async function expectBuilt(books, request, job) {
  const report = await endedReport(books.api, job.report_id);
  expect(report).toMatchObject({ state: 'ready', rowsDone: report.rowCount });
  const parts = await books.open(report);
  expectReport(request.format, parts, expectedReport(books, request));
  await expectOnlyStored(job, report.files);
  return parts;
}

/** A bill that has stored its first piece, and waits there. */
async function halfBuilt(company) {
  const id = await queueReport(company, BILL, FEW_STEPS.xlsx);
  await doomedStep(id, 'killedAfterSaving');
  await revokeLease(id);
  const job = await jobOf(id);
  expect(await storedBy(job)).toHaveLength(1);
  return { id, job };
}

let books, manager;
beforeAll(async () => {
  const managerEmail = await createStaff('manager');
  [books, manager] = [await billedCompany({ managerEmail }), await apiAs(managerEmail)];
});

test.each(['xlsx', 'pdf'])('a %s build killed at every step comes out right', async (format) => {
  const request = { ...BILL, format };
  const id = await queueReport(books, request, FEW_STEPS[format]);
  const job = await jobOf(id);
  const progress = [];
  while (await jobOf(id)) {
    await doomedStep(id, 'killedBeforeSaving');
    expect(await reportOf(books.api, id)).toMatchObject({ state: 'building', files: [] });
    await revokeLease(id);
    await doomedStep(id, 'killedAfterSaving');
    await revokeLease(id);
    progress.push((await reportOf(books.api, id)).rowsDone);
  }
  expect(progress[0]).toBeLessThan(progress[1]);

  // The last step died before it could clear up, which leaves that to the tick.
  expect(await storedBy(job)).toHaveLength(2 * progress.length);
  await runSweep(job);
  const parts = await expectBuilt(books, request, job);
  expect(parts).toHaveLength(format === 'xlsx' ? 1 : progress.length);
});

test('the tick restarts a build whose worker died, but not one that may be alive', async () => {
  const id = await queueReport(books, BILL, FEW_STEPS.xlsx);
  const job = await lease(id);
  await tick();
  expect(await books.api.invoke('buildReport', { reportId: id })).toEqual({ started: false });
  expect(await jobOf(id)).toMatchObject({ lease: job.lease, attempts: 1 });

  await stall(id);
  await tickUntil('the restart', async () => (await jobOf(id))?.lease !== job.lease);
  await expectBuilt(books, BILL, job);
});

test('a build that is started again and again as it runs gives one file', async () => {
  const id = await queueReport(books, BILL, FEW_STEPS.xlsx / 2);
  const job = await jobOf(id);
  while (await jobOf(id)) {
    await Promise.all(range(3).map(() => books.api.invoke('buildReport', { reportId: id })));
  }
  expect(await expectBuilt(books, BILL, job)).toHaveLength(1);
});

test('a worker that outlives its lease changes nothing, during the build or after', async () => {
  const id = await queueReport(books, BILL, FEW_STEPS.xlsx);
  const job = await lease(id);
  await revokeLease(id);
  await doomedStep(id, 'straggling', JSON.stringify(job));
  expect(await jobOf(id)).toMatchObject({ step: 1, checkpoint: null });

  const report = await finish(books, id);
  await expectOnlyStored(job, report.files);
  await doomedStep(id, 'straggling', JSON.stringify(job));
  expect(await reportOf(books.api, id)).toEqual(report);
  await expectBuilt(books, BILL, job);
});

test('what is posted or renamed during a build is in neither rows nor totals', async () => {
  const company = await billedCompany();
  const others = ['balances', 'register', 'payments', 'costAllocation'].map((type) =>
    requestFor(type, { options: { costCentres: 'assigned' } }),
  );
  const jobs = [(await halfBuilt(company)).job];
  for (const request of others) jobs.push(await jobOf(await queueReport(company, request)));

  const late = { postedAt: '2026-03-03T12:00:00Z' };
  await feedLedger([
    ...[...company.lines, ...company.accounts].map((on) => charge(on, 777, late)),
    topUp(company.accounts[0], 777, late),
  ]);
  const notes = { label: 'Late', costCentre: 'Late' };
  const rows = company.lines.map((line) => ({ lineId: line.id, notes }));
  await company.api.write('saveNotes', { kind: 'notes', rows });

  for (const [index, request] of [BILL, ...others].entries()) {
    await finish(company, jobs[index].report_id);
    await expectBuilt(company, request, jobs[index]);
  }
});

test('a bill submitted amid a stream of feeds holds each of them whole or not at all', async () => {
  const company = await billedCompany();
  let feeding = true;
  async function feed() {
    while (feeding) {
      const rows = company.lines.map((line) =>
        charge(line, 1, { postedAt: '2026-03-09T10:00:00Z' }),
      );
      company.ledger.push(...rows);
      await feedLedger(rows);
    }
  }
  const fed = feed();
  const files = await Promise.all(range(4).map(() => company.file('itemisedBill'))).finally(() => {
    feeding = false;
    return fed;
  });

  for (const file of files) {
    const { length } = file.tables.at(-1).rows;
    expect(length % company.lines.length).toBe(0);
    const ledger = company.ledger.slice(0, length);
    expectReport('xlsx', [file], expectedReport({ ...company, ledger }, BILL));
  }
});

test('a long workbook comes in parts that split between lines', async () => {
  const company = await companyWithBooks({ lines: 150 }, ({ lines }) =>
    lines.flatMap((line) =>
      range(3).map(() => charge(line, 255, { postedAt: '2026-03-09T10:00:00Z' })),
    ),
  );
  const job = await jobOf(await queueReport(company, BILL, 0.0018));
  await finish(company, job.report_id);
  const [first, second, ...rest] = await expectBuilt(company, BILL, job);
  expect(rest).toEqual([]);
  expect(first.text).toMatch(/Part 1.*It continues in the next part/);
  expect(second.text).toMatch(/Part 2.*This is the last part/);
  expect(first.tables.at(-1).name).toBe('All charges');
  expect(first.tables.at(-1).rows.at(-1)[0]).not.toBe(second.tables[0].rows[0][0]);
});

test('a PDF part that fills up on a table’s last row still has that table’s total', async () => {
  // At this pace a part ends after ten rows, read two at a time: the summary's two, then these eight.
  const company = await companyWithBooks({ lines: 3 }, ({ accounts, lines }) => [
    ...range(8).map(() => charge(accounts[0], 255, { postedAt: '2026-03-09T10:00:00Z' })),
    charge(lines[0], 510, { postedAt: '2026-03-09T10:00:00Z', category: 'calls' }),
  ]);
  const request = { ...BILL, format: 'pdf' };
  const job = await jobOf(await queueReport(company, request, 0.001));
  await finish(company, job.report_id);
  const [first, second] = await expectBuilt(company, request, job);
  expect(first.tables.at(-1).name).toBe('Account-level charges');
  expect(second.text).toContain('Part 2 · Page 1 of');
});

test('three failures of a step fail the report with the reason, and Retry builds it', async () => {
  const id = await queueReport(books, BILL);
  for (const state of ['building', 'building', 'failed']) {
    await doomedStep(id, 'cutOffFromStorage');
    await revokeLease(id);
    expect((await reportOf(books.api, id)).state).toBe(state);
  }
  expect((await reportOf(books.api, id)).error).toBe('report_not_stored');

  expect(await manage(manager, id, 'retry')).toEqual({ reportId: id });
  const report = await endedReport(books.api, id);
  expectReport('xlsx', await books.open(report), expectedReport(books, BILL));
});

test('a step that dies three times fails the report, and its pieces go', async () => {
  const { id, job } = await halfBuilt(books);
  for (const attempts of [1, 2, 3]) {
    await revokeLease(id);
    expect(await lease(id)).toMatchObject({ attempts });
  }
  await stall(id);
  await tickUntil('the job to end', async () => !(await jobOf(id)));
  expect(await endedReport(books.api, id)).toMatchObject({ error: 'report_interrupted' });
  await runSweep(job);
  await expectOnlyStored(job, []);
});

test('a sweep queued behind more than one tick’s batch still runs', async () => {
  const { id, job } = await halfBuilt(books);
  await sql('delete from reports where id = $1', [id]);
  await sql(`insert into private.report_sweeps
    select gen_random_uuid(), now() - interval '1 hour' from generate_series(1, 100)`);

  await runSweep(job);

  expect(await storedBy(job)).toEqual([]);
});

test('a report that no worker has taken up for half an hour fails', async () => {
  const id = await queueReport(books, BILL);
  await stall(id, 31);
  await tick();
  expect(await endedReport(books.api, id)).toMatchObject({ error: 'report_interrupted' });
});

test('cancelling or deleting a build removes its pieces', async () => {
  const [cancelled, deleted] = await Promise.all([halfBuilt(books), halfBuilt(books)]);
  await manage(books.api, cancelled.id, 'cancel');
  await manage(books.api, deleted.id, 'delete');
  expect(await finish(books, cancelled.id)).toMatchObject({ error: 'report_cancelled' });
  await expect(manage(manager, cancelled.id, 'retry')).rejects.toMatchObject({ status: 403 });
  await expect(reportOf(books.api, deleted.id)).rejects.toMatchObject(NOT_FOUND);
  for (const { job } of [cancelled, deleted]) {
    await expectOnlyStored(job, []);
    expect(await sql('select from private.report_lines where job_id = $1', [job.id])).toEqual([]);
  }
});

test('a ready report cannot be cancelled, runs again as a new one, and goes with its file', async () => {
  const id = await queueReport(books, BILL);
  const job = await jobOf(id);
  await finish(books, id);
  await expect(manage(books.api, id, 'cancel')).rejects.toMatchObject({
    code: 'report_already_built',
  });
  const { reportId } = await manage(books.api, id, 'runAgain');
  await manage(books.api, id, 'delete');
  await expectOnlyStored(job, []);
  const again = await endedReport(books.api, reportId);
  expectReport('xlsx', await books.open(again), expectedReport(books, BILL));
});

test('another company can neither see, fetch nor touch a report', async () => {
  const { id, files } = await builtReport(books.api, BILL);
  const [{ path, size }] = files;
  expect(await storedBytes(books.api, 'reports', path)).toHaveLength(size);

  const { api } = await companyWithBooks();
  expect(await allPages(api, 'list_reports')).toEqual([]);
  expect((await api.client.from('reports').select()).data).toEqual([]);
  expect((await api.client.storage.from('reports').list(path.split('/')[0])).data).toEqual([]);
  const attempts = [
    () => reportOf(api, id),
    () => api.invoke('buildReport', { reportId: id }),
    ...['retry', 'runAgain', 'cancel', 'delete'].map((action) => () => manage(api, id, action)),
    ...['submitReport', 'previewReport'].flatMap((name) => [
      () => api.write(name, { ...BILL, accountIds: [books.accounts[0].id] }),
      () => api.write(name, { ...BILL, lineIds: [books.lines[0].id] }),
    ]),
  ];
  for (const attempt of attempts) await expect(attempt()).rejects.toMatchObject(NOT_FOUND);
  for (const outsider of [api, manager, apiOf(localClient())]) {
    expect(await storedBytes(outsider, 'reports', path)).toBeNull();
    expect((await outsider.client.storage.from('reports').download(path)).data).toBeNull();
  }
});

test('only the company’s own manager builds now, and no client takes the builder’s calls', async () => {
  const reportId = await queueReport(books, BILL);
  const stranger = await apiAs(await createStaff('manager'));
  expect(await allPages(stranger, 'staff_reports')).toEqual([]);
  await expect(stranger.invoke('buildReport', { reportId })).rejects.toMatchObject(NOT_FOUND);
  await expect(books.api.invoke('buildReport/step', { reportId })).rejects.toMatchObject({
    status: 401,
  });
  const { filter } = (await jobOf(reportId)).scope;
  const calls = {
    lease_report_step: { p_report_id: reportId },
    query_report: { p_query: 'register', p_filter: filter, p_cursor: null, p_limit: 1 },
  };
  for (const [name, args] of Object.entries(calls)) {
    await expect(books.api.rpc(name, args)).rejects.toThrow(/permission denied/);
  }

  expect(await manager.invoke('buildReport', { reportId })).toEqual({ started: true });
  expect((await endedReport(books.api, reportId)).state).toBe('ready');
});

test('a company has five reports under way at most, and they hold up no other company', async () => {
  const busy = await billedCompany();
  const tries = await Promise.allSettled(range(7).map(() => queueReport(busy, BILL)));
  const ids = tries.flatMap((it) => it.value ?? []);
  expect(ids).toHaveLength(5);
  await expect(busy.api.write('submitReport', BILL)).rejects.toMatchObject({
    status: 409,
    code: 'too_many_reports',
    details: { most: 5 },
  });

  // Four are in the middle of a step, and the fifth runs at a row a step.
  await Promise.all(ids.slice(1).map(lease));
  await sql('update private.report_jobs set pace = 0.00001 where report_id = $1', [ids[0]]);
  await busy.api.invoke('buildReport', { reportId: ids[0] });
  await builtReport(books.api, requestFor('balances'));
  const states = (await allPages(busy.api, 'list_reports')).map((report) => report.state);
  expect(states).toEqual(Array(5).fill('building'));

  await manage(busy.api, ids[0], 'cancel');
  expect((await builtReport(busy.api, BILL)).state).toBe('ready');
  await Promise.all(ids.map((id) => manage(busy.api, id, 'delete')));
});

test('a submission that is sent twice queues one report', async () => {
  const { api } = await companyWithBooks();
  const submission = { ...BILL, key: crypto.randomUUID() };
  const [first, second] = await Promise.all(
    range(2).map(() => api.write('submitReport', submission)),
  );
  expect(second).toEqual(first);
  expect(await allPages(api, 'list_reports')).toHaveLength(1);
});
