import type { ReactNode } from 'react';

import { Column, ProgressBar, Text } from '@/components/ui';
import { useQuickPulse } from '@/lib/data';
import type { Report } from '@domain/report';

import { useStrings } from '../locales';

/** How far a queued or building report has come. */
export function Progress({ report: { state, rowsDone, rowCount } }: { report: Report }): ReactNode {
  const t = useStrings();
  useQuickPulse(true);
  const stage = t(state === 'queued' ? 'progress.waiting' : 'progress.starting');
  return (
    <Column gap="sm">
      <ProgressBar label={t('progress.label')} share={rowCount ? rowsDone / rowCount : 0} />
      <Text variant="caption" color="muted">
        {rowCount ? t('progress.rows', { done: rowsDone, count: rowCount }) : stage}
      </Text>
    </Column>
  );
}
