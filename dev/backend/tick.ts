import { waitFor } from '../wait-for';
import { LOCAL_SECRETS, localProject } from './project';

/** Runs the timed work once, as pg_cron does each minute on a hosted project. */
export async function tick(): Promise<void> {
  const response = await fetch(`${localProject().url}/functions/v1/tick`, {
    method: 'POST',
    headers: { Authorization: `Bearer ${LOCAL_SECRETS.TICK_SECRET}` },
  });
  const body = await response.text();
  if (!response.ok) throw new Error(`The tick answered ${response.status}: ${body}`);
}

/** One tick takes a bounded batch of each queue, which earlier or parallel tests may have filled. */
export const tickUntil: typeof waitFor = (description, readValue, timeoutMs = 100_000) =>
  waitFor(description, () => tick().then(readValue), timeoutMs);
