import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Columns, EmptyState } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { CHANGE_NAMES } from '@domain/change-wording';

import { BatchResults } from '../components/BatchResults';
import { BatchSummary } from '../components/BatchSummary';
import { useStrings } from '../locales';
import { useBatch } from '../store';

/** One change to any number of lines: its progress, and the result for each. */
export function BatchScreen(): ReactNode {
  const batchId = useLocalSearchParams<{ id: string }>().id;
  const t = useStrings();
  const format = useFormat();
  const loadable = useBatch(batchId);
  const kind = loadable.data?.request.kind;
  return (
    <Screen title={kind ? format.pick(CHANGE_NAMES[kind]) : t('title')} back="/activity">
      {loadable.error?.code === 'not_found' ? (
        <EmptyState icon={SearchX} title={t('notFound')} hint={t('notFoundHint')} />
      ) : (
        <Loaded key={batchId} from={loadable}>
          {(batch) => (
            <Columns shares={[2, 3]}>
              <BatchSummary batch={batch} />
              <BatchResults batchId={batchId} counts={batch.progress.counts} />
            </Columns>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
