import { router } from 'expo-router';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';

import { TaskButton } from '@/components/status';
import { type Edit, ReviewSheet, useEditFlow } from '@/features/line-editors';

import { useStrings } from '../locales';
import type { Batch } from '../store';
import { Reach } from './Reach';

/** Asks for the same change again, at today's prices, as a new batch of the lines that failed. */
export function RetryFailed({ batch, change }: { batch: Batch; change: Edit }): ReactNode {
  const t = useStrings();
  const lineIds = batch.progress.retryLineIds;
  const flow = useEditFlow({
    book: batch.book,
    lineIds,
    onSent(batchId) {
      flow.withdraw();
      router.push(`/activity/${batchId}`);
    },
  });

  return (
    <>
      {lineIds.length > 0 && !flow.proposal && (
        <TaskButton
          task={flow.task}
          icon={RotateCw}
          label={t('retry')}
          onPress={() => flow.review(change)}
        />
      )}
      <ReviewSheet
        title={t('retryQuestion')}
        flow={flow}
        catalogue={batch.catalogue}
        renderReach={(proposal) => <Reach proposal={proposal} />}
      />
    </>
  );
}
