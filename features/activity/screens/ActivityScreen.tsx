import groupBy from 'lodash/groupBy';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Loaded, ShowMore } from '@/components/status';
import { Button, EmptyState, ListCard, Section } from '@/components/ui';
import { useToday } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { kyivDay } from '@domain/kyiv-time';
import { shiftDays } from '@domain/period';

import type { ActivityEntry } from '../api';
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
    <Screen title={t('title')} subtitle={t('subtitle')}>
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
