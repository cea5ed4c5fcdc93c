import groupBy from 'lodash/groupBy';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { BarAction, Screen } from '@/components/shell';
import { Loaded, ShowMore } from '@/components/status';
import { Button, EmptyState, ListCard, Section } from '@/components/ui';
import { useToday } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { kyivDay } from '@domain/kyiv-time';
import { shiftDays } from '@domain/period';
import { REPORT_NAMES } from '@domain/report-wording';

import type { ActivityEntry, ActivityFilter } from '../api';
import { EntryRow } from '../components/EntryRow';
import { Filters } from '../components/Filters';
import { clearFilters, useActivityFilter } from '../filter';
import { useStrings } from '../locales';
import { useActivity } from '../store';

function EntriesByDay({ entries }: { entries: ActivityEntry[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const dayNames = { [today]: t('today'), [shiftDays(today, -1)]: t('yesterday') };
  return Object.entries(groupBy(entries, (entry) => kyivDay(entry.at))).map(([day, ofDay]) => (
    <Section key={day} title={dayNames[day] ?? format.date(day, 'date')}>
      <ListCard>
        {ofDay.map((entry) => (
          <EntryRow key={entry.id} entry={entry} />
        ))}
      </ListCard>
    </Section>
  ));
}

/** The report of the period in view, and of the number if one is chosen. */
function ChangeLogAction({ from, to, lineId }: ActivityFilter): ReactNode {
  const format = useFormat();
  const params = { type: 'changeLog', from, to, ...(lineId && { line: lineId }) };
  return (
    <BarAction
      icon={FileChartColumn}
      label={format.pick(REPORT_NAMES.changeLog)}
      href={{ pathname: '/reports/new', params }}
    />
  );
}

export function ActivityScreen(): ReactNode {
  const t = useStrings();
  const { filter, narrowed } = useActivityFilter();
  const list = useActivity(filter);
  const clear = { small: true, label: t('filters.clear'), onPress: clearFilters };
  const nothing = narrowed ? (
    <EmptyState
      icon={SearchX}
      title={t('noMatch.title')}
      hint={t('noMatch.hint')}
      action={<Button {...clear} variant="outline" />}
    />
  ) : (
    <EmptyState icon={RotateCcwClock} title={t('empty.title')} hint={t('empty.hint')} />
  );

  return (
    <Screen
      inMoreMenu
      title={t('title')}
      subtitle={t('subtitle')}
      actions={<ChangeLogAction {...filter} />}
    >
      <Filters filter={filter}>
        {narrowed && list.data?.rows.length !== 0 && <Button {...clear} variant="quiet" />}
      </Filters>
      <Loaded from={list}>
        {({ rows }) => (rows.length > 0 ? <EntriesByDay entries={rows} /> : nothing)}
      </Loaded>
      <ShowMore list={list} />
    </Screen>
  );
}
