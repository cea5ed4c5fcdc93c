import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Chip, ChipStrip, Column, Row } from '@/components/ui';
import { RequireRole } from '@/features/auth';

import { LineChanges } from '../components/LineChanges';
import { useStrings } from '../locales';

interface QueueTab {
  name: 'requests' | 'changes' | 'documents' | 'reports';
  Content: ComponentType;
}

const TABS: QueueTab[] = [{ name: 'changes', Content: LineChanges }];

export function QueueScreen(): ReactNode {
  const t = useStrings();
  const { tab } = useLocalSearchParams();
  const open = TABS.find(({ name }) => name === tab) ?? TABS[0];
  return (
    <RequireRole roles={['manager']}>
      <Screen title={t('title')}>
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
          <Column gap="lg" role="tabpanel" aria-label={t(`tabs.${open.name}`)}>
            <open.Content />
          </Column>
        )}
      </Screen>
    </RequireRole>
  );
}
