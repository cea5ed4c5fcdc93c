import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as imagePicker from 'expo-image-picker';
import { openBrowserAsync } from 'expo-web-browser';

import { blankPdf, issueDocument, pngOfSize, signCodesOf } from '@/dev/fixtures/files';

import { managedCompany, sha256, storedBytes } from '../support/managed-company';
import { fill, launch, press } from '../support/native';

// These open the system's own screens.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
  requestMediaLibraryPermissionsAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

function picks(picker, name, bytes) {
  const file = new File(Paths.cache, sha256(bytes));
  file.write(new Uint8Array(bytes));
  picker.mockResolvedValueOnce({ assets: [{ uri: file.uri, name, fileName: name }] });
}

test('a request takes a shot, a photo and a file, asking for each permission only then', async () => {
  const { company, api } = await managedCompany();
  const [shot, photo, statement] = [pngOfSize(2048), pngOfSize(4096), blankPdf()];
  const askCamera = imagePicker.requestCameraPermissionsAsync;
  const askPhotos = imagePicker.requestMediaLibraryPermissionsAsync;
  await launch('/requests/new', company.email);
  await press(/^Other/, 'radio');
  await fill('Subject', 'Damaged parcel');
  await fill('Description', 'The SIMs came bent.');
  await press(/^Attach files/);
  await screen.findByText('Take a photo');
  expect(askCamera).not.toHaveBeenCalled();
  expect(askPhotos).not.toHaveBeenCalled();

  askCamera.mockResolvedValueOnce({ granted: false });
  await press('Take a photo');
  await screen.findByText(/no access to the camera/);
  askPhotos.mockResolvedValueOnce({ granted: false });
  await press('Choose from photos');
  await screen.findByText(/no access to your photos/);
  expect(imagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(imagePicker.launchImageLibraryAsync).not.toHaveBeenCalled();

  picks(getDocumentAsync, 'Заява №3.pdf', statement);
  await press('Choose a file instead');
  await screen.findByText('Заява №3.pdf');

  askCamera.mockResolvedValue({ granted: true });
  askPhotos.mockResolvedValue({ granted: true });
  for (const [source, picker, name, bytes, shown] of [
    ['Choose a file', getDocumentAsync, 'scan.png', Buffer.alloc(0), '“scan.png” is empty.'],
    ['Take a photo', imagePicker.launchCameraAsync, null, shot, /^Photo .*\.png$/],
    ['Choose from photos', imagePicker.launchImageLibraryAsync, 'IMG_7.PNG', photo, 'IMG_7.png'],
  ]) {
    picks(picker, name, bytes);
    await press(/^Attach files/);
    await press(source);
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
