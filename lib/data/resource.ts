import { useValue } from '@legendapp/state/react';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import type { Cached } from './cache';
import { Entry, type EntryState, type FetchContext } from './entry';
import { owner$ } from './owner';
import { type Topics, versionOf, watch } from './pulse';

export interface Loadable<Data> extends EntryState<Data> {
  reload: () => Promise<unknown>;
}

export interface ResourceOptions<Data, Query> {
  /** The revision topics that the data depends on. Staff have none, and read on 'everyBeat'. */
  topics: Topics;
  fetch: (query: Query, context: FetchContext<Data>) => Promise<Data>;
  /** Keeps an offline copy. */
  cache?: (query: Query) => Cached<Data> | undefined;
}

export type Resource<Data, Query = void> = (query: Query) => Entry<Data>;

/** Server data, with one entry for each query. A query must survive JSON. */
export function createResource<Data, Query = void>(
  options: ResourceOptions<Data, Query>,
): Resource<Data, Query> {
  const entries = new Map<string | undefined, Entry<Data>>();
  owner$.onChange(() => {
    entries.forEach((entry) => entry.discard());
    entries.clear();
  });

  return (query) => {
    const key = JSON.stringify(query);
    const entry =
      entries.get(key) ??
      new Entry<Data>({
        fetch: (context) => options.fetch(query, context),
        version: () => versionOf(options.topics),
        cache: options.cache?.(query),
      });
    entries.set(key, entry);
    return entry;
  };
}

/** Reads an entry, and keeps it current while its screen is in front. */
export function useResource<Data>(entry: Entry<Data>): Loadable<Data> {
  const focused = useIsFocused();
  useEffect(() => (focused ? watch(entry) : undefined), [entry, focused]);
  const { data, error } = useValue(() => entry.state);
  return { data, error, reload: () => entry.reload() };
}

/** Several loadables as one, which has data once they all do. */
export function together<Parts extends Record<string, unknown>>(parts: {
  [Name in keyof Parts]: Loadable<Parts[Name]>;
}): Loadable<Parts> {
  const named = Object.entries<Loadable<unknown>>(parts);
  return {
    data: named.every(([, part]) => part.data !== undefined)
      ? (Object.fromEntries(named.map(([name, part]) => [name, part.data])) as Parts)
      : undefined,
    error: named.find(([, part]) => part.error)?.[1].error ?? null,
    reload: () => Promise.all(named.map(([, part]) => part.reload())),
  };
}
