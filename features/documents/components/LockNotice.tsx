import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Column, Notice, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';

/** The countdown stands outside the alert, which a screen reader would read out every second. */
export function LockNotice({ secondsLeft }: { secondsLeft: number }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Column gap="sm">
      <Notice tone="danger" icon={Lock} text={t('errors.signing_locked')} />
      <Text role="timer" variant="strong" color="navy" align="center">
        {t('sign.retryIn', { time: format.countdown(secondsLeft) })}
      </Text>
    </Column>
  );
}
