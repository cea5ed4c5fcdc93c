import LogOut from 'lucide-react-native/icons/log-out';
import { type ReactNode, useState } from 'react';

import { Button, Sheet, Text } from '@/components/ui';
import { signOut } from '@/context/session';
import { useCommonStrings } from '@/lib/i18n';

import { useStrings } from '../locales';

export function SignOutButton(): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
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
              <Button label={t('signOut')} onPress={() => void signOut()} />
              <Button variant="quiet" label={common('cancel')} onPress={close} />
            </>
          }
        >
          <Text color="muted">{t('signOutEffect')}</Text>
        </Sheet>
      )}
    </>
  );
}
