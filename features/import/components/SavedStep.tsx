import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Button, Card, EmptyState } from '@/components/ui';
import type { NotesOutcome } from '@domain/notes';

import { useStrings } from '../locales';
import { ImportPage } from './ImportPage';

/** The numbers are passed in the URL, where Numbers keeps a search of up to 2,000 characters. */
const MAX_LINKED_NUMBERS = 140;

interface SavedStepProps {
  outcome: NotesOutcome;
  /** The numbers of the updated lines. */
  msisdns: string[];
  onAnother: () => void;
}

export function SavedStep({ outcome, msisdns, onAnother }: SavedStepProps): ReactNode {
  const t = useStrings();
  const canSelect = msisdns.length <= MAX_LINKED_NUMBERS;

  function selectUpdatedLines(): void {
    router.dismissTo({ pathname: '/numbers', params: { q: msisdns.join(' '), select: 'all' } });
  }

  return (
    <ImportPage
      action={
        <>
          {canSelect ? (
            <Button label={t('saved.select')} onPress={selectUpdatedLines} />
          ) : (
            <Button label={t('saved.toNumbers')} onPress={() => router.dismissTo('/numbers')} />
          )}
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
