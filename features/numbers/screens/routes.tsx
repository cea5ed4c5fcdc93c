import { useLocalSearchParams, useNavigation, useRoute } from 'expo-router';
import type { ReactNode } from 'react';

import { LineDetailScreen } from '@/features/line-detail';
import { lineName, useLines } from '@/features/lines';
import { useLayout } from '@/lib/layout';
import { usePageTitle } from '@/lib/platform/use-page-title';

import { useStrings } from '../locales';
import { useOptimisticAddress } from '../use-optimistic-address';
import type { Address } from '../use-view';
import { NumbersScreen } from './NumbersScreen';

/** On a wide screen NumbersLayout draws both routes, and all that is left to them is the title. */
function PageTitle({ lineId = '' }: { lineId?: string }): ReactNode {
  const t = useStrings();
  const line = useLines().data?.byId.get(lineId);
  usePageTitle(line ? lineName(line) : t('title'));
  return null;
}

export function NumbersRoute(): ReactNode {
  // Not useLocalSearchParams, which would turn a typed "%20" into a space.
  const { params } = useRoute();
  const { setParams } = useNavigation<Pick<Address, 'setParams'>>();
  const address = useOptimisticAddress({ params: { ...params }, setParams });
  return useLayout().wide ? <PageTitle /> : <NumbersScreen address={address} />;
}

export function LineRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useLayout().wide ? <PageTitle lineId={id} /> : <LineDetailScreen lineId={id} />;
}
