import { screen } from '@testing-library/react-native';

import { createCompany, settlePending } from '@/dev/fixtures/company';
import { createVoidedOrder, EID } from '@/dev/fixtures/esim';
import { createGoldenNumbers, createOffer, withdrawGoldenNumbers } from '@/dev/fixtures/sales';
import { formatPhone } from '@domain/phone';

import { expectText, fill, launch, pollNow, press } from '../support/native';

afterAll(withdrawGoldenNumbers);

test('a line gets a golden number and then an eSIM code', async () => {
  const company = await createCompany();
  const [msisdn] = await createGoldenNumbers();
  await launch(`/numbers/${company.lines[0].id}`, company.email);

  await press(/Change to golden number/, 'link');
  await fill('Digit pattern', msisdn);
  await press(new RegExp(`\\${formatPhone(msisdn)}`));
  await expectText('Reserved for you');
  await press('Confirm');
  await expectText('Old number');
  await settlePending(company);
  await expectText('The number has changed');
  await press('Back to the number', 'link');

  await press(/Switch to eSIM/, 'link');
  await fill('EID', EID.slice(1));
  await press('Continue');
  await expectText('The EID must be exactly 32 digits');
  await fill('EID', EID);
  await press('Continue');
  await press('Confirm and issue code');
  await expectText('The operator is preparing the code');
  await settlePending(company);
  await expectText(/^LPA:1\$/);
  expect(await screen.findByRole('img', { name: 'QR code of the eSIM' })).toBeOnTheScreen();
});

test('a voided eSIM order offers a new code only once the operator has settled it', async () => {
  const company = await createCompany();
  const [line] = company.lines;
  await createVoidedOrder(company, line);
  await launch(`/numbers/${line.id}/esim`, company.email);
  await expectText(/once the operator has closed this order/);
  expect(screen.queryByText('Issue a new code')).toBeNull();

  await settlePending(company, 'The order was voided');
  await pollNow();

  await expectText('Issue a new code');
});

test('an offer is activated on the chosen lines', async () => {
  const company = await createCompany({ lines: [{ label: 'Courier' }, { label: 'Driver' }] });
  await createOffer(company, 'discount');
  await launch('/offers', company.email);
  await press('Activate', 'link');
  await press(/Driver/, 'checkbox');
  await press('Continue with 1 number');
  await expectText(/−22\.50/);
  await press('Confirm');
  await expectText('0 of 1 done');
  expect(await settlePending(company)).toMatchObject([{ lineRef: company.lines[1].row.ref }]);
  await expectText('1 of 1 done');
});
