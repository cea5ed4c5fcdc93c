import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

import { Refusal } from '@domain/refusal';

import { owner$ } from './owner';

// The cache only mirrors the server, so a full, damaged or outdated one is the same as an empty one.

const PREFIX = 'liniya.cache.';
const keyOf = (name: string): string => `${PREFIX}${owner$.peek()}.${name}`;

export async function readStored<Value>(
  key: string,
  schema: z.ZodType<Value>,
): Promise<Value | undefined> {
  try {
    return schema.parse(JSON.parse((await AsyncStorage.getItem(key)) ?? ''));
  } catch {
    return undefined;
  }
}

const succeeds = (writing: Promise<void>): Promise<boolean> =>
  writing.then(
    () => true,
    () => false,
  );

/** False if the device would not store it. */
function writeStored(key: string, value: unknown): Promise<boolean> {
  return succeeds(AsyncStorage.setItem(key, JSON.stringify(value)));
}

/** The offline copy of one value, kept for the signed-in person. */
export interface Cached<Value> {
  name: string;
  read: () => Promise<Value | undefined>;
  write: (value: Value) => Promise<boolean>;
}

export function cached<Value>(name: string, schema: z.ZodType<Value>): Cached<Value> {
  return {
    name,
    read: () => readStored(keyOf(name), schema),
    write: async (value) => owner$.peek() !== null && writeStored(keyOf(name), value),
  };
}

export async function storedKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export async function wipeCache(): Promise<void> {
  await AsyncStorage.multiRemove(await storedKeys(PREFIX));
}

/** Stores what the server has no copy of. On a full device, the cache gives way to it. */
export async function keepText(key: string, text: string): Promise<void> {
  const store = (): Promise<void> => AsyncStorage.setItem(key, text);
  try {
    await store().catch(() => wipeCache().then(store));
  } catch {
    throw new Refusal(507, 'storage_full');
  }
}

/** False if there is no room even without the cache. */
export function keepStored(key: string, value: unknown): Promise<boolean> {
  return succeeds(keepText(key, JSON.stringify(value)));
}
