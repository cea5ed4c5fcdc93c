import { randomUUID } from 'node:crypto';

import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { localClient } from '@/dev/backend/sessions';
import { createCompany } from '@/dev/fixtures/company';
import { pngOfSize } from '@/dev/fixtures/files';
import { createCoordinator, createStaff, unusedEmail } from '@/dev/fixtures/people';
import { withdrawGoldenNumbers } from '@/dev/fixtures/sales';

import { apiAs, apiOf } from '../support/api';
import { busyCompany } from '../support/busy-company';
import { everyCall, FUNCTION_NAMES, outcomeOf, SYSTEM_FUNCTIONS } from '../support/every-call';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;
const PERMISSION_DENIED = '42501';
const CHAT = [
  ...['threads', 'messages', 'chat'],
  ...['read_thread', 'list_threads', 'mark_thread_answered', 'sendMessage'],
];

let busy, calls, relations, rpcs, files, secrets;

async function rowsOfCompany() {
  const ids = secrets.join().match(UUID).join('|');
  const selects = relations.map(({ name, columns }) => {
    const owned = columns.includes('company_id') ? 'company_id = $1' : 't::text ~ $2';
    return `select '${name}' as name, t::text as row from ${name} t where ${owned}`;
  });
  return sql(`${selects.join(' union all ')} order by 1, 2`, [busy.company.id, ids]);
}

const leaksIn = (answer) => secrets.filter((it) => JSON.stringify(answer ?? null).includes(it));

beforeAll(async () => {
  busy = await busyCompany();
  calls = everyCall(busy);
  const { company } = busy;
  secrets = [
    ...[busy.secret, company.id, busy.coordinatorId, '7654321', 'LPA:1'],
    ...[...company.lines, ...company.accounts].map(({ id }) => id),
    ...company.lines.map(({ msisdn }) => msisdn.slice(4)),
  ];
  relations = await sql(
    `select relname::text as name, array_agg(attname::text order by attnum) as columns
     from pg_class c join pg_attribute on attrelid = c.oid and attnum > 0 and attidentity = ''
     where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm') group by 1`,
  );
  rpcs = await sql(
    `select proname::text as name, coalesce(proargnames[1:pronargs], '{}') as parameters
     from pg_proc where pronamespace = 'public'::regnamespace and proname !~ '^_local'`,
  );
  files = await sql(
    `select b.id as bucket, (array_agg(o.name order by o.created_at))[1] as path
     from storage.buckets b
     left join storage.objects o on o.bucket_id = b.id and (o.name like $1 || '/%' or o.name = $2)
     group by 1`,
    [company.id, (await busy.api.rpc('get_report', { p_report_id: busy.reportId })).files[0].path],
  );
});

afterAll(withdrawGoldenNumbers);

test('the walk has rows in every company table, a file in every bucket and a call of every function', async () => {
  const filled = (await rowsOfCompany()).map(({ name }) => name);
  const ownedTables = relations.filter(({ columns }) => columns.includes('company_id'));
  expect(ownedTables.map(({ name }) => name).filter((name) => !filled.includes(name))).toEqual([]);
  expect(files.filter(({ path }) => !path)).toEqual([]);
  const walked = [...calls.map(({ name }) => name), ...SYSTEM_FUNCTIONS];
  expect(FUNCTION_NAMES.filter((name) => !walked.includes(name))).toEqual([]);
});

test('every table has row-level security, and no view or function gets around it', async () => {
  expect(
    await sql(
      `select oid::regclass::text as name from pg_class
       where relnamespace::regnamespace::text in ('public', 'private') and case relkind
         when 'r' then not relrowsecurity
         when 'v' then has_any_column_privilege('authenticated', oid, 'select')
           and not coalesce(reloptions::text ~ 'security_invoker=(true|on)', false)
       end
       union all
       select oid::regproc::text from pg_proc
       where pronamespace::regnamespace::text in ('public', 'private') and proname !~ '^_local'
         and (has_function_privilege('anon', oid, 'execute')
           or prosecdef and prosqlbody is null and not coalesce(proconfig::text ~ 'search_path', false))`,
    ),
  ).toEqual([]);
});

/** The tables that a client can write to, and the server's own RPCs and functions that it can call. */
async function backDoorsOpenTo(api) {
  const open = [];
  for (const { name, columns } of relations) {
    const table = () => api.client.from(name);
    const row = { [columns[0]]: null };
    const answers = await Promise.all([
      table().insert(row),
      table().update(row).is(columns[0], null),
      table().delete().is(columns[0], null),
    ]);
    if (answers.some(({ error }) => error?.code !== PERMISSION_DENIED)) open.push(name);
  }
  for (const { name, parameters } of rpcs.filter((it) => !calls.some((c) => c.name === it.name))) {
    const args = Object.fromEntries(parameters.map((parameter) => [parameter, null]));
    if ((await api.client.rpc(name, args)).error?.code !== PERMISSION_DENIED) open.push(name);
  }
  for (const name of [...SYSTEM_FUNCTIONS, 'buildReport/step']) {
    if ((await outcomeOf(api.invoke(name, {}))).status !== 401) open.push(name);
  }
  return open;
}

async function fileActionsOpenTo({ client }, { bucket, path }) {
  const storage = client.storage.from(bucket);
  const folder = path.slice(0, path.lastIndexOf('/'));
  const png = [pngOfSize(200), { contentType: 'image/png' }];
  const answers = {
    download: (await storage.download(path)).data,
    sign: (await storage.createSignedUrl(path, 60)).data,
    list: (await storage.list(folder)).data?.length,
    add: (await storage.upload(`${folder}/${randomUUID()}.png`, ...png)).data,
    replace: (await storage.update(path, ...png)).data,
    remove: (await storage.remove([path])).data?.length,
  };
  return Object.keys(answers).filter((action) => answers[action]);
}

const OUTSIDERS = {
  "another company's coordinator": {
    enter: async () => apiAs((await createCompany()).email),
  },
  'a manager of other companies': {
    async enter() {
      const managerEmail = await createStaff('manager');
      await createCompany({ managerEmail });
      return apiAs(managerEmail);
    },
  },
  'support, outside the chat,': {
    enter: async () => apiAs(await createStaff('support')),
    allowed: CHAT,
  },
  'a revoked coordinator': {
    async enter() {
      const email = await createCoordinator(busy.company.ref);
      const api = await apiAs(email);
      await operator('revokeCoordinator', { email });
      return api;
    },
    unknown: true,
  },
  'a stranger who signed up with a password': {
    async enter() {
      const client = localClient();
      const { data } = await client.auth.signUp({ email: unusedEmail(), password: randomUUID() });
      // Where the hook runs, there is not even a user.
      if (data.user) expect(data.session).not.toBeNull();
      return apiOf(client);
    },
    unknown: true,
  },
  nobody: { enter: async () => apiOf(localClient()), unknown: true },
};

test.each(Object.entries(OUTSIDERS))('%s reads and changes nothing', async (_, outsider) => {
  const { enter, allowed = [], unknown = false } = outsider;
  const api = await enter();
  const { data: profile } = await outcomeOf(api.rpc('my_profile'));
  const before = await rowsOfCompany();

  for (const { name } of relations.filter((it) => !allowed.includes(it.name))) {
    const rows = (await api.client.from(name).select()).data ?? [];
    expect([name, unknown ? rows : leaksIn(rows)]).toEqual([name, []]);
  }

  for (const { kind, name, input } of calls.filter((it) => !allowed.includes(it.name))) {
    const ask = (body) =>
      outcomeOf(api[kind](name, { ...body, ...(body.authorId && { authorId: profile?.id }) }));
    const answer = await ask(input);
    const asked = JSON.stringify(input);
    if (unknown) expect([name, answer.status]).toEqual([name, 401]);
    expect([name, leaksIn(answer).filter((it) => !asked.includes(it))]).toEqual([name, []]);
    if (!asked.match(UUID)) continue;
    // The company's ids must get the same answer as ids that belong to nothing.
    const aboutNothing = await ask(JSON.parse(asked.replace(UUID, () => randomUUID())));
    const [real, madeUp] = [answer, aboutNothing].map((it) => JSON.stringify(it).replace(UUID, ''));
    expect([name, real]).toEqual([name, madeUp]);
  }

  for (const file of files.filter((it) => !allowed.includes(it.bucket))) {
    expect([file.bucket, await fileActionsOpenTo(api, file)]).toEqual([file.bucket, []]);
  }
  expect(await backDoorsOpenTo(api)).toEqual([]);
  expect(await rowsOfCompany()).toEqual(before);
});

test("the company's own coordinator and manager have no way around the functions", async () => {
  for (const api of [busy.api, busy.manager]) {
    expect(await backDoorsOpenTo(api)).toEqual([]);
    for (const file of files) {
      const actions = await fileActionsOpenTo(api, file);
      const takesUploads = ['attachments', 'chat'].includes(file.bucket);
      expect(actions.filter((it) => ['add', 'replace', 'remove'].includes(it))).toEqual(
        takesUploads ? ['add'] : [],
      );
    }
  }
});

test("a coordinator cannot do the staff's work", async () => {
  for (const { kind, name, input } of calls.filter(({ by }) => by === busy.manager)) {
    expect([name, (await outcomeOf(busy.api[kind](name, input))).status]).toEqual([name, 403]);
  }
});

test('each file and call of the walk is open to those it belongs to', async () => {
  for (const file of files) expect(await fileActionsOpenTo(busy.api, file)).toContain('sign');
  for (const { by, kind, name, input } of calls) {
    const answer = await outcomeOf(by[kind](name, input));
    expect([name, answer]).toMatchObject([name, { status: 200 }]);
    expect(answer.data?.accepted).not.toBe(0);
  }
});
