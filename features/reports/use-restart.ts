import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { serverNow, useOnline } from '@/lib/data';
import type { Report } from '@domain/report';

import { startBuild } from './api';

const CHECK_MS = 3000;

/** Starts a build again once it has stalled, which spares whoever watches the wait for the tick. */
export function useRestartWhenStalled({ id, stallsAt }: Report): void {
  const focused = useIsFocused();
  const online = useOnline();
  useEffect(() => {
    if (!stallsAt || !focused || !online) return;
    const timer = setInterval(() => {
      // The next check makes up for a call that fails.
      if (serverNow() >= Date.parse(stallsAt)) startBuild(id).catch(() => undefined);
    }, CHECK_MS);
    return () => clearInterval(timer);
  }, [id, stallsAt, focused, online]);
}
