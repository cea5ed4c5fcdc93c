import { Redirect, useRoute } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSession } from '@/context/session';
import { usePageTitle } from '@/lib/platform/use-page-title';

import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { Opening } from '../components/Opening';
import { pageAfterSignIn } from '../destination';
import { useStrings } from '../locales';

export function SignInScreen(): ReactNode {
  const session = useSession();
  // useLocalSearchParams would decode it a second time, and lose a + or & in its own query.
  const { next }: { next?: unknown } = useRoute().params ?? {};
  const [{ email, sent }, setStep] = useState({ email: '', sent: false });
  usePageTitle(useStrings()('signIn'));

  if (session.status === 'opening') return <Opening error={session.error} />;
  if (session.status === 'signedIn')
    return <Redirect href={pageAfterSignIn(session.profile.role, next)} />;
  return sent ? (
    <CodeStep email={email} onBack={() => setStep({ email, sent: false })} />
  ) : (
    <EmailStep
      email={email}
      sessionExpired={session.reason === 'expired'}
      onSent={(address) => setStep({ email: address, sent: true })}
    />
  );
}
