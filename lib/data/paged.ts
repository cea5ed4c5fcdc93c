import { z } from 'zod';

import type { Cached } from './cache';
import type { Entry } from './entry';
import type { Topics } from './pulse';
import { createResource, type Loadable, useResource } from './resource';

export interface Page<Row> {
  rows: Row[];
  /** What the RPC takes as p_cursor for the next page. Null on the last. */
  next: unknown;
}

export function pageSchema<Row>(row: z.ZodType<Row>): z.ZodType<Page<Row>> {
  return z.object({ rows: z.array(row), next: z.unknown() });
}

interface PagedOptions<Row, Query> {
  topics: Topics;
  fetchPage: (query: Query, cursor: unknown) => Promise<Page<Row>>;
  cache?: (query: Query) => Cached<Page<Row>> | undefined;
}

export interface PagedEntry<Row> {
  entry: Entry<Page<Row>>;
  loadMore: () => Promise<void>;
}

export type PagedLoadable<Row> = Loadable<Page<Row>> & Pick<PagedEntry<Row>, 'loadMore'>;

/** A list read by cursor. A reload reads again as many rows as were showing. */
export function createPagedResource<Row, Query = void>({
  fetchPage,
  ...options
}: PagedOptions<Row, Query>): (query: Query) => PagedEntry<Row> {
  async function withNextPage(query: Query, list: Page<Row>): Promise<Page<Row>> {
    if (list.next === null) return list;
    const page = await fetchPage(query, list.next);
    return { rows: [...list.rows, ...page.rows], next: page.next };
  }

  const resource = createResource<Page<Row>, Query>({
    ...options,
    async fetch(query, { previous }) {
      let list = await fetchPage(query, null);
      while (list.next !== null && list.rows.length < (previous?.rows.length ?? 0)) {
        list = await withNextPage(query, list);
      }
      return list;
    },
  });

  return (query) => {
    const entry = resource(query);
    return {
      entry,
      loadMore: () =>
        entry.extend(({ previous }) =>
          previous ? withNextPage(query, previous) : fetchPage(query, null),
        ),
    };
  };
}

export function usePaged<Row>({ entry, loadMore }: PagedEntry<Row>): PagedLoadable<Row> {
  return { ...useResource(entry), loadMore };
}
