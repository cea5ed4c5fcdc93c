import AsyncStorage from '@react-native-async-storage/async-storage';
import { cleanup, screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';

import { signOut } from '@/context/session';
import { sql } from '@/dev/backend/database';
import { say, storedTexts } from '@/dev/fixtures/chat';
import { issueDocument, pngOfSize } from '@/dev/fixtures/files';

import { managedCompany, sha256, storedBytes } from '../support/managed-company';
import { fill, launch, press, setOnline } from '../support/native';
import { askCamera, pickers, picks, selectSource } from '../support/pickers';

const unsentKeys = async () =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes('unsent'));

async function write(text) {
  await fill('Message', text);
  await press('Send');
}

test('offline messages, an image and a draft outlive the session, and go in order from Home', async () => {
  const { company, api } = await managedCompany();
  const bytes = pngOfSize(2048);
  await launch('/chat', company.email);
  await screen.findByText('No messages yet');
  await setOnline(false);

  await press('Attach an image');
  expect(askCamera).not.toHaveBeenCalled();
  askCamera.mockResolvedValueOnce({ granted: false });
  await selectSource('Take a photo');
  const picked = picks(pickers.files, 'screen.png', bytes);
  await selectSource('Choose a file instead');
  await screen.findByText('screen.png');
  for (const text of ['First', 'Hello?', 'Hello?']) await write(text);
  await waitFor(() => expect(screen.getAllByText('Sending')).toHaveLength(3));
  await fill('Message', 'Half a thought');

  cleanup();
  await signOut('expired');
  picked.delete();
  await setOnline(true);
  await sql('update auth.users set recovery_sent_at = null where email = $1', [company.email]);
  await launch('/', company.email);
  await waitFor(async () => expect(await unsentKeys()).toEqual([]));
  expect(await storedTexts(company)).toEqual(['First', 'Hello?', 'Hello?']);
  const [{ image }] = (await api.rpc('read_thread', { p_company_id: company.id })).rows;
  expect(sha256(await storedBytes(api, 'chat', image.path))).toBe(sha256(bytes));
  expect(Paths.document.list()).toEqual([]);

  await press('Chat', 'link');
  expect(await screen.findAllByText('Sent')).toHaveLength(3);
  expect(screen.getByDisplayValue('Half a thought')).toBeOnTheScreen();
});

test('Settings silences a category, and the bell leads to a notice’s subject', async () => {
  const { company, api, manager } = await managedCompany();
  const app = await launch('/settings', company.email);
  await press('Chat replies', 'switch');
  await waitFor(async () => expect(await api.rpc('list_muted_categories')).toEqual(['chat']));
  await say(manager, company, 'The annex is on its way');
  const id = await issueDocument(manager, company.id);

  await press('Chat, unread: 1', 'link');
  await screen.findByText('The annex is on its way');
  await press('Notifications, unread: 1', 'link');
  await press(/^A document to sign/, 'link');
  await screen.findByRole('button', { name: 'Sign' });
  expect(app.getPathname()).toBe(`/documents/${id}`);
  await waitFor(async () => expect(await api.rpc('count_unread_notifications')).toBe(0));
});
