import { Redirect, useRoute } from 'expo-router';
import { type ReactNode, useEffect, useState } from 'react';

import { useSession } from '@/context/session';
import { usePageTitle } from '@/lib/platform/use-page-title';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { Opening } from '../components/Opening';
import { clearNextHref, pageAfterSignIn, storeNextHref } from '../destination';
import { useStrings } from '../locales';

export function SignInScreen(): ReactNode {
  const session = useSession();
  // useLocalSearchParams would decode it a second time, and lose a + or & in its own query.
  const { next }: { next?: unknown } = useRoute().params ?? {};
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  usePageTitle(useStrings()('signIn'));

  useEffect(() => {
    if (session.status === 'signedIn') void clearNextHref();
  }, [session.status]);

  function showCodeStep(address: string): void {
    void storeNextHref(next);
    setStep({ email: address, sent: true });
  }

  if (session.status === 'opening') return <Opening error={session.error} />;
  if (session.status === 'signedIn')
    return <Redirect href={pageAfterSignIn(session.profile.role, next)} />;
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep email={email} sessionExpired={session.reason === 'expired'} onSent={showCodeStep} />
  );
}
