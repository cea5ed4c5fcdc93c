import { Redirect } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { useSession } from '@/context/session';
import type { Role } from '@domain/profile';

import { START_PAGES } from '../destination';
import { Opening } from './Opening';
import { getReturnHref } from './PageMemory';

function ToSignIn({ comeBack }: { comeBack: boolean }): ReactNode {
  const next = getReturnHref();
  return (
    <Redirect href={{ pathname: '/sign-in', params: comeBack && next !== '/' ? { next } : {} }} />
  );
}

export function RequireRole({
  roles,
  children,
}: {
  roles: Role[];
  children: ReactNode;
}): ReactNode {
  const session = useSession();
  if (session.status === 'opening') return <Opening error={session.error} />;
  if (session.status === 'signedOut') return <ToSignIn comeBack={session.reason !== 'chosen'} />;
  const { id, role } = session.profile;
  if (!roles.includes(role)) return <Redirect href={START_PAGES[role]} />;
  // Keyed, so that no screen's state passes from one person to the next.
  return <Fragment key={id}>{children}</Fragment>;
}
