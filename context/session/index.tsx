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
  const language = useLanguage();
  const online = useOnline();
  const profile = session.status === 'signedIn' ? session.profile : null;
  const personId = profile?.id;
  const getsMail = profile?.role === 'coordinator';

  useEffect(() => followAuth(), []);

  useEffect(() => {
    if (!personId) return;
    const stops = [startPulse(), watch(profileResource())];
    return () => stops.forEach((stop) => stop());
  }, [personId]);

  useEffect(() => {
    // A failure is made good on the next reconnect or start.
    if (getsMail && online) saveMailLanguage(language).catch(() => undefined);
  }, [personId, getsMail, online, language]);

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
