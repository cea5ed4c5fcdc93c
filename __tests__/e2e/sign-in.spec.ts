import { sql } from '@/dev/backend/database';
import { operator } from '@/dev/backend/operator';
import { catchSignInMail } from '@/dev/backend/sign-in-mail';
import { createCompany } from '@/dev/fixtures/company';
import { unusedEmail } from '@/dev/fixtures/people';

import {
  askForCode,
  button,
  expect,
  expectFinished,
  openAs,
  shown,
  test,
} from '../support/browser';
import { expireSession } from '../support/faults';

const storedKeys = (page) => page.evaluate(() => Object.keys(localStorage));

test('acceptance 1: an unknown e-mail is not a registered coordinator', async ({ page }) => {
  const email = unusedEmail();
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await expectFinished(page, 'sign-in');
  await button(page, 'Send code').click();
  await expect(page.getByRole('heading', { name: 'Not a registered coordinator' })).toBeVisible();
  await expect(page.getByText('operator’s business website')).toBeVisible();
  await expectFinished(page, 'not-registered');

  await button(page, 'Use another e-mail').click();
  await expect(page.getByLabel('Work e-mail')).toHaveValue(email);
});

test('a wrong code is refused, and a resent one leads to the page first asked for', async ({
  page,
}) => {
  const { email } = await createCompany();
  await page.clock.install();
  await page.goto('/settings');
  const first = await askForCode(page, ` ${email.toUpperCase()} `);
  await page.getByLabel('Code from the e-mail').fill(first.code === '000000' ? '111111' : '000000');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toContainText('This code is wrong or has expired');
  await expectFinished(page, 'sign-in-code');

  await page.clock.fastForward(61_000);
  await sql(`update auth.users set recovery_sent_at = now() - interval '61 s' where email = $1`, [
    email,
  ]);
  const { code } = await catchSignInMail(email, () => button(page, 'Send a new code').click());
  await page.getByLabel('Code from the e-mail').fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await page.keyboard.press('Enter');
  await expect(page).toHaveURL('/settings');
  await expect(shown(page, 'Last sign-in')).toBeVisible();
  await expectFinished(page, 'settings');
});

test('the mailed link still signs in after a mail scanner has opened it @desktop', async ({
  page,
  otherBrowser,
}) => {
  const { email } = await createCompany();
  await page.goto('/');
  const link = `/sign-in/confirm?token_hash=${(await askForCode(page, email)).tokenHash}`;
  const scanner = await otherBrowser();
  await scanner.goto(link, { waitUntil: 'networkidle' });

  await page.goto(link);
  await button(page, 'Sign in').click();
  await expect(page.getByRole('navigation')).toBeVisible();

  await button(scanner, 'Sign in').click();
  await expect(scanner.getByRole('alert')).toContainText('already used');
});

test('the mailed link leads a new tab to the page first asked for @phone', async ({
  page,
  context,
}) => {
  const { email } = await createCompany();
  await page.goto('/settings');
  const { tokenHash } = await askForCode(page, email);

  const newTab = await context.newPage();
  await newTab.goto(`/sign-in/confirm?token_hash=${tokenHash}`);
  await button(newTab, 'Sign in').click();

  await expect(newTab).toHaveURL('/settings');
});

test('a revoked coordinator returns to Sign-in with nothing left on the device @phone', async ({
  page,
}) => {
  const { email } = await createCompany();
  await openAs(page, email, '/settings');
  await expect(shown(page, email)).toBeVisible();
  await operator('revokeCoordinator', { email });
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await expect.poll(() => storedKeys(page)).toEqual([]);
});

test('the language is kept, also for mail, and is all that sign-out leaves', async ({ page }) => {
  const { email } = await createCompany();
  await openAs(page, email, '/settings');
  await page.getByRole('radio', { name: 'Українська' }).press('Space');
  await page.reload();
  await expect(page).toHaveTitle('Налаштування · Liniya');
  await expect
    .poll(() => sql('select language from coordinators where email = $1', [email]))
    .toEqual([{ language: 'uk' }]);

  await button(page, 'Вийти').click();
  await expectFinished(page, 'sign-out');
  await button(page.getByRole('dialog'), 'Вийти').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => storedKeys(page)).toEqual(['liniya.language']);
});

test('a mailed code can be entered after the response to Send code is lost @phone', async ({
  page,
}) => {
  const { email, name } = await createCompany();
  await page.route('**/auth/v1/otp*', (route) => route.fetch().then(() => route.abort()));
  await page.goto('/sign-in');
  const { code } = await askForCode(page, email);

  await button(page, 'I already have a code').click();
  await page.getByLabel('Code from the e-mail').fill(code);
  await button(page, 'Sign in').click();

  await expect(shown(page, name)).toBeVisible();
});

test('a typed search is not kept for the next user after a session expires @phone', async ({
  page,
}) => {
  const { email } = await createCompany();
  await openAs(page, email, '/numbers');
  await page.getByLabel('Search numbers').fill('Olena');
  await expect(page).toHaveURL('/numbers?q=Olena');

  await expireSession(page, email);

  await expect(page).toHaveURL('/sign-in?next=%2Fnumbers');
});
