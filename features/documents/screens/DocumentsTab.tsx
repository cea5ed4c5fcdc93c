import Signature from 'lucide-react-native/icons/signature';
import { type ReactNode, useState } from 'react';

import { FilterChip } from '@/components/form';
import { Loaded, ShowMore } from '@/components/status';
import { Card, Columns, Divided, EmptyState, Row, Section } from '@/components/ui';
import { CompanyChip } from '@/features/companies';
import { type DocumentState, documentStateSchema, type DocumentSummary } from '@domain/document';

import { DocumentRow } from '../components/DocumentRow';
import { IssuedSheet } from '../components/IssuedSheet';
import { IssueForm } from '../components/IssueForm';
import { useStrings } from '../locales';
import { useDocuments } from '../store';

function IssuedDocuments(): ReactNode {
  const t = useStrings();
  const [states, setStates] = useState<DocumentState[]>([]);
  const [companyIds, setCompanyIds] = useState<string[]>([]);
  const [opened, setOpened] = useState<DocumentSummary>();
  const documents = useDocuments({ states, companyIds });
  // It stays open if a change of state takes it out of the filtered list.
  const open = documents.data?.rows.find(({ id }) => id === opened?.id) ?? opened;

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
                  onPress={() => setOpened(row)}
                />
              ))}
            </Divided>
          )
        }
      </Loaded>
      <ShowMore list={documents} />
      {open && <IssuedSheet document={open} onClose={() => setOpened(undefined)} />}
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
