import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';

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

/** False if the device would not store it. */
export function writeStored(key: string, value: unknown): Promise<boolean> {
  return AsyncStorage.setItem(key, JSON.stringify(value)).then(
    () => true,
    () => false,
  );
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

export async function wipeCache(): Promise<void> {
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(PREFIX)));
}
