import chunk from 'lodash/chunk';
import sortBy from 'lodash/sortBy';

import type { EndpointInput } from '@domain/operator/endpoints';

import type { OperatorClient } from '../client';
import { explain, InputError, issuesOf, plainMessage } from '../errors';
import { counted, report, showProgress } from '../progress';
import type { FileKind } from './kinds';
import type { Feed } from './read';

const BATCH_ROWS = 2000;

/** The API numbers the rows of a batch. The user needs the rows of the file. */
function locateRefusal(error: unknown, feed: Feed, batch: Feed['rows']): string {
  const located = issuesOf(error).flatMap(({ row = 0, field, message }) => {
    const source = batch[row - 1]?.source;
    return source ? feed.describe(source, { path: field, message: plainMessage(message) }) : [];
  });
  return located.length > 0 ? located.join('\n') : explain(error);
}

export async function sendFeed(
  operator: OperatorClient,
  { endpoint }: FileKind,
  feed: Feed,
): Promise<void> {
  const total = counted(feed.rows.length, 'row');
  // A closed line frees its number, which a later batch may give to a new one.
  const ordered = sortBy(feed.rows, ({ fields }) => fields.status !== 'closed');
  const stale: string[] = [];
  let [sent, changed] = [0, 0];

  for (const batch of chunk(ordered, BATCH_ROWS)) {
    const input = { rows: batch.map((row) => row.fields) } as EndpointInput<typeof endpoint>;
    const outcome = await operator(endpoint, input).catch((error: unknown) => {
      throw new InputError(
        `${locateRefusal(error, feed, batch)}\nStopped after ${counted(sent, 'row')} of ${feed.name}. It is safe to load the files again.`,
      );
    });
    sent += batch.length;
    changed += outcome.changed;
    if ('stale' in outcome) stale.push(...outcome.stale);
    if (sent < ordered.length) {
      showProgress(`${feed.name}: ${Math.floor((sent / ordered.length) * 100)}% of ${total}`);
    }
  }

  report(`${feed.name}: ${total}, ${counted(changed, 'change')}`);
  if (stale.length > 0) report(`  Skipped, as read before the stored state: ${stale.join(', ')}`);
}
