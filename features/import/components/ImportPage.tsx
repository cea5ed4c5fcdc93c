import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Column } from '@/components/ui';
import { useLayout } from '@/lib/layout';

import { useStrings } from '../locales';

interface ImportPageProps {
  /** The content is a list that fills the page and scrolls by itself. */
  list?: boolean;
  action?: ReactNode;
  children: ReactNode;
}

export function ImportPage({ list, action, children }: ImportPageProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const pinned = list || !wide;
  return (
    <Screen
      title={t('title')}
      back="/numbers"
      scroll={!list}
      width={list && wide ? 'page' : 'form'}
      footer={pinned && action}
    >
      {children}
      {!pinned && <Column gap="sm">{action}</Column>}
    </Screen>
  );
}
