import { once } from 'node:events';
import { createServer } from 'node:http';

import { operator } from '@/dev/backend/operator';
import { appSettings, LOCAL_SECRETS } from '@/dev/backend/project';
import { tick } from '@/dev/backend/tick';
import {
  checkBuckets,
  checkManagers,
  checkMigrations,
  checkTick,
} from '@/scripts/operator/doctor/database';
import { checkFunctions, checkSecrets } from '@/scripts/operator/doctor/functions';
import { findBadSecrets } from '@domain/operator/health';

import { managedCompany } from '../support/managed-company';
import { run } from '../support/operator-command';

/** Serves the app's page at every address, but lets browsers keep it for a day. */
const host = createServer((_, response) =>
  response
    .writeHead(200, {
      'Cache-Control': 'max-age=86400',
      'Content-Security-Policy': "frame-ancestors 'none'",
      'X-Content-Type-Options': 'nosniff',
    })
    .end('<script src="/_expo/static/js/web/entry.js"></script>'),
);
beforeAll(() => once(host.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => void host.close());

const subjects = (stdout, verdict) =>
  stdout.match(new RegExp(`(?<=^${verdict} +)\\w[^:\n]*`, 'gm'));

test('the doctor passes what is deployed, and names what is not and what it cannot see', async () => {
  await tick();
  const site = `http://127.0.0.1:${host.address().port}`;
  const { code, stdout } = await run(['doctor'], { APP_URL: site });
  expect(subjects(stdout, 'ok')).toEqual(
    expect.arrayContaining([
      ...['Operator API', 'Functions', 'Secrets', 'SMTP', 'Database', 'Migrations', 'Buckets'],
      ...['Tick', 'Sign-in methods'],
    ]),
  );
  // The stock CLI's Auth calls hooks, and the emulator's does not.
  expect(stdout).toMatch(/ok +Sign-up hook|FAIL +Sign-up hook\s+A stranger can sign up/);
  expect(stdout).toMatch(/FAIL +Web app\s+Set the Cache-Control header.*\nFAIL +Links in mail/);
  expect(stdout).toContain(`Set the secret APP_URL to ${site}`);
  expect(stdout).toMatch(/Not checked[^]*Magic Link template/);
  expect(code).toBe(1);
});

test('with wrong settings, nothing that it could not look at is called ok', async () => {
  const { stdout } = await run(['doctor'], {
    OPERATOR_API_SECRET: 'wrong',
    EXPO_PUBLIC_SUPABASE_ANON_KEY: '',
    APP_URL: '',
  });
  expect(subjects(stdout, 'ok')).toEqual(['Functions']);
  expect(subjects(stdout, 'skip')).toContain('Migrations');
  expect(stdout).toMatch(/refused OPERATOR_API_SECRET[^]*Set EXPO_PUBLIC_\w+_KEY[^]*Set APP_URL/);
});

test('each missing part is named, with how to mend it', async () => {
  const { database } = await operator('readHealth', {});
  const migrations = database.migrations.filter((version) => version !== '20270101001800');
  expect(checkMigrations({ migrations })).toEqual([
    '20270101001800_tick.sql is not applied. Run: supabase db push',
  ]);

  const buckets = database.buckets
    .filter(({ id }) => id !== 'chat')
    .map(({ id }) => ({ id, public: id === 'reports' }));
  expect(checkBuckets({ buckets }).join()).toMatch(/"chat" is missing.*"reports" is open/);

  expect(checkTick({ tick: null }).join()).toContain('never run');
  expect(checkTick({ tick: { secondsAgo: 600, failedJobs: [] } }).join()).toContain('10 minutes');
  expect(checkTick({ tick: { secondsAgo: 5, failedJobs: ['mail'] } }).join()).toContain('"mail"');

  const secrets = {
    ...LOCAL_SECRETS,
    TICK_SECRET: 'short',
    APP_URL: 'https://liniya.test',
    SMTP_URL: 'smtps://user:p%40ss@mail.liniya.test:465',
    SMDP_ADDRESS: 'https://smdp.liniya.test',
  };
  expect(
    checkSecrets({ badSecrets: findBadSecrets((name) => secrets[name]) }).map(
      (problem) => problem.split(' ')[0],
    ),
  ).toEqual(['TICK_SECRET', 'MAIL_FROM', 'SMDP_ADDRESS']);

  Object.assign(process.env, appSettings());
  expect(await checkFunctions(['tick', 'ofTheNextRelease'])).toEqual([
    'ofTheNextRelease: Not deployed. Run: supabase functions deploy',
  ]);
});

test('a company is reported once its manager is revoked', async () => {
  const { company, managerEmail } = await managedCompany();
  const readProblems = async () =>
    checkManagers((await operator('readHealth', {})).database).join();
  expect(await readProblems()).not.toContain(company.ref);

  await operator('revokeStaff', { email: managerEmail });

  expect(await readProblems()).toContain(`Company ${company.ref} has no manager`);
});
