import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { NavyScreen } from '@/components/shell';
import { Button } from '@/components/ui';
import { usePageTitle } from '@/lib/platform/use-page-title';

import { useStrings } from '../locales';

export function NotFoundScreen(): ReactNode {
  const t = useStrings();
  usePageTitle(t('notFound.title'));
  return (
    <NavyScreen
      title={t('notFound.title')}
      lead={t('notFound.lead')}
      footer={<Button variant="accent" label={t('toStart')} onPress={() => router.replace('/')} />}
    />
  );
}
