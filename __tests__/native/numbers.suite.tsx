import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import range from 'lodash/range';
import { Dimensions } from 'react-native';

import { createCompany, refeedLine } from '@/dev/fixtures/company';
import { offlineLines } from '@/features/lines/offline-copy';
import { lineBook } from '@/features/lines/sync';
import { owner$ } from '@/lib/data';

import { device } from '../support/device';
import { closeApp, fill, launch, press, setOnline } from '../support/native';

const LINES = [{ label: 'Курʼєр' }, { label: 'Їдальня' }, { label: 'Водій', status: 'suspended' }];
const LABEL = new RegExp(`^(${LINES.map(({ label }) => label).join('|')})$`);

const PHONE_WINDOW = Dimensions.get('window');
const TABLET_WINDOW = { width: 1366, height: 1024, scale: 2, fontScale: 1 };
const ROW_HEIGHT = 48;

afterEach(() => Dimensions.set({ window: PHONE_WINDOW }));

const expectLabels = (labels) =>
  waitFor(() =>
    expect(screen.queryAllByText(LABEL).map((it) => it.props.children)).toEqual(labels),
  );

test('the list is sorted, filtered and ticked, and opens a number', async () => {
  const { email, lines } = await createCompany({ lines: LINES });
  const app = await launch('/numbers', email);
  await expectLabels(['Курʼєр', 'Їдальня', 'Водій']);

  await press('Sort');
  await press('Label', 'radio');
  await press('Done');
  await press('Status');
  await press(/^Active/, 'checkbox');
  await press('Done');
  await expectLabels(['Їдальня', 'Курʼєр']);

  await press('Select numbers');
  await press('Select all 2', 'checkbox');
  await press(/Їдальня/, 'checkbox');
  expect(await screen.findByText('1 selected')).toBeOnTheScreen();

  await press('Stop selecting');
  await press(/Їдальня/, 'link');
  await waitFor(() => expect(app.getPathname()).toBe(`/numbers/${lines[1].id}`));
});

test('a tablet’s table renders the rows at its scroll offset', async () => {
  const { email } = await createCompany({
    lines: range(80).map((index) => ({ label: `Van ${index}` })),
  });
  Dimensions.set({ window: TABLET_WINDOW });
  await launch('/numbers', email);
  const firstRow = await screen.findByText('Van 0');
  expect(screen.queryByText('Van 50')).toBeNull();

  fireEvent.scroll(firstRow, { nativeEvent: { contentOffset: { y: 50 * ROW_HEIGHT } } });

  expect(await screen.findByText('Van 50')).toBeOnTheScreen();
  expect(screen.queryByText('Van 0')).toBeNull();
});

test('after an offline restart numbers are searched, and catch up on reconnect', async () => {
  const { email, lines } = await createCompany({ lines: LINES });
  await launch('/numbers', email);
  await expectLabels(['Курʼєр', 'Їдальня', 'Водій']);

  await closeApp();
  device.setOnline(false);
  await launch('/numbers');
  expect(await screen.findByText(/^Offline · last updated/)).toBeOnTheScreen();
  await fill('Search numbers', "кур'єр");
  await expectLabels(['Курʼєр']);
  await fill('Search numbers', `${lines[1].msisdn.slice(3)}\n${lines[2].msisdn}`);
  await expectLabels(['Їдальня', 'Водій']);

  device.online = true;
  await refeedLine(lines[2], { status: 'closed' });
  await setOnline(true);
  await expectLabels(['Їдальня']);
  expect(screen.getByText(`Not on this contract: ${lines[2].msisdn}`)).toBeOnTheScreen();
});

test('an offline copy in several parts is read whole or not at all', async () => {
  const cursor = { month: '2026-03-01', revision: 7, id: null };
  const lines = Array.from({ length: 4001 }, (_, n) => ({
    id: `${n}`,
    accountId: 'a',
    tariffId: 't',
    lastUsedAt: null,
    offers: [],
  }));
  const secondPart = 'liniya.cache.someone.lines.1';
  owner$.set('someone');

  await offlineLines.write(lineBook(lines, cursor));
  expect((await offlineLines.read()).all.map(({ id }) => id)).toEqual(lines.map(({ id }) => id));

  const stale = await AsyncStorage.getItem(secondPart);
  for (const book of [
    lineBook(lines, { ...cursor, revision: 8 }),
    lineBook(lines.toReversed(), cursor),
  ]) {
    await offlineLines.write(book);
    await AsyncStorage.setItem(secondPart, stale);
    expect(await offlineLines.read()).toBeUndefined();
  }

  await offlineLines.write(lineBook([], cursor));
  expect(await offlineLines.read()).toEqual(lineBook([], cursor));
});
