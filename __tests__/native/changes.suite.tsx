import { fireEvent, screen, within } from '@testing-library/react-native';

import { createCompany, settlePending } from '@/dev/fixtures/company';

import { apiAs } from '../support/api';
import { device } from '../support/device';
import { expectText, fill, launch, pollNow, press, setOnline } from '../support/native';
import { createSpendingCompany } from '../support/spending-company';

test('a number is labelled, changed and suspended from its own screen', async () => {
  const company = await createCompany();
  const [line] = company.lines;
  await launch(`/numbers/${line.id}`, company.email);

  await press(/^Tariff/);
  await press(/^Business Pro/, 'radio');
  await press('Continue');
  await expectText('+150.00 UAH');
  await press('Confirm');
  await expectText('Waiting for the operator');

  await press('Edit label');
  await fill('Label', 'Warehouse phone');
  const colleague = await apiAs(company.email);
  const rows = [{ lineId: line.id, notes: { label: 'Gate' } }];
  await colleague.write('saveNotes', { kind: 'notes', rows });
  await settlePending(company);
  await expectText('While you were editing, this was changed to “Gate”.');
  await expectText('Tariff change confirmed');
  await press('Save');
  expect(await screen.findByRole('heading', { name: 'Warehouse phone' })).toBeOnTheScreen();

  await press(/^Forwarding/);
  await press('Always', 'switch');
  await fill('Forward all calls to', line.msisdn.slice(3));
  await press('Save');
  await expectText('A number cannot forward calls to itself');
  await press('Close');
  await press('Discard');

  await press('Suspend');
  await press('On leave', 'radio');
  const [inSheet] = screen.getAllByRole('button', { name: 'Suspend' });
  fireEvent.press(inSheet);
  await expectText('Pending');
  expect(await settlePending(company)).toMatchObject([{ payload: { reason: 'leave' } }]);
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeEnabled();
  expect(screen.getByRole('button', { name: /^Tariff/ })).toBeDisabled();

  await setOnline(false);
  expect(await screen.findByRole('button', { name: 'Resume', disabled: true })).toBeOnTheScreen();
});

test('several numbers are blocked at once, and the failures are retried', async () => {
  const company = await createCompany({ lines: [{}, {}, { services: ['roaming'] }] });
  await launch('/numbers?select=all', company.email);
  await press('Blocking');
  fireEvent.press(
    within(await screen.findByLabelText('Roaming')).getByRole('radio', { name: 'Block' }),
  );
  await press('Continue');
  await expectText('Applies to 2 numbers');
  await expectText('It is already set this way');
  await press('Confirm');
  await expectText('0 of 2 done');

  await settlePending(company, 'The switch did not answer');
  await press('Retry failed');
  await press('Confirm');
  await expectText('2 numbers are waiting for the operator');
  await settlePending(company);
  await expectText('2 of 2 done');
});

test('a line that the preview skipped is not changed without a new preview', async () => {
  const company = await createCompany({ lines: [{ status: 'suspended' }, {}] });
  const api = await apiAs(company.email);
  await api.change([company.lines[1]], { type: 'suspend', reason: 'lostOrStolen' });
  await launch('/numbers?select=all', company.email);
  await press('Resume');
  await press('Continue');
  await expectText('1 number skipped');

  await settlePending(company);
  await press('Confirm');

  await expectText('Applies to 2 numbers');
  expect(await settlePending(company)).toEqual([]);
});

test('"Block paid extras" sends a new request after one whose response was lost has failed', async () => {
  const { company } = await createSpendingCompany();
  await launch(`/numbers/${company.lines[0].id}`, company.email);
  device.dropResponseOf = '/requestChange';
  await press('Block paid extras');
  await expectText('Pending');
  await settlePending(company, 'The switch did not answer');
  await pollNow();

  await press('Block paid extras');

  await expectText('Pending');
  expect(await settlePending(company)).toMatchObject([{ type: 'block' }]);
});
