import { settlePending } from '@/dev/fixtures/company';

import { managedCompany } from '../support/managed-company';
import { expectText, fill, launch, press } from '../support/native';
import { createSpendingCompany } from '../support/spending-company';

test('an account in debt opens from Home with its transactions', async () => {
  const { company } = await createSpendingCompany();
  await launch('/', company.email);

  await press(/^Top up: Account/, 'link');

  await expectText('Charges · 1');
  await expectText('−600.00 UAH');
});

test('a failed change on Home opens its line, selected', async () => {
  const { company, api } = await managedCompany({ lines: 2 });
  await api.change([company.lines[1]], { type: 'suspend' });
  await settlePending(company, 'The switch did not answer');
  await launch('/', company.email);

  await press(/^1 change failed/);

  await expectText('1 selected');
});

test('a low-balance threshold is saved', async () => {
  const { company } = await createSpendingCompany();
  await launch(`/accounts/${company.accounts[0].id}`, company.email);

  await press('Top-up and account details');
  await press(/^Low-balance warning/);
  await fill('Warn below, UAH', '250,50');
  await press('Save');

  await expectText('Below 250.50 UAH');
});

test('all unused lines are suspended from Home', async () => {
  const { company } = await createSpendingCompany();
  await launch('/', company.email);

  await press(/^2 numbers unused/, 'link');
  await press('Suspend');
  await press('Continue');
  await expectText('Applies to 2 numbers');
  await press('Confirm');
  await expectText('0 of 2 done');

  const operations = await settlePending(company);
  const expectedNumbers = [company.lines[1].msisdn, company.lines[2].msisdn];
  expect(operations.map((operation) => operation.msisdn).sort()).toEqual(expectedNumbers);
});

test('Activity shows the reason of a failed change', async () => {
  const { company, api } = await managedCompany();
  await api.change(company.lines, { type: 'suspend' });
  await settlePending(company, 'The switch did not answer');

  await launch('/activity', company.email);

  await expectText(/The switch did not answer/);
});

test('a manager completes a batch in the queue', async () => {
  const { company, api, managerEmail } = await managedCompany({ lines: 2 });
  await api.change(company.lines, { type: 'suspend' });
  await launch('/staff/queue?tab=changes', managerEmail);

  await press('Complete all');
  await press('Complete');

  await expectText('No line changes are waiting');
  expect(await api.line(company.lines[0])).toMatchObject({ status: 'suspended' });
});
