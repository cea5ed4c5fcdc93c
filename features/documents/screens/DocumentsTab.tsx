import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';

import { FilterChip } from '@/components/form';
import { Loaded, ShowMore } from '@/components/status';
import { Card, Columns, Divided, EmptyState, Row, Section, Sheet } from '@/components/ui';
import { CompanyChip } from '@/features/companies';
import { type DocumentState, documentStateSchema } from '@domain/document';

import { DocumentFacts } from '../components/DocumentFacts';
import { DocumentRow } from '../components/DocumentRow';
import { IssueForm } from '../components/IssueForm';
import { useStrings } from '../locales';
import { useDocuments } from '../store';

function IssuedDocuments(): ReactNode {
  const t = useStrings();
  const [states, setStates] = useState<DocumentState[]>([]);
  const [companyIds, setCompanyIds] = useState<string[]>([]);
  const [openId, setOpenId] = useState<string>();
  const documents = useDocuments({ states, companyIds });
  const open = documents.data?.rows.find(({ id }) => id === openId);

  return (
    <Card gap="sm">
      <Row wrap>
        <FilterChip
          label={t('state')}
          options={documentStateSchema.options.map((value) => ({
            value,
            label: t(`states.${value}`),
          }))}
          values={states}
          onChange={setStates}
        />
        <CompanyChip values={companyIds} onChange={setCompanyIds} />
      </Row>
      <Loaded from={documents}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState icon={Signature} title={t('issue.empty')} hint={t('issue.emptyHint')} />
          ) : (
            <Divided>
              {rows.map((row) => (
                <DocumentRow
                  withCompany
                  key={row.id}
                  document={row}
                  onPress={() => setOpenId(row.id)}
                />
              ))}
            </Divided>
          )
        }
      </Loaded>
      <ShowMore list={documents} />
      {open && (
        <Sheet title={open.title} subtitle={open.companyName} onClose={() => setOpenId(undefined)}>
          <DocumentFacts document={open} />
        </Sheet>
      )}
    </Card>
  );
}

/** Issuing a PDF for signature and following it, in the back office's queue. */
export function DocumentsTab(): ReactNode {
  const t = useStrings();
  return (
    <Columns shares={[2, 3]}>
      <Section title={t('issue.title')}>
        <IssueForm />
      </Section>
      <Section title={t('issue.list')}>
        <IssuedDocuments />
      </Section>
    </Columns>
  );
}
