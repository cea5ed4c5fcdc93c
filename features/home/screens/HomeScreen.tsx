import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Skeleton } from '@/components/ui';
import { useCoordinator } from '@/context/session';
import { useAccounts, useMonthlySpend } from '@/features/accounts';
import { Bell } from '@/features/notifications';
import { together } from '@/lib/data';

import { Dashboard } from '../components/Dashboard';

const skeleton = [64, 200, 160].map((height) => <Skeleton key={height} height={height} />);

export function HomeScreen(): ReactNode {
  const { company } = useCoordinator();
  const overview = together({ accounts: useAccounts(), months: useMonthlySpend() });
  return (
    <Screen title={company.name} titleAlign="start" actions={<Bell />} width="full">
      <Loaded from={overview} skeleton={skeleton}>
        {(data) => <Dashboard {...data} />}
      </Loaded>
    </Screen>
  );
}
