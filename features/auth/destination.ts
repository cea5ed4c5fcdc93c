import type { Role } from '@domain/profile';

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
