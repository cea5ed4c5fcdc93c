import { InputError } from '../errors';

const TIMEOUT_MS = 30_000;

export function probe(url: URL, request: RequestInit = {}): Promise<Response> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  return fetch(url.href, { ...request, redirect: 'manual', signal }).catch(() => {
    throw new InputError(`${url.origin} did not answer. Check the address and the network.`);
  });
}
