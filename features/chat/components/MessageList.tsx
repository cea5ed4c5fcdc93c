import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskStatus } from '@/components/status';
import { Button, Column, Text } from '@/components/ui';
import { useOnline, useTask, useToday } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Day } from '@domain/kyiv-time';
import { shiftDays } from '@domain/period';

import { useStrings } from '../locales';
import type { LoadableThread } from '../store';
import type { TimelineItem } from '../timeline';
import { Bubble } from './Bubble';

function DayMark({ day }: { day: Day }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const names = { [today]: t('today'), [shiftDays(today, -1)]: t('yesterday') };
  const thisYear = day.slice(0, 4) === today.slice(0, 4);
  return (
    <Text variant="caption" color="muted" align="center" style={styles.day}>
      {names[day] ?? format.date(day, thisYear ? 'dayMonth' : 'date')}
    </Text>
  );
}

const renderItem = ({ item }: { item: TimelineItem }): ReactNode => (
  <View style={styles.item}>
    {item.dayMark && <DayMark day={item.dayMark} />}
    <Bubble message={item.message} />
  </View>
);

interface MessageListProps {
  ref: Ref<LegendListRef>;
  thread: LoadableThread;
  items: TimelineItem[];
}

/** Opens at the newest message and follows new ones. Scrolling up loads the older. */
export function MessageList({ ref, thread, items }: MessageListProps): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const loading = useTask(thread.loadOlder);
  const hasOlder = (thread.data?.rows[0]?.position ?? 1) > 1;

  const older = (
    <Column gap="sm" style={styles.item}>
      {online && <TaskStatus task={{ ...loading, error: thread.error }} />}
      <Button
        small
        variant="quiet"
        label={t('earlier')}
        busy={loading.busy}
        disabled={!online}
        onPress={() => loading.run()}
      />
    </Column>
  );

  return (
    <LegendList
      ref={ref}
      role="region"
      aria-label={t('conversation')}
      tabIndex={0}
      data={items}
      keyExtractor={({ message }) => message.id}
      renderItem={renderItem}
      estimatedItemSize={90}
      recycleItems={false}
      alignItemsAtEnd
      initialScrollAtEnd
      maintainScrollAtEnd
      maintainVisibleContentPosition
      onStartReached={() => hasOlder && online && loading.run()}
      ListHeaderComponent={hasOlder ? older : null}
      keyboardShouldPersistTaps="handled"
      style={styles.list}
    />
  );
}

const styles = StyleSheet.create({
  // The scroll bar runs in the margin, clear of the bubbles. On the web the list drops
  // marginHorizontal.
  list: { flex: 1, marginLeft: -space.lg, marginRight: -space.lg, outlineOffset: -2 },
  item: { paddingHorizontal: space.lg, paddingBottom: space.md },
  day: { paddingTop: space.xs, paddingBottom: space.md },
});
