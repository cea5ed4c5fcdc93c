import { screen } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { writeXlsx } from 'hucre/xlsx';

import { createCompany } from '@/dev/fixtures/company';

import { apiAs } from '../support/api';
import { launch, press, setOnline } from '../support/native';

// Hermes has none, so a phone unpacks a workbook in JavaScript.
delete globalThis.DecompressionStream;

async function chooseFile(name, bytes) {
  const file = new File(Paths.cache, name);
  file.write(Uint8Array.from(bytes));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name, uri: file.uri, size: bytes.length }] });
  await press('Choose a file');
}

test('a workbook is chosen, mapped, previewed offline and saved online', async () => {
  const { email, lines } = await createCompany();
  await launch('/numbers', email);
  await press('Import', 'link');

  await chooseFile('windows-1251.csv', [0xcd, 0xee, 0xec, 0xe5, 0xf0]);
  expect(await screen.findByText(/Save it as CSV UTF-8/)).toBeOnTheScreen();
  await chooseFile('other.csv', Buffer.from('\uFEFFНомер;Підпис\r\n0671234567;Склад'));
  expect(await screen.findByText('This number is not on your contract')).toBeOnTheScreen();
  await press('Choose another file');

  const rows = [
    ['Номер', 'Хто'],
    [Number(lines[0].msisdn.slice(4)), 'Їдальня'],
  ];
  await chooseFile('staff.xlsx', await writeXlsx({ sheets: [{ name: 'Staff', rows }] }));
  await press('Label: Do not import');
  await press(/Хто/, 'radio');
  await press('Continue');
  expect(await screen.findByText('Label: None → Їдальня')).toBeOnTheScreen();

  await setOnline(false);
  expect(
    await screen.findByRole('button', { name: 'Update 1 number', disabled: true }),
  ).toBeOnTheScreen();
  await setOnline(true);
  await press('Update 1 number');
  expect(await screen.findByText('1 number updated')).toBeOnTheScreen();
  expect((await (await apiAs(email)).line(lines[0])).label).toBe('Їдальня');
});
