import Signature from 'lucide-react-native/icons/signature';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Loaded, ShowMore } from '@/components/status';
import { EmptyState, ListCard, Section } from '@/components/ui';
import { together } from '@/lib/data';
import { documentStateSchema } from '@domain/document';

import { DocumentRow } from '../components/DocumentRow';
import { useStrings } from '../locales';
import { useDocuments } from '../store';

const COMPANY_STATES = documentStateSchema.exclude(['withdrawn']).options;

export function DocumentsScreen(): ReactNode {
  const t = useStrings();
  const lists = {
    pending: useDocuments({ states: ['pending'] }),
    signed: useDocuments({ states: ['signed'] }),
    expired: useDocuments({ states: ['expired'] }),
  };
  const states = COMPANY_STATES.filter((state) => lists[state].data?.rows.length);

  return (
    <Screen inMoreMenu title={t('title')}>
      <Loaded from={together(lists)}>
        {(pages) =>
          states.length === 0 ? (
            <EmptyState icon={Signature} title={t('empty.title')} hint={t('empty.hint')} />
          ) : (
            states.map((state) => (
              <Section key={state} title={t(`groups.${state}`)}>
                <ListCard>
                  {pages[state].rows.map((row) => (
                    <DocumentRow key={row.id} document={row} href={`/documents/${row.id}`} />
                  ))}
                </ListCard>
                <ShowMore list={lists[state]} />
              </Section>
            ))
          )
        }
      </Loaded>
    </Screen>
  );
}
