import type { ReactNode } from 'react';

import { NavyScreen } from '@/components/shell';
import { Panel, Text } from '@/components/ui';
import { missingSettings } from '@/lib/settings';

import { useStrings } from '../locales';

export function SetupScreen(): ReactNode {
  const t = useStrings();
  return (
    <NavyScreen title={t('setup.title')} lead={t('setup.lead')}>
      <Panel>
        {missingSettings.map((name) => (
          <Text key={name} variant="label" color="navy" selectable>
            {name}
          </Text>
        ))}
      </Panel>
    </NavyScreen>
  );
}
