import { screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { refeedLine } from '@/dev/fixtures/company';
import {
  blankPdf,
  issueDocument,
  pngOfSize,
  signCodesOf,
  withdrawSignCode,
} from '@/dev/fixtures/files';
import { formatPhone } from '@domain/phone';

import { managedCompany, sha256, storedBytes } from '../support/managed-company';
import { closeApp, expectText, fill, launch, pollNow, press } from '../support/native';
import {
  askCamera,
  askPhotos,
  expectSourceMenuMessage,
  pickers,
  picks,
  selectSource,
} from '../support/pickers';
import { createSpendingCompany } from '../support/spending-company';

test('a request takes a shot, a photo and a file, asking for each permission only then', async () => {
  const { company, api } = await managedCompany();
  const [shot, photo, statement] = [pngOfSize(2048), pngOfSize(4096), blankPdf()];
  await launch('/requests/new', company.email);
  await press(/^Other/, 'radio');
  await fill('Subject', 'Damaged parcel');
  await fill('Description', 'The SIMs came bent.');
  await press(/^Attach files/);
  expect(askCamera).not.toHaveBeenCalled();
  expect(askPhotos).not.toHaveBeenCalled();

  askCamera.mockResolvedValueOnce({ granted: false });
  await selectSource('Take a photo');
  await expectSourceMenuMessage(/no access to the camera/);
  askPhotos.mockResolvedValueOnce({ granted: false });
  await selectSource('Choose from photos');
  await expectSourceMenuMessage(/no access to your photos/);
  expect(pickers.camera).not.toHaveBeenCalled();
  expect(pickers.photos).not.toHaveBeenCalled();

  picks(pickers.files, 'Заява №3.pdf', statement);
  await selectSource('Choose a file instead');
  await screen.findByText('Заява №3.pdf');

  askCamera.mockResolvedValue({ granted: true });
  askPhotos.mockResolvedValue({ granted: true });
  for (const [source, picker, name, bytes, shown] of [
    ['Choose a file', pickers.files, 'scan.png', Buffer.alloc(0), '“scan.png” is empty.'],
    ['Take a photo', pickers.camera, null, shot, /^Photo .*\.png$/],
    ['Choose from photos', pickers.photos, 'IMG_7.PNG', photo, 'IMG_7.png'],
  ]) {
    picks(picker, name, bytes);
    await press(/^Attach files/);
    await selectSource(source);
    await screen.findByText(shown);
  }

  await press('Send request');
  await screen.findByRole('button', { name: 'Open Заява №3.pdf' });
  const [{ id }] = (await api.rpc('list_requests')).rows;
  const [{ attachments }] = (await api.rpc('get_request', { p_request_id: id })).entries;
  const stored = await Promise.all(
    attachments.map(({ path }) => storedBytes(api, 'attachments', path)),
  );
  expect(attachments.map(({ size }) => size)).toEqual([statement.length, 2048, 4096]);
  expect(stored.map(sha256)).toEqual([statement, shot, photo].map(sha256));
});

test('a document opens in the viewer and is signed with the mailed code', async () => {
  const { company, manager } = await managedCompany();
  const bytes = blankPdf();
  await issueDocument(manager, company.id, { bytes });
  await launch('/documents', company.email);
  await press(/^Annex 4/, 'link');

  await press('Open');
  await waitFor(() => expect(openBrowserAsync).toHaveBeenCalled());
  expect(await (await fetch(openBrowserAsync.mock.lastCall[0])).text()).toBe(bytes.toString());

  await press('Sign');
  await press('Send code');
  await screen.findByText('3 attempts left');
  await fill('Code from the e-mail', (await signCodesOf(company.email))[0]);
  await press('Confirm and sign');
  expect(await screen.findByText('Signed by Oksana Hnatiuk')).toBeOnTheScreen();
  expect(screen.getByText(sha256(bytes))).toBeOnTheScreen();
});

test('a signing code that is withdrawn after it was requested is reported as not sent', async () => {
  const { company, manager } = await managedCompany();
  const documentId = await issueDocument(manager, company.id);
  await launch(`/documents/${documentId}`, company.email);
  await press('Sign');
  await press('Send code');
  await expectText('3 attempts left');

  await withdrawSignCode(documentId);
  await pollNow();

  await expectText(/could not be sent/);
});

test('a document that awaits signature opens from Home', async () => {
  const { company, manager } = await managedCompany();
  await issueDocument(manager, company.id, { bytes: blankPdf() });
  await launch('/', company.email);

  await press(/^1 document to sign/, 'link');

  expect(await screen.findByRole('button', { name: 'Sign' })).toBeOnTheScreen();
});

test('a request to close a line opens from its detail with the line selected', async () => {
  const { company } = await managedCompany({ lines: [{ label: 'Driver', status: 'suspended' }] });
  await launch(`/numbers/${company.lines[0].id}`, company.email);

  await press('Close the number', 'link');

  expect(await screen.findByRole('radio', { name: 'Close numbers' })).toBeChecked();
  expect(await screen.findByRole('button', { name: /^Numbers: Driver/ })).toBeOnTheScreen();
});

describe('a request draft that adds a second line', () => {
  async function saveDraft() {
    const { company, api } = await managedCompany({ lines: [{ label: 'Gate' }, { label: 'Van' }] });
    const path = `/requests/new?type=accountAction&kind=closeLine&line=${company.lines[0].id}`;
    await launch(path, company.email);
    await press(/^Numbers: Gate/);
    await press(/^Van/, 'checkbox');
    await press('Done');
    await fill('Description', 'Both, please.');
    return { lines: company.lines, api, path };
  }

  test('is restored when the form is opened again', async () => {
    const { path } = await saveDraft();

    await closeApp();
    await launch(path);

    expect(await screen.findByRole('button', { name: 'Numbers: 2 numbers' })).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Both, please.')).toBeOnTheScreen();
  });

  test('is sent without that line once it is closed', async () => {
    const { lines, api } = await saveDraft();

    await refeedLine(lines[1], { status: 'closed' });
    await pollNow();
    await screen.findByRole('button', { name: /^Numbers: Gate/ });
    await press('Send request');
    await expectText('Both, please.');

    const [{ id }] = (await api.rpc('list_requests')).rows;
    const { details } = await api.rpc('get_request', { p_request_id: id });
    expect(details.lines).toEqual([{ msisdn: lines[0].msisdn, label: 'Gate' }]);
  });
});

test('a dispute opens from a charge with its values filled in', async () => {
  const { company } = await createSpendingCompany();
  await launch(`/accounts/${company.accounts[0].id}`, company.email);
  await press(/−600\.00/);

  await press('Dispute this charge', 'link');

  expect(await screen.findByDisplayValue('600.00')).toBeOnTheScreen();
  expect(
    screen.getByDisplayValue(formatPhone(company.lines[0].msisdn), { exact: false }),
  ).toBeOnTheScreen();
});
