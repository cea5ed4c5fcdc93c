import { event, observable } from '@legendapp/state';
import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { z } from 'zod';

import { setServerTime, today$ } from './clock';
import type { Entry } from './entry';
import { owner$ } from './owner';
import { rpc } from '../backend/calls';
import { online$ } from '../backend/connection';

// The app's only polling. Each beat asks which topics have moved, and reloads what is on screen
// and reads one of them.

const RESTING_MS = 5000;
const WAITING_MS = 1000;
const PATIENCE_MS = 60_000;

const pulseSchema = z.object({ now: z.string(), topics: z.record(z.string(), z.int()) });

type Watched = Pick<Entry<unknown>, 'sync' | 'confirm' | 'confirmedAt'>;

const watched = new Set<{ entry: Watched }>();
const waiters = new Set<unknown>();
let revisions: Record<string, number> = {};
let beatsSent = 0;
let lastBeatHeard = 0;

owner$.onChange(() => {
  revisions = {};
});

/** The backend has just answered, so what waits for a connection may try again. */
export const pulseHeard = event();

/** When the oldest data on screen was last known to be current. */
export const lastUpdated$ = observable<number | null>(null);

function noteLastUpdated(): void {
  const times = [...watched].flatMap(({ entry }) => entry.confirmedAt ?? []);
  lastUpdated$.set(times.length > 0 ? Math.min(...times) : null);
}

export type Topics = readonly string[] | 'everyBeat';

/** The day is part of every version, since "this month" and expiry move with no write. */
export function versionOf(topics: Topics): string {
  if (topics === 'everyBeat') return String(lastBeatHeard);
  return [today$.peek(), ...topics.map((topic) => revisions[topic])].join();
}

export function watch(entry: Watched): () => void {
  const watcher = { entry };
  watched.add(watcher);
  void entry.sync().then(noteLastUpdated);
  return () => {
    watched.delete(watcher);
  };
}

async function listen(): Promise<boolean> {
  const beat = ++beatsSent;
  // A failure shows as the offline banner or ends the session: both are seen to by rpc.
  const pulse = await rpc('pulse', {}, pulseSchema).catch(() => null);
  if (pulse && beat > lastBeatHeard) {
    lastBeatHeard = beat;
    revisions = pulse.topics;
    setServerTime(pulse.now);
    pulseHeard.fire();
  }
  return pulse !== null;
}

async function syncWatched(): Promise<void> {
  const entries = new Set([...watched].map(({ entry }) => entry));
  await Promise.all([...entries].map((entry) => entry.sync().then(() => entry.confirm())));
  noteLastUpdated();
}

/** Brings everything on screen up to date. Never rejects. */
export async function refresh(): Promise<void> {
  if (await listen()) await syncWatched();
}

/** Beats while the app is in view. Returns the way to stop. */
export function startPulse(): () => void {
  let listening = false;
  let restedMs = 0;

  async function beat(): Promise<void> {
    if (AppState.currentState === 'background') return;
    listening = true;
    restedMs = 0;
    const heard = await listen();
    listening = false;
    if (heard) await syncWatched();
  }

  const timer = setInterval(() => {
    restedMs += WAITING_MS;
    if (!listening && (waiters.size > 0 || restedMs >= RESTING_MS)) void beat();
  }, WAITING_MS);
  const appState = AppState.addEventListener('change', () => void beat());
  const network = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) void beat();
    else online$.set(false);
  });
  void beat();

  return () => {
    clearInterval(timer);
    appState.remove();
    network.remove();
  };
}

/** Quickens the pulse for a minute while the screen waits for something, such as a confirmation. */
export function useQuickPulse(waiting: boolean): void {
  useEffect(() => {
    if (!waiting) return;
    const timer = setTimeout(() => waiters.delete(timer), PATIENCE_MS);
    waiters.add(timer);
    return () => {
      clearTimeout(timer);
      waiters.delete(timer);
    };
  }, [waiting]);
}
