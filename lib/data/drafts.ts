import AsyncStorage from '@react-native-async-storage/async-storage';
import isEqual from 'lodash/isEqual';
import { z } from 'zod';

import { keepStored, readStored, storedKeys } from './cache';
import { owner$ } from './owner';
import { markUnsaved } from './unsaved';
import { toRefusal } from '../backend/errors';

// Outside the cache, which an expired session wipes: a draft waits for its author's next sign-in.
const PREFIX = 'liniya.draft.';
const prefixOf = (authorId: string | null): string => `${PREFIX}${authorId}.`;

const typed = new Map<string, unknown>();
/** As found on the device, and not checked until read. */
const restored = new Map<string, unknown>();

/** Something typed and not yet sent. It outlives its screen and a restart. */
export interface Draft<Value> {
  read: () => Value | undefined;
  write: (value: Value) => void;
  discard: () => void;
}

async function discard(key: string): Promise<void> {
  typed.delete(key);
  restored.delete(key);
  markUnsaved(key, false);
  await AsyncStorage.removeItem(key).catch(toRefusal);
}

/** The schema gives what comes back after a restart, which a chosen file does not. */
export function draftOf<Value>(name: string, schema: z.ZodType<Value>): Draft<Value> {
  const authorId = owner$.peek();
  const key = prefixOf(authorId) + name;
  return {
    read: () => (typed.get(key) as Value | undefined) ?? schema.safeParse(restored.get(key)).data,
    write(value) {
      if (owner$.peek() !== authorId) return;
      typed.set(key, value);
      void keepStored(key, value).then((stored) => {
        if (typed.get(key) !== value) return;
        markUnsaved(key, !stored || !isEqual(schema.safeParse(value).data, value));
      });
    },
    discard: () => void discard(key),
  };
}

export const hasDrafts = (): boolean => typed.size + restored.size > 0;

/** Takes up this person's drafts from the device, and discards anyone else's. */
export async function keepDraftsOf(authorId: string | null): Promise<void> {
  const keys = new Set([...(await storedKeys(PREFIX)), ...typed.keys(), ...restored.keys()]);
  for (const key of keys) {
    if (key.startsWith(prefixOf(authorId))) {
      restored.set(key, await readStored(key, z.unknown()));
    } else {
      await discard(key);
    }
  }
}
