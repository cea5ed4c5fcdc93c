import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { FilterChip, PeriodChip } from '@/components/form';
import { ChipStrip } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { operationStateSchema } from '@domain/change';
import { OPERATION_STATE_NAMES } from '@domain/change-wording';

import { type ActivityFilter, ENTRY_KINDS, OPERATOR } from '../api';
import { setFilter } from '../filter';
import { useStrings } from '../locales';
import { useAuthors } from '../store';
import { useKindName } from '../use-kind-name';
import { NumberChip } from './NumberChip';

interface FiltersProps {
  filter: ActivityFilter;
  children: ReactNode;
}

export function Filters({ filter, children }: FiltersProps): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const kindName = useKindName();
  const authors = useAuthors().data ?? [];
  return (
    <ChipStrip>
      <PeriodChip value={filter} onChange={({ from, to }) => router.setParams({ from, to })} />
      <FilterChip
        label={t('filters.result')}
        options={operationStateSchema.options.map((value) => ({
          value,
          label: OPERATION_STATE_NAMES[value][language],
        }))}
        values={filter.results}
        onChange={(values) => setFilter('result', values)}
      />
      <FilterChip
        label={t('filters.kind')}
        options={ENTRY_KINDS.map((value) => ({ value, label: kindName(value) }))}
        values={filter.kinds}
        onChange={(values) => setFilter('kind', values)}
      />
      <FilterChip
        label={t('filters.person')}
        options={[
          ...authors.map(({ id, fullName }) => ({ value: id, label: fullName })),
          { value: OPERATOR, label: t('operator') },
        ]}
        values={filter.people}
        onChange={(values) => setFilter('person', values)}
      />
      <NumberChip lineId={filter.lineId} onChange={(id) => setFilter('line', id ? [id] : [])} />
      {children}
    </ChipStrip>
  );
}
