import { useValue } from '@legendapp/state/react';
import { createContext, type ReactNode, use, useEffect } from 'react';

import { createResource, useOnline } from '@/lib/data';
import { startPulse, watch } from '@/lib/data/pulse';
import { useLanguage } from '@/lib/i18n';
import type { Coordinator, Profile } from '@domain/profile';

import { followAuth, loadProfile, saveMailLanguage, type Session, session$ } from './store';

export { openSession, signOut } from './store';

const profileResource = createResource({ topics: ['company'], fetch: loadProfile });
const ProfileContext = createContext<Profile | null>(null);

export function useSession(): Session {
  return useValue(session$);
}

export function SessionProvider({ children }: { children: ReactNode }): ReactNode {
  const session = useSession();
  const profile = session.status === 'signedIn' ? session.profile : null;
  const personId = profile?.id;

  useEffect(() => followAuth(), []);

  useEffect(() => {
    if (!personId) return;
    const stops = [startPulse(), watch(profileResource())];
    return () => stops.forEach((stop) => stop());
  }, [personId]);

  return <ProfileContext value={profile}>{children}</ProfileContext>;
}

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('This screen belongs inside RequireRole');
  return profile;
}

export function useCoordinator(): Coordinator {
  const profile = useProfile();
  if (profile.role !== 'coordinator') throw new Error('This screen is for coordinators');
  return profile;
}

/** Has a coordinator's mail written in the app's language. Mount it after `restoreLanguage`. */
export function MailLanguageSync(): ReactNode {
  const profile = use(ProfileContext);
  const coordinatorId = profile?.role === 'coordinator' ? profile.id : null;
  const language = useLanguage();
  const online = useOnline();

  useEffect(() => {
    // A failed call is repeated on the next reconnect or start.
    if (coordinatorId && online) saveMailLanguage(language).catch(() => undefined);
  }, [coordinatorId, online, language]);

  return null;
}
