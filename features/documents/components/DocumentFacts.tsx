import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { CopyFact, Divided, Fact, Notice } from '@/components/ui';
import { AttachmentTile } from '@/features/attachments';
import { useFormat } from '@/lib/i18n';
import { DOCUMENTS_BUCKET, type DocumentSummary } from '@domain/document';

import { useStrings } from '../locales';
import { StateBadge } from './DocumentRow';

/** A document's file and record, the same for the company and its manager. */
export function DocumentFacts({ document }: { document: DocumentSummary }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { signature } = document;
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
      <AttachmentTile bucket={DOCUMENTS_BUCKET} file={document.file} />
      <Divided>
        <Fact name={t('state')} value={<StateBadge state={document.state} />} />
        <Fact name={t('issued')} value={format.date(document.issuedAt, 'date')} />
        {!signature && <Fact name={t('signBy')} value={format.date(document.signBy, 'date')} />}
        <CopyFact name={t('hash')} value={document.sha256} />
      </Divided>
    </>
  );
}
