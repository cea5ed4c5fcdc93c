import { setTimeout as sleep } from 'node:timers/promises';

type Missing = null | undefined | false;

export async function waitFor<Value>(
  description: string,
  readValue: () => Promise<Value | Missing> | Value | Missing,
  timeoutMs = 30_000,
): Promise<Value> {
  const deadline = Date.now() + timeoutMs;
  do {
    const value = await readValue();
    if (value) return value;
    await sleep(50);
  } while (Date.now() < deadline);
  throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
}
