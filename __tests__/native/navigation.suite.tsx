import { screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { createCompany } from '@/dev/fixtures/company';
import { getReturnHref } from '@/features/auth/components/PageMemory';

import { expectText, fill, launch, press } from '../support/native';

test('a tab keeps its search while another tab is open', async () => {
  const company = await createCompany({ lines: [{ label: 'Gate' }, { label: 'Van' }] });
  await launch('/numbers', company.email);
  await fill('Search numbers', 'gate');
  await expectText('1 of 2');

  await press('Chat', 'link');
  await expectText('No messages yet');
  await press('Numbers', 'link');

  expect(await screen.findByDisplayValue('gate')).toBeOnTheScreen();
});

test.each([
  ['https://lines.example/documents/7', '/documents/7'],
  ['liniya://numbers?q=gate', '/numbers?q=gate'],
  ['liniya:///reports/3', '/reports/3'],
])('the deep link %s is opened after sign-in as %s', (url, expectedHref) => {
  redirectSystemPath({ path: url });
  expect(getReturnHref()).toBe(expectedHref);
});
