import { LegendList } from '@legendapp/list/react-native';
import Bell from 'lucide-react-native/icons/bell';
import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { BarAction, Screen, usePullToRefresh } from '@/components/shell';
import { Loaded, ShowMore, TaskStatus } from '@/components/status';
import { Card, Column, Divider, EmptyState } from '@/components/ui';
import { useOnline, useWrite } from '@/lib/data';
import { useLayout } from '@/lib/layout';
import { space } from '@/lib/theme';

import { markRead } from '../api';
import { NotificationRow } from '../components/NotificationRow';
import { useStrings } from '../locales';
import { useNotifications, useUnreadNotifications } from '../store';

export function NotificationsScreen(): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const online = useOnline();
  const pull = usePullToRefresh();
  const list = useNotifications();
  const unread = useUnreadNotifications();
  const reading = useWrite((throughId: number) => markRead(0, throughId));
  const Ground = wide ? Card : Column;
  const newest = list.data?.rows[0];

  const readAll = newest && Boolean(unread) && (
    <BarAction
      icon={CheckCheck}
      label={t('readAll')}
      busy={reading.busy}
      disabled={!online}
      onPress={() => reading.run(newest.id)}
    />
  );

  return (
    <Screen
      title={t('title')}
      back={wide ? undefined : '/'}
      actions={readAll}
      width="form"
      scroll={false}
    >
      <TaskStatus task={reading} />
      <Ground grow style={wide && styles.card}>
        <Loaded from={list}>
          {({ rows }) =>
            rows.length === 0 ? (
              <EmptyState icon={Bell} title={t('empty.title')} hint={t('empty.hint')} />
            ) : (
              <LegendList
                {...pull}
                data={rows}
                keyExtractor={({ id }) => String(id)}
                renderItem={({ item }) => <NotificationRow notification={item} />}
                estimatedItemSize={100}
                recycleItems
                ItemSeparatorComponent={Divider}
                ListFooterComponent={<ShowMore list={list} />}
                ListFooterComponentStyle={styles.footer}
                style={styles.list}
              />
            )
          }
        </Loaded>
      </Ground>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.xl },
  list: { flex: 1, marginTop: -space.sm, marginLeft: -space.sm, marginRight: -space.sm },
  footer: { paddingTop: space.md, paddingBottom: space.md },
});
