import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Button, Card, EmptyState } from '@/components/ui';
import type { NotesOutcome } from '@domain/notes';

import { useStrings } from '../locales';
import { ImportPage } from './ImportPage';

interface SavedStepProps {
  outcome: NotesOutcome;
  onAnother: () => void;
}

export function SavedStep({ outcome, onAnother }: SavedStepProps): ReactNode {
  const t = useStrings();
  return (
    <ImportPage
      action={
        <>
          <Button label={t('saved.toNumbers')} onPress={() => router.dismissTo('/numbers')} />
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
