import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { TaskStatus } from '@/components/status';
import { Button, CopyFact, Divided, Fact, Notice, Row } from '@/components/ui';
import { useTask } from '@/lib/data';
import { openFile, saveFile } from '@/lib/files';
import { useFormat } from '@/lib/i18n';
import type { DocumentSummary } from '@domain/document';

import { fileOf } from '../api';
import { useStrings } from '../locales';
import { StateBadge } from './DocumentRow';

/** A document's file and record, the same for the company and its manager. */
export function DocumentFacts({ document }: { document: DocumentSummary }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { signature } = document;
  const delivery = useTask((deliver: typeof openFile) => deliver(fileOf(document)));
  const button = { small: true, variant: 'outline', style: styles.action } as const;
  return (
    <>
      {signature && (
        <Notice
          tone="success"
          icon={ShieldCheck}
          title={t('signature.title', { name: signature.name })}
          text={t('signature.text', {
            date: format.date(signature.at, 'date'),
            time: format.date(signature.at, 'time'),
            email: signature.email,
          })}
        />
      )}
      <TaskStatus task={delivery} />
      <Row wrap>
        <Button
          {...button}
          icon={ExternalLink}
          label={t('viewer.open')}
          onPress={() => delivery.run(openFile)}
        />
        <Button
          {...button}
          icon={Download}
          label={t('viewer.save')}
          onPress={() => delivery.run(saveFile)}
        />
      </Row>
      <Divided>
        <Fact name={t('state')} value={<StateBadge state={document.state} />} />
        <Fact name={t('issued')} value={format.date(document.issuedAt, 'date')} />
        {!signature && document.state !== 'withdrawn' && (
          <Fact name={t('signBy')} value={format.date(document.signBy, 'date')} />
        )}
        <Fact name={t('file')} value={`PDF · ${format.bytes(document.file.size)}`} />
        <CopyFact variant="caption" name={t('hash')} value={document.sha256} />
      </Divided>
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
