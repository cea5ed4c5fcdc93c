import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_FEED_ROWS } from '@domain/operator/fields';
import { isRefusal } from '@domain/refusal';

import { createOperatorClient, type OperatorClient } from './client';
import { projectUrl, setting } from './settings';

const RETRY_PAUSES_MS = [500, 2000];

const mayPass = (error: unknown): boolean =>
  (isRefusal(error, 'server_error') && error.status >= 500) || isRefusal(error, 'unreachable');

/** The API of the project in the settings. Every call is safe to repeat, so a failed one is. */
export function connect(): OperatorClient {
  const call = createOperatorClient(projectUrl(), setting('OPERATOR_API_SECRET'));
  return async (name, input) => {
    for (const pause of RETRY_PAUSES_MS) {
      try {
        return await call(name, input);
      } catch (error) {
        if (!mayPass(error)) throw error;
        await sleep(pause);
      }
    }
    return call(name, input);
  };
}

/** Every page of a list. */
export async function fetchAll<Row extends { position: number }>(
  fetchPage: (page: { after: number; limit: number }) => Promise<{ rows: Row[] }>,
  after = 0,
): Promise<Row[]> {
  const { rows } = await fetchPage({ after, limit: MAX_FEED_ROWS });
  const last = rows[MAX_FEED_ROWS - 1];
  return last ? [...rows, ...(await fetchAll(fetchPage, last.position))] : rows;
}
