import { readdirSync } from 'node:fs';

import { act, cleanupAsync, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { signOut } from '@/context/session';
import { session$ } from '@/context/session/store';
import { signIn } from '@/dev/backend/sessions';
import { supabase } from '@/lib/backend/client';
import { owner$ } from '@/lib/data';

import { device } from './device';

// With a cold cache, compiling the screens blocks for long enough that open connections go stale,
// and the app's first call fails. So it is done before there are any.
for (const route of readdirSync('app', { recursive: true })) {
  if (route.endsWith('.tsx')) jest.requireActual(`@/app/${route}`);
}

// Lets the worker notice that the backend closed an earlier file's connections meanwhile.
beforeAll(() => new Promise((resolve) => setTimeout(() => setImmediate(resolve))));

/** Starts the whole app at an address, signed in if an e-mail is given. */
export async function launch(path, email = null) {
  if (email) await supabase().auth.setSession((await signIn(email)).session);
  session$.set({ status: 'opening', error: null });
  const app = renderRouter('./app', { initialUrl: path });
  jest.useRealTimers();
  // The app polls on its own, so its updates cannot all be inside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  return app;
}

/** Unmounts the app and empties its stores, as the end of the process would. Storage is kept. */
export async function closeApp() {
  await cleanupAsync();
  owner$.set(null);
}

/** Presses the last match, which is the one in an open sheet. */
export async function press(name, role = 'button') {
  const elements = await screen.findAllByRole(role, { name, disabled: false });
  fireEvent.press(elements.at(-1), new Event('press', { cancelable: true }));
}

export async function fill(label, text) {
  fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1), text);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

export const setOnline = (online) => act(async () => device.setOnline(online));

/** Has the app poll at once, as it does on a reconnect, so that a test need not wait for it. */
export const pollNow = () => setOnline(true);

afterEach(async () => {
  await cleanupAsync();
  device.setOnline(true);
  await signOut();
  jest.clearAllMocks();
});

afterAll(() => supabase().auth.stopAutoRefresh());
