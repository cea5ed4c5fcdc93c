import { sql } from '@/dev/backend/database';
import { SESSION_STORAGE_KEY } from '@/lib/backend/session-key';

import { expect } from './browser';

export const BACKEND = /\/(rest|functions|storage|auth)\/v1\//;

/** Has the app poll at once, as it does on coming into view, so that a test need not wait for it. */
export const pollNow = (page) =>
  page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

/** Takes the person's session past its 30 days, and waits for the app to find out. */
export async function expireSession(page, email) {
  await sql(
    `with aged as (update auth.users set recovery_sent_at = null where email = $1 returning id)
     update auth.sessions set created_at = now() - interval '31 days'
     where user_id = (select id from aged)`,
    [email],
  );
  await pollNow(page);
  await expect(page.getByText('Your session has ended')).toBeVisible();
  await page.waitForFunction((key) => !(key in localStorage), SESSION_STORAGE_KEY);
}
