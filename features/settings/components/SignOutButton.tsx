import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { Button, Notice, Sheet, Text } from '@/components/ui';
import { signOut } from '@/context/session';
import { discardAllUnsent, useUnsent } from '@/features/chat';
import { hasDrafts } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';

import { useStrings } from '../locales';

export function SignOutButton(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const unsent = useUnsent().length;
  const [asking, setAsking] = useState(false);
  const close = (): void => setAsking(false);
  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        label={t('signOut')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Sheet
          title={t('signOutQuestion')}
          onClose={close}
          footer={
            <>
              <Button
                variant={unsent > 0 || hasDrafts() ? 'danger' : 'primary'}
                label={t('signOut')}
                onPress={() => void discardAllUnsent().finally(signOut)}
              />
              <Button variant="quiet" label={common('cancel')} onPress={close} />
            </>
          }
        >
          {unsent > 0 && <Notice tone="warning" text={t('unsent', { count: unsent })} />}
          {hasDrafts() && <Notice tone="warning" text={t('drafts')} />}
          <Text color="muted">{t('signOutEffect')}</Text>
        </Sheet>
      )}
    </>
  );
}
