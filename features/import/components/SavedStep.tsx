import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Button, Card, EmptyState } from '@/components/ui';
import { createSelectionHref } from '@/features/lines';
import type { NotesOutcome } from '@domain/notes';

import { useStrings } from '../locales';
import { ImportPage } from './ImportPage';

interface SavedStepProps {
  outcome: NotesOutcome;
  /** The numbers of the updated lines. */
  msisdns: string[];
  onAnother: () => void;
}

export function SavedStep({ outcome, msisdns, onAnother }: SavedStepProps): ReactNode {
  const t = useStrings();
  const selectUpdatedLines = (): void => router.dismissTo(createSelectionHref(msisdns));

  return (
    <ImportPage
      action={
        <>
          <Button label={t('saved.select')} onPress={selectUpdatedLines} />
          <Button variant="quiet" label={t('saved.another')} onPress={onAnother} />
        </>
      }
    >
      <Card role="status">
        <EmptyState
          icon={CircleCheck}
          title={t('saved.title', { count: outcome.saved })}
          hint={t('saved.hint')}
          action={
            <Button
              small
              variant="outline"
              label={t('saved.details')}
              href={`/activity/${outcome.batchId}`}
            />
          }
        />
      </Card>
    </ImportPage>
  );
}
