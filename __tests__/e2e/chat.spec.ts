import { sql } from '@/dev/backend/database';
import { say, storedTexts } from '@/dev/fixtures/chat';
import { createCompany, unusedNumbers } from '@/dev/fixtures/company';
import { pngOfSize } from '@/dev/fixtures/files';
import { createCoordinator, createStaff } from '@/dev/fixtures/people';

import { apiAs } from '../support/api';
import { button, expect, expectFinished, openAs, shown, test } from '../support/browser';
import { field, message, SENDING, unsentKeys, write } from '../support/chat';
import { BACKEND, expireSession, pollNow } from '../support/faults';

const menuLink = (page, name) => page.getByRole('navigation').getByRole('link', { name });

async function attach(page, name, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Attach an image').click();
  await (await chooser).setFiles({ name, mimeType: 'image/png', buffer });
}

test('acceptance 12: a message sent offline shows sending, and sent on reconnect', async ({
  page,
  context,
  otherBrowser,
}) => {
  const taxCode = (await unusedNumbers(1))[0].slice(-8);
  const company = await createCompany({ taxCode });
  await openAs(page, company.email, '/chat');
  await expect(page.getByText('Support answers Mon–Fri, 08:00–20:00 Kyiv time')).toBeVisible();
  await expect(page.getByText('No messages yet')).toBeVisible();

  await context.setOffline(true);
  await write(page, 'Can roaming be added before Monday?');
  await expect(message(page, 'roaming')).toContainText('Sending');
  await expectFinished(page, 'chat-offline');
  expect(await storedTexts(company)).toEqual([]);
  await context.setOffline(false);
  await expect(message(page, 'roaming')).toContainText('Sent');
  await menuLink(page, 'Home').click();

  const support = await otherBrowser(page.viewportSize());
  await openAs(support, await createStaff('support'));
  await support.getByRole('searchbox').fill(taxCode);
  const row = support.getByRole('button', { name: company.name });
  await expect(row).toHaveCount(1);
  await expect(row).toContainText('Unanswered');
  await row.click();
  await expect(message(support, 'roaming')).toContainText('Oksana Hnatiuk');
  await attach(support, 'Крок №1.png', pngOfSize(2048));
  await write(support, 'Yes, add the <b>Europe</b> bundle.');
  await expect(message(support, 'Europe')).toContainText('Sent');
  await expectFinished(support, 'inbox');

  await expect(page.getByRole('main').getByRole('link', { name: 'Chat, unread: 1' })).toBeVisible();
  await menuLink(page, 'Chat, unread: 1').click();
  await expect(message(page, 'Yes, add the <b>Europe</b> bundle.')).toContainText('Support');
  await expect(button(page, 'Open Крок №1.png').locator('img')).toHaveJSProperty('naturalWidth', 1);
  await expect(menuLink(page, 'Chat')).toHaveAccessibleName('Chat');
});

test('unsent messages outlive a restart and go in order from any screen @phone', async ({
  page,
}) => {
  const company = await createCompany();
  await openAs(page, company.email, '/chat');
  await expect(page.getByText('No messages yet')).toBeVisible();
  await page.route(BACKEND, (route) => route.abort());
  await attach(page, 'empty.png', Buffer.alloc(0));
  await expect(page.getByRole('alert')).toHaveText('“empty.png” is empty.');
  await attach(page, 'screen.png', pngOfSize(2048));
  for (const text of ['First', 'Hello?', 'Hello?', 'Last']) await write(page, text);

  await page.reload();
  await expect(message(page, 'Sending')).toHaveCount(4);
  await menuLink(page, 'Home').click();
  await page.unroute(BACKEND);
  await pollNow(page);
  await expect.poll(() => unsentKeys(page)).toEqual([]);
  expect(await storedTexts(company)).toEqual(['First', 'Hello?', 'Hello?', 'Last']);
  expect(
    await sql('select image from messages where company_id = $1 and position = 1', [company.id]),
  ).toMatchObject([{ image: { name: 'screen.png', size: 2048 } }]);
});

test('a lost reply gives one message, and a refused one waits for a retry @desktop', async ({
  page,
}) => {
  const company = await createCompany();
  await openAs(page, company.email, '/chat');
  await page.route(SENDING, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await field(page).pressSequentially('One');
  await field(page).press('Shift+Enter');
  await field(page).pressSequentially('message');
  const retried = page.waitForResponse(SENDING);
  await field(page).press('Enter');
  await retried;
  await expect(message(page, 'One')).toContainText('Sent');
  await expect(field(page)).toBeFocused();

  const spoil = (route) => route.continue({ postData: '{}' });
  await page.route(SENDING, spoil, { times: 2 });
  for (const text of ['Refused', 'Mistake', 'Next']) await write(page, text);
  await expect(message(page, 'Next')).toContainText('Sent');
  await page.reload();
  await expect(message(page, 'Refused')).toContainText('Failed');
  await field(page).fill('я'.repeat(4001));
  await expect(page.getByText('at most 4,000 characters')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expectFinished(page, 'chat-failed');

  await button(message(page, 'Mistake'), 'Delete').click();
  await button(message(page, 'Refused'), 'Retry').click();
  await expect(message(page, 'Refused')).toContainText('Sent');
  expect(await storedTexts(company)).toEqual(['One\nmessage', 'Next', 'Refused']);
});

test('unsent messages belong to their author @desktop', async ({ page }) => {
  const company = await createCompany();
  const colleague = await createCoordinator(company.ref);

  async function leaveUnsent(text) {
    await page.route(SENDING, (route) => route.abort());
    await write(page, text);
    await expect(message(page, text)).toContainText('Sending');
    await field(page).fill('Half a thought');
  }
  async function endSession() {
    await expireSession(page, company.email);
    await page.unroute(SENDING);
  }

  await openAs(page, company.email, '/chat');
  await leaveUnsent('Kept for me');
  await endSession();
  await openAs(page, company.email, '/chat');
  await expect(message(page, 'Kept for me')).toContainText('Sent');
  await expect(field(page)).toHaveValue('Half a thought');

  await leaveUnsent('Not for the next user');
  await endSession();
  await openAs(page, colleague, '/chat');
  await expect(page.getByRole('article')).toHaveText([/Kept for me/]);
  await expect(field(page)).toHaveValue('');
  expect(await unsentKeys(page)).toEqual([]);

  await leaveUnsent('Dropped at sign-out');
  await menuLink(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(shown(page, '1 chat message has not been sent')).toBeVisible();
  await expect(shown(page, 'Signing out deletes the draft')).toBeVisible();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page).toHaveURL('/sign-in');
  await expect.poll(() => unsentKeys(page)).toEqual([]);
  expect(await storedTexts(company)).toEqual(['Kept for me']);
});

test('a long thread opens at its end, and scrolling up loads the rest under Kyiv’s days @phone', async ({
  page,
}) => {
  const company = await createCompany();
  await sql(
    `select send_message(c.id, gen_random_uuid(), jsonb_build_object('companyId', company_id, 'text', 'Note ' || n || '.'))
     from coordinators c, generate_series(1, 90) n where company_id = $1 order by n`,
    [company.id],
  );
  await sql(`update messages set at = '2026-03-31T21:30Z' where company_id = $1 and position < 3`, [
    company.id,
  ]);
  await openAs(page, company.email, '/chat');
  await expect(message(page, 'Note 90.')).toBeInViewport();
  await say(await apiAs(await createStaff('support')), company, 'A new reply');
  await pollNow(page);
  await expect(message(page, 'A new reply')).toBeInViewport();

  await message(page, 'Note 90.').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(message(page, 'Note 1.')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(message(page, 'Note 1.')).toContainText('00:30');
  await expect(page.getByText('1 April')).toBeVisible();

  await write(page, 'Back at the end');
  await expect(message(page, 'Back at the end')).toBeInViewport();
});
