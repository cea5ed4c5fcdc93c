import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { useWrite } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import type { Report } from '@domain/report';

import { manageReport } from '../api';
import { RowTask } from './RowTask';

export function Failure({ report, final }: { report: Report; final?: boolean }): ReactNode {
  const common = useCommonStrings();
  const format = useFormat();
  const retry = useWrite(manageReport);
  const reason = (
    <Text variant="caption" color="muted">
      {report.error && format.error(report.error)}
    </Text>
  );
  if (final) return reason;
  return (
    <RowTask
      task={retry}
      variant="outline"
      label={common('retry')}
      onPress={() => retry.run({ reportId: report.id, action: 'retry' })}
    >
      {reason}
    </RowTask>
  );
}
