import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';

import { SavedList } from '../components/SavedList';
import { useStrings } from '../locales';

export function SavedReportsScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('saved.title')} back="/reports">
      <SavedList />
    </Screen>
  );
}
