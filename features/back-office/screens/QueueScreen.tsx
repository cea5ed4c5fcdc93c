import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Chip, ChipStrip, Column, Row } from '@/components/ui';
import { RequireRole } from '@/features/auth';
import { DocumentsTab } from '@/features/documents';
import { ReportsTab } from '@/features/reports';
import { RequestsTab } from '@/features/requests';
import { useLayout } from '@/lib/layout';

import { LineChanges } from '../components/LineChanges';
import { useStrings } from '../locales';

interface QueueTab {
  name: 'requests' | 'changes' | 'documents' | 'reports';
  Content: ComponentType;
  /** When wide it fills the page, and its panes scroll by themselves. */
  panes?: boolean;
}

const TABS: QueueTab[] = [
  { name: 'requests', Content: RequestsTab, panes: true },
  { name: 'changes', Content: LineChanges },
  { name: 'documents', Content: DocumentsTab },
  { name: 'reports', Content: ReportsTab },
];

export function QueueScreen(): ReactNode {
  const t = useStrings();
  const { tab } = useLocalSearchParams();
  const open = TABS.find(({ name }) => name === tab) ?? TABS[0];
  const fills = useLayout().wide && open?.panes;
  return (
    <RequireRole roles={['manager']}>
      <Screen title={t('title')} scroll={!fills}>
        <ChipStrip>
          <Row role="tablist">
            {TABS.map(({ name }) => (
              <Chip
                key={name}
                role="tab"
                label={t(`tabs.${name}`)}
                selected={name === open?.name}
                aria-selected={name === open?.name}
                onPress={() => router.setParams({ tab: name })}
              />
            ))}
          </Row>
        </ChipStrip>
        {open && (
          <Column gap="lg" grow={fills} role="tabpanel" aria-label={t(`tabs.${open.name}`)}>
            <open.Content />
          </Column>
        )}
      </Screen>
    </RequireRole>
  );
}
