import Download from 'lucide-react-native/icons/download';
import { type ReactNode, useState } from 'react';

import { BarAction } from '@/components/shell';
import { Loaded, TaskButton } from '@/components/status';
import { Button, Notice, Sheet, SkeletonRows, Text } from '@/components/ui';
import { useToday, useWrite } from '@/lib/data';
import { useCommonStrings, useLanguage } from '@/lib/i18n';
import { MAX_LINES_A_BATCH } from '@domain/change';
import type { Line } from '@domain/line';
import { presetPeriod } from '@domain/period';
import type { ReportFormat } from '@domain/report';

import { submitReport } from '../api';
import { useStrings } from '../locales';
import { useReport } from '../store';
import { FormatCards } from './FormatChoice';
import { Outcome } from './Outcome';
import { ReportHeading } from './ReportHeading';

interface ExportSheetProps {
  lineIds: string[];
  onClose: () => void;
}

function Exported({ id }: { id: string }): ReactNode {
  const t = useStrings();
  return (
    <Loaded from={useReport(id)} skeleton={<SkeletonRows count={2} />}>
      {(report) => (
        <>
          <ReportHeading report={report} />
          <Outcome report={report} />
          <Text variant="caption" color="muted">
            {t('export.kept')}
          </Text>
        </>
      )}
    </Loaded>
  );
}

function ExportSheet({ lineIds, onClose }: ExportSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const language = useLanguage();
  const period = presetPeriod('thisMonth', useToday());
  const [format, setFormat] = useState<ReportFormat>('xlsx');
  const [reportId, setReportId] = useState<string>();
  const sending = useWrite(submitReport, (id) => setReportId(id));
  const tooMany = lineIds.length > MAX_LINES_A_BATCH;

  const send = (
    <TaskButton
      task={sending}
      label={t('export.submit')}
      disabled={tooMany}
      onPress={() => sending.run({ type: 'register', period, lineIds, format, language })}
    />
  );
  return (
    <Sheet
      title={t('export.title')}
      subtitle={common('numbers', { count: lineIds.length })}
      onClose={onClose}
      footer={reportId ? <Button variant="quiet" label={common('done')} onPress={onClose} /> : send}
    >
      {reportId ? (
        <Exported id={reportId} />
      ) : (
        <>
          <Text color="muted">{t('export.lead')}</Text>
          <FormatCards value={format} onChange={setFormat} />
          {tooMany && (
            <Notice tone="warning" text={t('export.tooMany', { most: MAX_LINES_A_BATCH })} />
          )}
        </>
      )}
    </Sheet>
  );
}

/** Builds the register of these lines without leaving their list. */
export function ExportAction({ lines }: { lines: Line[] }): ReactNode {
  const t = useStrings();
  // Fixed at the tap: the list may empty behind the sheet, and no lines would mean all of them.
  const [chosen, setChosen] = useState<string[]>();
  return (
    <>
      <BarAction
        icon={Download}
        label={t('export.title')}
        disabled={lines.length === 0}
        onPress={() => setChosen(lines.map(({ id }) => id))}
      />
      {chosen && <ExportSheet lineIds={chosen} onClose={() => setChosen(undefined)} />}
    </>
  );
}
