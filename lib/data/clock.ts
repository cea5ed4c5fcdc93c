import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { useEffect, useState } from 'react';

import { type Day, kyivDay } from '@domain/kyiv-time';

let deviceLagMs = 0;
export const today$ = observable(kyivDay(Date.now()));

/** The server's time, which a device's clock may be far from. */
export function serverNow(): number {
  return Date.now() + deviceLagMs;
}

export function setServerTime(now: string): void {
  deviceLagMs = Date.parse(now) - Date.now();
  today$.set(kyivDay(now));
}

export function useToday(): Day {
  return useValue(today$);
}

export function useNow(everyMs: number): number {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}

/** Whole seconds until a moment on the server's clock, down to 0. */
export function useSecondsLeft(until: number | string | null): number {
  const now = useNow(500);
  return until === null ? 0 : Math.max(0, Math.round((new Date(until).getTime() - now) / 1000));
}
