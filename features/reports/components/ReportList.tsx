import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { FilterChip } from '@/components/form';
import { Loaded, ShowMore } from '@/components/status';
import { Button, ChipStrip, Column, EmptyState } from '@/components/ui';
import type { PagedLoadable } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { type Report, reportStateSchema, reportTypeSchema } from '@domain/report';
import { REPORT_NAMES } from '@domain/report-wording';

import type { ReportFilter } from '../api';
import { isNarrowed, NO_FILTER } from '../filter';
import { useStrings } from '../locales';

interface ReportListProps {
  list: PagedLoadable<Report>;
  filter: ReportFilter;
  onFilter: (filter: ReportFilter) => void;
  moreFilters?: ReactNode;
  emptyHint: string;
  children: (report: Report) => ReactNode;
}

/** Reports under their filters, a page at a time. */
export function ReportList({
  list,
  filter,
  onFilter,
  moreFilters,
  emptyHint,
  children,
}: ReportListProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const clear = (
    <Button
      small
      variant="outline"
      label={t('noMatch.clear')}
      onPress={() => onFilter(NO_FILTER)}
    />
  );
  const nothing = isNarrowed(filter) ? (
    <EmptyState icon={SearchX} title={t('noMatch.title')} hint={t('noMatch.hint')} action={clear} />
  ) : (
    <EmptyState icon={FileChartColumn} title={t('empty.title')} hint={emptyHint} />
  );

  return (
    <Column gap="md">
      <ChipStrip>
        <FilterChip
          label={t('type')}
          options={reportTypeSchema.options.map((value) => ({
            value,
            label: format.pick(REPORT_NAMES[value]),
          }))}
          values={filter.types}
          onChange={(types) => onFilter({ ...filter, types })}
        />
        <FilterChip
          label={t('state')}
          options={reportStateSchema.options.map((value) => ({
            value,
            label: t(`states.${value}`),
          }))}
          values={filter.states}
          onChange={(states) => onFilter({ ...filter, states })}
        />
        {moreFilters}
      </ChipStrip>
      <Loaded from={list}>
        {({ rows }) =>
          rows.length > 0 ? (
            <Column gap="md" role="list" aria-label={t('title')}>
              {rows.map(children)}
            </Column>
          ) : (
            nothing
          )
        }
      </Loaded>
      <ShowMore list={list} />
    </Column>
  );
}
