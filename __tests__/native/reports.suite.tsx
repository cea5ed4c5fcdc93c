import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';

import { signOut } from '@/context/session';
import { builtReport, downloadReport } from '@/dev/fixtures/reports';

import { billedCompany, forMarch } from '../support/billed-company';
import { fill, launch, press, setOnline } from '../support/native';

// The preset's file system lives in memory, and does not go to the network by itself.
jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, { uri }) => {
  const file = new File(uri);
  file.write(new Uint8Array(await (await fetch(url)).arrayBuffer()));
  return file;
});

/** What pressing a button hands to one of the system's screens. */
async function handedTo(systemScreen, name) {
  systemScreen.mockClear();
  await press(name);
  await waitFor(() => expect(systemScreen).toHaveBeenCalled());
  return systemScreen.mock.lastCall;
}

const bytesAt = async (uri) => Buffer.from(await new File(uri).bytes());

test('a PDF is ordered, viewed, kept for offline, and wiped on sign-out', async () => {
  const { company, api } = await billedCompany();
  await launch('/reports', company.email);
  await press('New report', 'link');
  await press(/^Itemised bill/, 'radio');
  await press('Period', 'tab');
  await fill('From', '01.03.2025');
  await fill('To', '31.03.2026');
  await screen.findByText('The period can be at most 12 months');
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  await fill('From', '01.03.2026');
  await screen.findByText('382.50');
  await press('Submit');

  const [url] = await handedTo(openBrowserAsync, 'Open');
  const [stored] = await downloadReport(api, (await api.rpc('list_reports')).rows[0]);
  expect(Buffer.from(await (await fetch(url)).arrayBuffer())).toEqual(stored);

  await press(/^Itemised bill/);
  await setOnline(false);
  expect(await screen.findByRole('button', { name: 'Open' })).toBeDisabled();
  await setOnline(true);
  await press('Keep for offline');
  await screen.findByText('Available offline');
  await setOnline(false);
  await press('Back');
  const [uri, options] = await handedTo(shareAsync, 'Open');
  expect(options).toMatchObject({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  expect(await bytesAt(uri)).toEqual(stored);

  await setOnline(true);
  await act(() => signOut());
  expect(new File(uri).exists).toBe(false);
});

test('an XLSX is shared under a readable name, and its copy is deleted with the report', async () => {
  const { company, api } = await billedCompany();
  const report = await builtReport(api, { ...forMarch('payments', 'xlsx'), language: 'uk' });
  await launch(`/reports/${report.id}`, company.email);

  const [uri, options] = await handedTo(shareAsync, 'Share');
  expect(decodeURIComponent(uri)).toMatch(/\/Платежі, Березень 2026\.xlsx$/);
  expect(options).toMatchObject({
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  });
  expect([await bytesAt(uri)]).toEqual(await downloadReport(api, report));

  await press('Delete');
  await screen.findByText('Delete this report?');
  await press('Delete');
  await screen.findByText('No reports yet');
  expect(new File(uri).exists).toBe(false);
});
