import { observable, ObservableHint } from '@legendapp/state';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';
import { supabase } from '@/lib/backend/client';
import { online$, sessionRejected } from '@/lib/backend/connection';
import { toRefusal } from '@/lib/backend/errors';
import { SESSION_STORAGE_KEY } from '@/lib/backend/session-key';
import { keepStored, readStored, wipeCache } from '@/lib/data/cache';
import { keepDraftsOf } from '@/lib/data/drafts';
import { owner$ } from '@/lib/data/owner';
import { deleteLocalFiles } from '@/lib/files';
import { hideToast } from '@/lib/toast';
import type { Language } from '@domain/language';
import { type Profile, profileSchema } from '@domain/profile';
import type { Refusal } from '@domain/refusal';

const PROFILE_KEY = 'liniya.profile';
const SIGN_OUT_WAIT_MS = 1500;

const storedProfileSchema = z.object({ userId: z.string(), profile: profileSchema });
const storedSessionSchema = z.object({ user: z.object({ id: z.string() }) });

export type Session =
  | { status: 'opening'; error: Refusal | null }
  | { status: 'signedOut'; reason: 'never' | 'chosen' | 'expired' }
  | { status: 'signedIn'; profile: Profile };

const opaque = (session: Session): Session => ObservableHint.opaque(session);

export const session$ = observable<Session>(opaque({ status: 'opening', error: null }));

// Read from storage, since the SDK's getSession waits for the network once the token has expired.
async function storedUserId(): Promise<string | undefined> {
  return (await readStored(SESSION_STORAGE_KEY, storedSessionSchema))?.user.id;
}

async function wipeDevice(): Promise<void> {
  await Promise.all([wipeCache(), AsyncStorage.removeItem(PROFILE_KEY)]);
  deleteLocalFiles();
}

async function enter(profile: Profile): Promise<void> {
  // Before any form is drawn, so that each starts from its draft.
  if (owner$.peek() !== profile.id) await keepDraftsOf(profile.id).catch(toRefusal);
  owner$.set(profile.id);
  session$.set(opaque({ status: 'signedIn', profile }));
}

async function leave(reason: 'never' | 'chosen' | 'expired'): Promise<void> {
  if (session$.peek().status === 'signedOut') return;
  session$.set(opaque({ status: 'signedOut', reason }));
  owner$.set(null);
  online$.set(true);
  hideToast();
  await wipeDevice();
}

/** Asks the server whose session this is, and keeps the answer for starting offline. */
export async function loadProfile(): Promise<Profile> {
  const userId = await storedUserId();
  const profile = await rpc('my_profile', {}, profileSchema);
  if (owner$.peek() !== profile.id) await wipeDevice();
  await enter(profile);
  await keepStored(PROFILE_KEY, { userId, profile });
  return profile;
}

/** Takes up the session that the device holds. With a stored profile, this needs no network. */
export async function openSession(): Promise<void> {
  const [userId, stored] = await Promise.all([
    storedUserId(),
    readStored(PROFILE_KEY, storedProfileSchema),
  ]);
  if (!userId) return leave(stored ? 'expired' : 'never');
  if (stored?.userId === userId) {
    if (owner$.peek() !== stored.profile.id) await enter(stored.profile);
    return;
  }

  session$.set(opaque({ status: 'opening', error: null }));
  owner$.set(null);
  try {
    await loadProfile();
  } catch (error) {
    if (session$.peek().status !== 'opening') return;
    session$.set(opaque({ status: 'opening', error: toRefusal(error) }));
  }
}

/** Signs out this device only. */
export async function signOut(reason: 'chosen' | 'expired' = 'chosen'): Promise<void> {
  await leave(reason);
  // Offline, the SDK would try for half a minute to refresh an expired token first.
  await Promise.race([
    supabase().auth.signOut({ scope: 'local' }),
    new Promise((resolve) => setTimeout(resolve, SIGN_OUT_WAIT_MS)),
  ]);
  await AsyncStorage.removeItem(SESSION_STORAGE_KEY);
  if (reason === 'chosen') await keepDraftsOf(null);
}

/** Follows sign-in and sign-out, in other browser tabs too. Returns the way to stop. */
export function followAuth(): () => void {
  const { data } = supabase().auth.onAuthStateChange((event) => {
    if (event === 'SIGNED_OUT') void leave('expired');
    if (event === 'SIGNED_IN') void openSession();
  });
  const stopListening = sessionRejected.on(() => void signOut('expired'));
  void openSession();
  return () => {
    data.subscription.unsubscribe();
    stopListening();
  };
}

export async function saveMailLanguage(language: Language): Promise<void> {
  await rpc('set_my_language', { p_language: language }, z.unknown());
}
