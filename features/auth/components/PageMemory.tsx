import { usePathname, useUnstableGlobalHref } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useSession } from '@/context/session';

let returnHref = '/';

/** The href to open after sign-in: the latest deep link, or the screen where the session ended. */
export const getReturnHref = (): string => returnHref;

/** Expo Router calls this with every URL that opens the native app, before it navigates. */
export function recordDeepLink({ path: url }: { path: string }): string {
  const href = url.replace(/^(https?:\/\/[^/]+|liniya:)?\/*/, '/');
  if (!href.startsWith('/sign-in')) returnHref = href;
  return url;
}

/** The router discards an href whose screens are not mounted, which is the case before sign-in. */
export function PageMemory(): ReactNode {
  const href = useUnstableGlobalHref();
  const pathname = usePathname();
  const [initialHref] = useState(href);
  const signedIn = useSession().status === 'signedIn';

  useEffect(() => {
    if (initialHref !== '/') returnHref = initialHref;
  }, [initialHref]);

  useEffect(() => {
    // A query that this user typed, such as a search, must not reach the next user.
    if (signedIn) returnHref = href === initialHref ? href : pathname;
  }, [href, initialHref, pathname, signedIn]);

  return null;
}
