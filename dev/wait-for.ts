import { setTimeout as sleep } from 'node:timers/promises';

type Missing = null | undefined | false;

export async function waitFor<Value>(
  what: string,
  look: () => Promise<Value | Missing> | Value | Missing,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await look();
    if (value) return value;
    await sleep(50);
  } while (Date.now() < deadline);
  throw new Error(`Gave up waiting for ${what}`);
}
