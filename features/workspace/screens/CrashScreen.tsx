import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { NavyScreen } from '@/components/shell';
import { Button } from '@/components/ui';
import { useCommonStrings } from '@/lib/i18n';

import { useStrings } from '../locales';

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  return (
    <NavyScreen
      title={t('crash.title')}
      lead={t('crash.lead')}
      footer={<Button variant="accent" label={common('retry')} onPress={() => void retry()} />}
    />
  );
}
