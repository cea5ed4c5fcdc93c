import { operator } from '@/dev/backend/operator';
import { storedTexts } from '@/dev/fixtures/chat';
import { createCompany, settlePending } from '@/dev/fixtures/company';
import { SESSION_STORAGE_KEY } from '@/lib/backend/session-key';

import { button, expect, openAs, shown, test } from '../support/browser';
import { chooseTariff, openLine, row, sheet } from '../support/changes';
import { message, SENDING, write } from '../support/chat';
import { BACKEND, pollNow } from '../support/faults';
import { expectLines } from '../support/numbers';

async function openCachedNumbers(page) {
  const company = await createCompany({ lines: [{ label: 'Reception' }] });
  await openAs(page, company.email, '/numbers');
  await page.waitForFunction(() => JSON.stringify(localStorage).includes('Reception'));
}

/** Fills localStorage to its quota with a value that the app cannot evict. */
function fillStorage(page) {
  return page.evaluate(() => {
    for (const key of Object.keys(localStorage)) {
      if (key.startsWith('liniya.cache.')) localStorage.removeItem(key);
    }
    let padding = '';
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.setItem('padding', padding + 'x'.repeat(size));
        padding += 'x'.repeat(size);
      } catch {
        // QuotaExceededError: try the next smaller size.
      }
    }
  });
}

function expireAccessToken(page) {
  return page.evaluate((sessionKey) => {
    const session = JSON.parse(localStorage.getItem(sessionKey));
    localStorage.setItem(sessionKey, JSON.stringify({ ...session, expires_at: 1 }));
  }, SESSION_STORAGE_KEY);
}

for (const corruptValue of ['{"truncated', '{"unexpected":[1]}']) {
  test(`stored values corrupted to ${corruptValue} are reloaded @phone`, async ({ page }) => {
    await openCachedNumbers(page);
    await page.goto('/robots.txt');
    await page.evaluate(
      ({ sessionKey, value }) => {
        for (const key of Object.keys(localStorage)) {
          if (key !== sessionKey) localStorage.setItem(key, value);
        }
      },
      { sessionKey: SESSION_STORAGE_KEY, value: corruptValue },
    );

    await page.goto('/numbers');

    await expectLines(page, ['Reception']);
  });
}

test('a corrupted session leads to Sign-in @phone', async ({ page }) => {
  await openCachedNumbers(page);
  await page.evaluate((key) => localStorage.setItem(key, '{"truncated'), SESSION_STORAGE_KEY);

  await page.reload();

  await expect(shown(page, 'Your session has ended')).toBeVisible();
});

test('with full storage, an unsent message warns and is sent once @phone', async ({ page }) => {
  const company = await createCompany();
  await openAs(page, company.email, '/chat');
  await expect(shown(page, 'No messages yet')).toBeVisible();
  await fillStorage(page);
  await page.route(SENDING, (route) => route.abort());

  await write(page, 'Is anyone there?');
  await expect(shown(page, 'This device’s storage is full')).toBeVisible();
  await page.unroute(SENDING);
  await pollNow(page);

  await expect(message(page, 'Is anyone there?')).toContainText('Sent');
  expect(await storedTexts(company)).toEqual(['Is anyone there?']);
});

test('an access token that expires offline keeps the session @phone', async ({ page }) => {
  await openCachedNumbers(page);
  await page.route(BACKEND, (route) => route.abort());
  await expireAccessToken(page);

  await page.reload();
  await expect(shown(page, 'Offline · last updated')).toBeVisible();
  await expectLines(page, ['Reception']);
  await page.unroute(BACKEND);

  await expect(shown(page, 'Offline · last updated')).toBeHidden({ timeout: 60_000 });
  await expectLines(page, ['Reception']);
});

test('a coordinator revoked before confirming changes nothing @phone', async ({ page }) => {
  const { company } = await openLine(page);
  await row(page, 'Tariff').click();
  await chooseTariff(page, 'Business Pro');
  await expect(button(sheet(page), 'Confirm')).toBeEnabled();
  // Polls are left pending so that requestChange is the first call after the revocation.
  await page.route('**/rpc/pulse', () => {});
  await operator('revokeCoordinator', { email: company.email });

  await button(sheet(page), 'Confirm').click();

  await expect(shown(page, 'Your session has ended')).toBeVisible();
  expect(await settlePending(company)).toEqual([]);
});
