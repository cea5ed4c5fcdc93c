import { router } from 'expo-router';
import CircleX from 'lucide-react-native/icons/circle-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet, TaskButton, TaskStatus } from '@/components/status';
import { Button, Column, Text } from '@/components/ui';
import { useOnline, useWrite } from '@/lib/data';
import { removeDownload } from '@/lib/files';
import { showToast } from '@/lib/toast';
import type { Report } from '@domain/report';

import { manageReport } from '../api';
import { filesOf } from '../files';
import { useStrings } from '../locales';
import { useQueue } from '../use-queue';
import { ReportHeading } from './ReportHeading';

export function ReportActions({ report }: { report: Report }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const reportId = report.id;
  const [asking, setAsking] = useState(false);
  const rerun = useQueue(manageReport);
  const cancelling = useWrite(manageReport);
  const deletion = useWrite(manageReport, () => {
    filesOf(report).forEach(removeDownload);
    showToast(t('remove.done'));
    router.dismissTo('/reports');
  });

  return (
    <Column gap="sm">
      {report.stallsAt ? (
        <TaskButton
          small
          task={cancelling}
          variant="outline"
          icon={CircleX}
          label={t('cancel')}
          onPress={() => cancelling.run({ reportId, action: 'cancel' })}
        />
      ) : (
        // The build may have ended just before it could be cancelled.
        <TaskStatus task={cancelling} />
      )}
      {report.state === 'ready' && (
        <TaskButton
          small
          task={rerun}
          variant="outline"
          icon={RotateCw}
          label={t('runAgain')}
          onPress={() => rerun.run({ reportId, action: 'runAgain' })}
        />
      )}
      <Button
        small
        variant="quiet"
        icon={Trash}
        label={t('remove.action')}
        disabled={!online}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          destructive
          task={deletion}
          title={t('remove.question')}
          confirmLabel={t('remove.action')}
          onConfirm={() => deletion.run({ reportId, action: 'delete' })}
          onClose={() => setAsking(false)}
        >
          <ReportHeading report={report} />
          <Text color="muted">{t('remove.effect')}</Text>
        </ConfirmSheet>
      )}
    </Column>
  );
}
