import { screen, waitFor } from '@testing-library/react-native';

import { operator } from '@/dev/backend/operator';
import { localClient } from '@/dev/backend/sessions';
import { catchSignInMail } from '@/dev/backend/sign-in-mail';
import { createCompany } from '@/dev/fixtures/company';
import { unusedEmail } from '@/dev/fixtures/people';

import { closeApp, fill, launch, press } from '../support/native';

test('an unknown e-mail is told how to register', async () => {
  await launch('/');
  await fill('Work e-mail', unusedEmail());
  await press('Send code');
  expect(await screen.findByText('Not a registered coordinator')).toBeOnTheScreen();
});

test('a coordinator signs in with the mailed code, and is put out when revoked', async () => {
  const { email, name } = await createCompany();
  await launch('/settings');
  await fill('Work e-mail', email);
  const { code } = await catchSignInMail(email, () => press('Send code'));
  await fill('Code from the e-mail', code);
  await press('Sign in');
  expect(await screen.findByText(name)).toBeOnTheScreen();

  await operator('revokeCoordinator', { email });
  expect(await screen.findByText('Your session has ended. Sign in again.')).toBeOnTheScreen();
});

test('the mailed link opens the app and signs in on a tap', async () => {
  const { email, name } = await createCompany();
  const { tokenHash } = await catchSignInMail(email, () =>
    localClient().auth.signInWithOtp({ email }),
  );
  await launch(`/sign-in/confirm?token_hash=${tokenHash}`);
  await press('Sign in');
  expect(await screen.findByText(name)).toBeOnTheScreen();
});

test('the mailed link leads to the screen first asked for', async () => {
  const { email } = await createCompany();
  await launch('/settings');
  await fill('Work e-mail', email);
  const { tokenHash } = await catchSignInMail(email, () => press('Send code'));
  await closeApp();

  const app = await launch(`/sign-in/confirm?token_hash=${tokenHash}`);
  await press('Sign in');

  await waitFor(() => expect(app.getPathname()).toBe('/settings'));
});
