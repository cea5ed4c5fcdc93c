import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NavyScreen } from '@/components/shell';
import { TaskStatus } from '@/components/status';
import { Button } from '@/components/ui';
import { useTask } from '@/lib/data';
import { usePageTitle } from '@/lib/platform/use-page-title';

import { verifyLink } from '../api';
import { readNextHref } from '../destination';
import { useStrings } from '../locales';

/** Returns the href that was asked for before sign-in. */
async function signInByLink(tokenHash: string): Promise<string | undefined> {
  // Read first, since the tab that asked for the mail clears it as soon as the session starts.
  const next = await readNextHref();
  await verifyLink(tokenHash);
  return next;
}

/** The mailed link signs in only on a tap, since mail scanners open every link first. */
export function SignInLinkScreen(): ReactNode {
  const t = useStrings();
  const { token_hash: tokenHash = '' } = useLocalSearchParams<{ token_hash?: string }>();
  const toSignIn = (): void => router.replace('/sign-in');
  const verifying = useTask(signInByLink, (next) =>
    router.replace({ pathname: '/sign-in', params: next ? { next } : {} }),
  );
  usePageTitle(t('signIn'));

  return (
    <NavyScreen
      title={t('link.title')}
      lead={t('link.lead')}
      footer={
        <>
          <TaskStatus task={verifying} />
          <Button
            variant="accent"
            label={t('signIn')}
            busy={verifying.busy}
            onPress={() => verifying.run(tokenHash)}
          />
          <Button small variant="onNavy" label={t('link.again')} onPress={toSignIn} />
        </>
      }
    />
  );
}
