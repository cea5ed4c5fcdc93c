import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { owner$, serverNow } from '@/lib/data';
import { keepStored, readStored, storedKeys } from '@/lib/data/cache';
import { markUnsaved } from '@/lib/data/unsaved';
import { FILE_KINDS } from '@domain/attachment';
import { Refusal, refusalBodySchema } from '@domain/refusal';

import { holdImage, releaseImage } from './held-images';

// Outside the cache, which an expired session wipes. A key for each message keeps two browser tabs
// from overwriting each other's.
const PREFIX = 'liniya.unsent.';

const unsentSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  companyId: z.string(),
  text: z.string(),
  image: z
    .object({
      id: z.string(),
      uri: z.string(),
      name: z.string(),
      kind: z.enum(FILE_KINDS),
      size: z.int(),
    })
    .nullable(),
  at: z.number(),
  /** Why it was refused. It then waits for its author to retry or delete it. */
  failure: refusalBodySchema.shape.error.nullable(),
});
export type Unsent = z.infer<typeof unsentSchema> & {
  /** The device had no room for it, so it would not outlive the app. */
  unsaved?: boolean;
};

/** The signed-in person's unsent messages, in the order they were written. */
export const unsent$ = observable<Unsent[]>([]);
owner$.onChange(() => unsent$.set([]));

export const useUnsent = (): Unsent[] => useValue(unsent$);

const isQueued = ({ id }: Unsent): boolean => unsent$.peek().some((other) => other.id === id);
const without = ({ id }: Unsent): Unsent[] => unsent$.peek().filter((other) => other.id !== id);

function show(message: Unsent): void {
  if (message.authorId !== owner$.peek()) return;
  unsent$.set([...without(message), message].sort((a, b) => a.at - b.at));
}

async function save(message: Unsent): Promise<void> {
  show(message);
  const unsaved = !(await keepStored(PREFIX + message.id, message));
  if (!isQueued(message)) return;
  markUnsaved(message.id, unsaved);
  if (unsaved || message.unsaved) show({ ...message, unsaved });
}

export async function queueMessage(draft: Omit<Unsent, 'id' | 'at' | 'failure'>): Promise<void> {
  const { image } = draft;
  if (image) {
    await holdImage(image).catch(() => {
      throw new Refusal(422, 'attachment_unreadable', { name: image.name });
    });
  }
  // The clock may have been set back since the last one.
  const at = Math.max(serverNow(), (unsent$.peek().at(-1)?.at ?? 0) + 1);
  await save({ ...draft, id: randomUUID(), at, failure: null });
}

export async function setFailure(message: Unsent, failure: Unsent['failure']): Promise<void> {
  if (isQueued(message)) await save({ ...message, failure });
}

export async function discardUnsent(message: Unsent): Promise<void> {
  unsent$.set(without(message));
  markUnsaved(message.id, false);
  await AsyncStorage.removeItem(PREFIX + message.id);
  if (message.image) await releaseImage(message.image);
}

async function readQueue(): Promise<Unsent[]> {
  const keys = await storedKeys(PREFIX);
  const stored = await Promise.all(keys.map((key) => readStored(key, unsentSchema)));
  // What cannot be read has no known author, and would otherwise stay through every sign-out.
  await AsyncStorage.multiRemove(keys.filter((_, index) => !stored[index]));
  return stored.filter((message) => message !== undefined);
}

export async function discardAllUnsent(): Promise<void> {
  unsent$.set([]);
  await Promise.all((await readQueue()).map(discardUnsent));
}

/** Takes up what this person left unsent on the device, and discards what anyone else did. */
export async function restoreUnsent(authorId: string): Promise<void> {
  const stored = await readQueue();
  stored.forEach(show);
  await Promise.all(stored.filter((it) => it.authorId !== authorId).map(discardUnsent));
}
