import { observable } from '@legendapp/state';
import { useValue } from '@legendapp/state/react';
import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Button, ChipChoice } from '@/components/ui';
import { owner$ } from '@/lib/data';
import { useLayout } from '@/lib/layout';
import { CLOSED_STATUSES, OPEN_STATUSES } from '@domain/request';

import { RequestBrowser } from '../components/RequestBrowser';
import { RequestDetail } from '../components/RequestDetail';
import { useStrings } from '../locales';

const VIEWS = ['all', 'open', 'closed'] as const;
const STATUSES = { all: [], open: OPEN_STATUSES, closed: CLOSED_STATUSES };

// Outside the screen, since the list and an open request are two routes that show the same list.
const view$ = observable<(typeof VIEWS)[number]>('all');
owner$.onChange(() => view$.set('all'));

/** The list, or one request. When wide, both. */
export function RequestsScreen(): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const { id } = useLocalSearchParams<{ id?: string }>();
  const view = useValue(view$);

  if (id && !wide) {
    return (
      <Screen title={t('request')} back="/requests" width="form">
        <RequestDetail id={id} />
      </Screen>
    );
  }

  const create = <Button small={wide} icon={Plus} label={t('new')} href="/requests/new" />;
  return (
    <Screen
      inMoreMenu
      title={t('title')}
      width="full"
      scroll={!wide}
      actions={wide && create}
      footer={!wide && create}
    >
      <ChipChoice
        label={t('status')}
        options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
        value={view}
        onChange={(chosen) => view$.set(chosen)}
      />
      <RequestBrowser
        filter={{ statuses: STATUSES[view] }}
        selectedId={id}
        onSelect={id ? (next) => router.setParams({ id: next }) : undefined}
        empty={{ title: t(`empty.${view}`), hint: t('empty.hint') }}
      />
    </Screen>
  );
}
