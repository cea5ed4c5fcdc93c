import Lock from 'lucide-react-native/icons/lock';
import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';

import { Countdown, OfflineNotice } from '@/components/status';
import { Button, Notice } from '@/components/ui';
import { useOnline, useSecondsLeft } from '@/lib/data';
import type { DocumentDetail } from '@domain/document';

import { useStrings } from '../locales';
import { SignSheet } from './SignSheet';

export function SignAction({ document }: { document: DocumentDetail }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const lockSeconds = useSecondsLeft(document.signing.lockedUntil);
  const locked = lockSeconds > 0;
  const [open, setOpen] = useState(false);
  if (open && locked) setOpen(false);

  return (
    <>
      {locked ? (
        <>
          <Notice tone="danger" icon={Lock} text={t('errors.signing_locked')} />
          <Countdown label={t('sign.retryIn')} seconds={lockSeconds} />
        </>
      ) : (
        <OfflineNotice />
      )}
      <Button
        icon={Signature}
        label={t('sign.start')}
        disabled={locked || !online}
        onPress={() => setOpen(true)}
      />
      {open && <SignSheet document={document} onClose={() => setOpen(false)} />}
    </>
  );
}
