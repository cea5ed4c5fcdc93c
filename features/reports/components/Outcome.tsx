import Files from 'lucide-react-native/icons/files';
import type { ReactNode } from 'react';

import { Button, Column, Panel, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Report } from '@domain/report';

import { filesOf, type ReportFile } from '../files';
import { useStrings } from '../locales';
import { useRestartWhenStalled } from '../use-restart';
import { Failure } from './Failure';
import { FileActions } from './FileActions';
import { Progress } from './Progress';

function Parts({ files }: { files: ReportFile[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Column gap="sm">
      {files.map((file, index) => {
        const name = t('file.part', { number: index + 1, total: files.length });
        return (
          <Panel key={file.path} role="group" aria-label={name}>
            <Row spread>
              <Text variant="strong" color="navy">
                {name}
              </Text>
              <Text variant="caption" color="muted">
                {format.bytes(file.size)}
              </Text>
            </Row>
            <FileActions file={file} />
          </Panel>
        );
      })}
    </Column>
  );
}

interface OutcomeProps {
  report: Report;
  /** Given on a card of the list, which leaves the rest to the report's own page. */
  onMore?: () => void;
}

/** What a coordinator has from a report: its progress, its files, or why it failed. */
export function Outcome({ report, onMore }: OutcomeProps): ReactNode {
  const t = useStrings();
  useRestartWhenStalled(report);
  const files = filesOf(report);

  if (report.state === 'failed') return <Failure report={report} />;
  if (!files[0]) return <Progress report={report} />;
  if (files.length === 1) return <FileActions file={files[0]} brief={Boolean(onMore)} />;
  if (!onMore) return <Parts files={files} />;
  return (
    <Button small icon={Files} label={t('file.parts', { count: files.length })} onPress={onMore} />
  );
}
