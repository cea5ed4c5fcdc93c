import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { sql } from '@/dev/backend/database';
import { createCompany, unusedNumbers } from '@/dev/fixtures/company';
import { unusedEmail } from '@/dev/fixtures/people';

import { apiAs } from '../support/api';
import { run } from '../support/operator-command';
import { WINDOWS_1251, workbook } from '../support/tables';

const EXAMPLES = 'docs/examples/company';
const scratch = mkdtempSync(join(tmpdir(), 'liniya-'));
afterAll(() => rmSync(scratch, { recursive: true }));

function folderOf(files) {
  const folder = mkdtempSync(join(scratch, 'files-'));
  for (const [name, contents] of Object.entries(files)) writeFileSync(join(folder, name), contents);
  return folder;
}

async function succeed(...args) {
  const { code, stdout, errors } = await run(args);
  expect({ code, errors }).toEqual({ code: 0, errors: [] });
  return stdout;
}

/** The documented example, under refs and numbers that this database has not seen. */
async function freshExample(managerEmail = '') {
  const numbers = await unusedNumbers(4);
  const mark = numbers[0].slice(-7);
  const files = readdirSync(EXAMPLES).map((name) => [
    name,
    readFileSync(join(EXAMPLES, name), 'utf8')
      .replace(/\b([CLT]-\d+|6100010\d|mill-10)\b/g, `$1-${mark}`)
      .replace(/\+38095111010(\d)/g, (_, digit) => numbers[digit - 1])
      .replace('+380957777777', numbers[3])
      .replace('36000",', `$&${managerEmail}`),
  ]);
  return { files: Object.fromEntries(files), ref: `C-1001-${mark}`, numbers };
}

test('with the command alone, an operator brings in a company and serves it', async () => {
  const [manager, email] = [unusedEmail(), unusedEmail()];
  const { files, ref, numbers } = await freshExample(manager);
  const folder = folderOf(files);

  await succeed('staff', 'register', manager, '--name', 'Roman Savchenko', '--role', 'manager');
  expect(await succeed('load', folder)).toContain('transactions-2026-03.csv: 6 rows, 6 changes');
  expect((await succeed('load', folder)).match(/, 0 changes/g)).toHaveLength(8);
  await succeed('coordinator', 'register', email, '--name', 'Оксана Гнатюк', '--company', ref);

  const api = await apiAs(email);
  expect((await api.rpc('my_profile')).company).toMatchObject({
    name: 'ТОВ «Полтавський млин»',
    taxCode: '00451207',
    manager: { email: manager },
  });
  expect((await api.rpc('list_accounts')).map((it) => it.balance)).toEqual([-8656, 125_050]);
  const { lines } = await api.sync();
  const [first, second] = numbers.map((msisdn) => lines.find((line) => line.msisdn === msisdn));
  expect(first.forwarding).toEqual({ noAnswer: { target: '+380442000100', delaySec: 20 } });
  expect(second).toMatchObject({ label: 'Їдальня', monthlyLimit: 25_050, serviceIds: ['roaming'] });
  expect(
    await sql('select one_time_fee::int from golden_numbers where msisdn = $1', [numbers[3]]),
  ).toEqual([{ one_time_fee: 2_500_000 }]);

  await api.change([second], { type: 'suspend' });
  await api.write('createEsim', { lineId: first.id, eid: '89049032123451234512345678901235' });
  const [suspension, order] = JSON.parse(
    await succeed('operations', 'list', '--company', ref, '--json'),
  );
  await succeed('operations', 'fail', suspension.id, '--reason', 'The switch did not answer');
  expect(await run(['operations', 'complete', suspension.id, '--batch', order.batchId])).toEqual({
    code: 1,
    stdout: 'Marked 1 operation as done.\n',
    errors: [`${suspension.id}: Already settled with the other result.`],
  });
  const [activation] = (await succeed('esim', 'list', '--state', 'ready', '--company', ref)).split(
    ' ',
  );
  await succeed('esim', 'installed', activation, '--iccid', '8938 0990 0000 0000 2016');
  expect(await api.line(first)).toMatchObject({ simType: 'esim', iccid: '89380990000000002016' });
  expect(await api.line(second)).toMatchObject({ status: 'active', pending: [] });

  await succeed('coordinator', 'revoke', email);
  await expect(api.sync()).rejects.toMatchObject({ status: 401 });
  expect(await succeed('staff', 'revoke', manager)).toBe(`Revoked ${manager}.\n`);
});

test('every file is checked before any is sent, and each problem has its place', async () => {
  const { files, ref } = await freshExample();
  const folder = folderOf({
    ...files,
    'accounts.csv': files['accounts.csv'].replace('5000.00', '"5,000"'),
    'lines.csv': files['lines.csv']
      .replace('89380990000000001026', '8.9381E+19')
      .replace('readAt', 'read'),
    'transactions-2026-04.csv': WINDOWS_1251,
  });
  expect(await run(['load', '.'], { INIT_CWD: folder })).toMatchObject({
    code: 1,
    errors: [
      expect.stringMatching(/^accounts.csv, row 2, column "creditLimit": .*--decimal.*"5,000"/),
      expect.stringMatching(/^lines.csv: The column "read" is unknown/),
      'lines.csv: Add the column "readAt", or pass --read-at.',
      expect.stringMatching(/^lines.csv, row 3, column "iccid": The spreadsheet has cut/),
      expect.stringMatching(/^transactions-2026-04.csv: .*CSV UTF-8/),
      'Nothing was sent.',
    ],
  });
  expect(await sql('select from companies where ref = $1', [ref])).toEqual([]);
});

test("a refusal in a later batch names the workbook's row, and a second run finishes the job", async () => {
  const company = await createCompany();
  const ledger = (lastAccount) =>
    workbook({
      March: [
        ['Payments'],
        ['Ref', 'Type', 'Account number', 'Amount, UAH', 'Description', 'Posted at'],
        ...Array.from({ length: 2001 }, (_, n) => [
          `${company.ref}-${n}`,
          'Top-up',
          n < 2000 ? company.accounts[0].accountNumber : lastAccount,
          1.1,
          'Transfer',
          new Date('2026-04-01T00:30:00Z'),
        ]),
      ],
    });
  const load = async (account) =>
    run(['load', 'bank.xlsx', '--as', 'transactions'], {
      INIT_CWD: folderOf({ 'bank.xlsx': await ledger(account) }),
    });

  expect((await load('999')).errors).toEqual([
    'bank.xlsx, sheet "March", row 2003, column "Account number": Is not a known account (found "999").',
    expect.stringContaining('Stopped after 2,000 rows'),
  ]);
  expect((await load(company.accounts[0].accountNumber)).stdout).toContain('2,001 rows, 1 change');
  expect(
    await sql('select sum(amount)::int, max(posted_at) from transactions where company_id = $1', [
      company.id,
    ]),
  ).toEqual([{ sum: 220_110, max: new Date('2026-03-31T21:30:00Z') }]);
});

test.each([
  ['', 'Set OPERATOR_API_SECRET'],
  ['wrong', 'The project refused OPERATOR_API_SECRET'],
])('the secret "%s" gives one plain line', async (secret, message) => {
  expect(await run(['operations', 'list'], { OPERATOR_API_SECRET: secret })).toMatchObject({
    code: 1,
    errors: [expect.stringContaining(message)],
  });
});
