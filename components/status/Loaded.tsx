import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { type Loadable, useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';

import { Button, Column, EmptyState, SkeletonRows } from '../ui';
import { SlowNotice } from './SlowNotice';

interface LoadedProps<Data> {
  from: Loadable<Data>;
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Shows data once there is any, and until then its loading, slow, offline or failed state. */
export function Loaded<Data>({
  from,
  skeleton = <SkeletonRows />,
  children,
}: LoadedProps<Data>): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const online = useOnline();
  if (from.data !== undefined) return children(from.data);

  const retry = (): void => void from.reload();
  if (!from.error) {
    return (
      <Column gap="lg">
        <SlowNotice waiting onRetry={retry} />
        <Column accessible gap="lg" role="progressbar" aria-label={t('loading')}>
          {skeleton}
        </Column>
      </Column>
    );
  }
  const action = <Button small variant="outline" label={t('retry')} onPress={retry} />;
  return online ? (
    <EmptyState
      icon={CircleAlert}
      title={t('loadFailed')}
      hint={format.error(from.error)}
      action={action}
    />
  ) : (
    <EmptyState
      icon={WifiOff}
      title={t('offline.title')}
      hint={t('offline.notSaved')}
      action={action}
    />
  );
}
