import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactNode, useState } from 'react';

import { Loaded, OfflineNotice, ShowMore } from '@/components/status';
import { EmptyState } from '@/components/ui';

import { useStrings } from '../locales';
import { useQueuedBatches } from '../store';
import { QueuedBatchCard } from './QueuedBatchCard';
import { SettleSheet, type Verdict } from './SettleSheet';

export function LineChanges(): ReactNode {
  const t = useStrings();
  const list = useQueuedBatches();
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  return (
    <>
      <OfflineNotice />
      <Loaded from={list}>
        {({ rows }) =>
          rows.length > 0 ? (
            rows.map((batch) => (
              <QueuedBatchCard key={batch.id} batch={batch} onSettle={setVerdict} />
            ))
          ) : (
            <EmptyState
              icon={CheckCheck}
              title={t('changes.empty')}
              hint={t('changes.emptyHint')}
            />
          )
        }
      </Loaded>
      <ShowMore list={list} />
      {verdict && <SettleSheet {...verdict} onClose={() => setVerdict(null)} />}
    </>
  );
}
