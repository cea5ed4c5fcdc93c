import { once } from 'node:events';
import { createServer } from 'node:http';

import { fetchWithTimeout, REQUEST_TIMEOUT_MS, UPLOAD_TIMEOUT_MS } from './fetch-with-timeout';

const UPLOAD = { method: 'POST', body: new ArrayBuffer(8) };
const server = createServer();

/** Sends a request and returns once the server has received it, without responding. */
async function sendRequest(init = {}) {
  const result = fetchWithTimeout(`http://127.0.0.1:${server.address().port}`, init);
  const [, serverResponse] = await once(server, 'request');
  return { result, serverResponse };
}

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'performance'] });
});

afterAll(() => server.close().closeAllConnections());

test('a request with no response is aborted after REQUEST_TIMEOUT_MS', async () => {
  const { result } = await sendRequest();
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});

test('an upload may take longer than REQUEST_TIMEOUT_MS', async () => {
  const { result, serverResponse } = await sendRequest(UPLOAD);
  jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
  serverResponse.end();
  await expect(result).resolves.toMatchObject({ status: 200 });
});

test('an upload with no response is aborted after UPLOAD_TIMEOUT_MS', async () => {
  const { result } = await sendRequest(UPLOAD);
  jest.advanceTimersByTime(UPLOAD_TIMEOUT_MS);
  await expect(result).rejects.toMatchObject({ name: 'AbortError' });
});
