import type { Page } from '@playwright/test';

import { SESSION_STORAGE_KEY } from '@/lib/backend/session-key';

import { signIn } from '../backend/sessions';

/** Gives a browser a real session without going through the sign-in screens. Needs a baseURL. */
export async function storeSession(page: Page, email: string): Promise<void> {
  const { session } = await signIn(email);
  await page.goto('/robots.txt');
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: SESSION_STORAGE_KEY,
    value: JSON.stringify(session),
  });
}
