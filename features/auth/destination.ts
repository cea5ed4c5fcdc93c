import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { keepStored, readStored } from '@/lib/data/cache';
import type { Role } from '@domain/profile';

const NEXT_HREF_KEY = 'liniya.nextHref';

export const START_PAGES: Record<Role, string> = {
  coordinator: '/',
  manager: '/staff/queue',
  support: '/staff/inbox',
};

/** Where sign-in leads. `next` comes from the address bar, so it may name only a page of ours. */
export function pageAfterSignIn(role: Role, next: unknown): string {
  const isOurs = typeof next === 'string' && /^\/[a-z]/.test(next) && !next.startsWith('/sign-in');
  return isOurs ? next : START_PAGES[role];
}

/** Stores `next` for the mailed link, which opens in a new tab or a restarted app. */
export async function storeNextHref(next: unknown): Promise<void> {
  await keepStored(NEXT_HREF_KEY, next ?? null);
}

export const readNextHref = (): Promise<string | undefined> =>
  readStored(NEXT_HREF_KEY, z.string());

export const clearNextHref = (): Promise<void> => AsyncStorage.removeItem(NEXT_HREF_KEY);
