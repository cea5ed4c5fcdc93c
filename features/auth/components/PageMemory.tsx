import { useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useRef } from 'react';

import { useSession } from '@/context/session';

let lastPage = '/';

/** The address that the app was opened at, or was on when its session ended. */
export const interruptedPage = (): string => lastPage;

/** The router forgets an address whose screens are not mounted, as they are not before sign-in. */
export function PageMemory(): ReactNode {
  const page = useUnstableGlobalHref();
  const signedIn = useSession().status === 'signedIn';
  const isFirst = useRef(true);
  useEffect(() => {
    if (signedIn || isFirst.current) lastPage = page;
    isFirst.current = false;
  }, [page, signedIn]);
  return null;
}
