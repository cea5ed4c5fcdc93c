import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Card, Fact, ListCard, Notice, ProgressBar, Section, Text } from '@/components/ui';
import { EditSummary } from '@/features/line-editors';
import { useFormat } from '@/lib/i18n';

import type { BatchProgress } from '../api';
import { useStrings } from '../locales';
import type { Batch } from '../store';
import { RetryFailed } from './RetryFailed';
import { SkippedLines } from './SkippedLines';

function Standing({ counts, retryLineIds }: BatchProgress): ReactNode {
  const t = useStrings();
  const { pending, done, failed } = counts;
  const total = pending + done + failed;
  return (
    <>
      <Text variant="title" aria-live="polite">
        {t('progress', { done, total })}
      </Text>
      <ProgressBar label={t('progressBar')} share={done / total} color="success" />
      {pending > 0 && (
        <Notice
          tone="warning"
          icon={Clock}
          title={t('waiting', { count: pending })}
          text={t('mayLeave')}
        />
      )}
      {failed > 0 && (
        <Notice
          tone="danger"
          title={t('failed', { count: failed })}
          text={t(retryLineIds.length > 0 ? 'seeReasons' : 'superseded')}
        />
      )}
    </>
  );
}

export function BatchSummary({ batch }: { batch: Batch }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { change, author, at, fileName, skipped } = batch.request;
  return (
    <>
      <Card>
        <Standing {...batch.progress} />
        {change && <RetryFailed batch={batch} change={change} />}
      </Card>
      <Section title={t('request')}>
        <ListCard>
          {change && <EditSummary edit={change} catalogue={batch.catalogue} />}
          {fileName !== null && <Fact name={t('file')} value={fileName} />}
          <Fact name={t('author')} value={author} />
          <Fact name={t('sentAt')} value={format.moment(at)} />
          {Object.keys(skipped).length > 0 && <SkippedLines skipped={skipped} />}
        </ListCard>
      </Section>
    </>
  );
}
