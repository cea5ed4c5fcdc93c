import type { LegendListRef } from '@legendapp/list/react-native';
import { useIsFocused } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useMemo, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Loaded } from '@/components/status';
import { Column, EmptyState, Skeleton, Text } from '@/components/ui';
import { useProfile } from '@/context/session';
import { useQuickPulse } from '@/lib/data';
import { useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';
import type { LoadableThread } from '../store';
import { buildTimeline } from '../timeline';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { useUnsent } from '../unsent/queue';

const skeleton = [64, 84, 44].map((height, index) => (
  <View key={height} style={{ alignItems: index % 2 ? 'flex-start' : 'flex-end' }}>
    <Skeleton height={height} width="65%" />
  </View>
));

interface ConversationProps {
  companyId: string;
  thread: LoadableThread;
  /** What to do about a thread with no messages. */
  emptyHint: string;
}

/** A company's thread and the field to write in it, for either side. */
export function Conversation({ companyId, thread, emptyHint }: ConversationProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { id } = useProfile();
  const list = useRef<LegendListRef>(null);
  const unsent = useUnsent();
  const sent = thread.data?.rows;

  const items = useMemo(() => {
    const waiting = unsent.filter((message) => message.companyId === companyId);
    return buildTimeline(sent ?? [], waiting);
  }, [sent, unsent, companyId]);
  const received = sent?.findLast(({ authorId }) => authorId !== id);

  useQuickPulse(useIsFocused() && items.at(-1)?.message.authorId === id);

  return (
    <Column grow>
      {items.length > 0 ? (
        <MessageList ref={list} thread={thread} items={items} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.blank}>
          <Loaded from={thread} skeleton={skeleton}>
            {() => <EmptyState icon={MessageCircle} title={t('empty')} hint={emptyHint} />}
          </Loaded>
        </ScrollView>
      )}
      {/* The list cannot be the live region: it would read out every row that scrolls in. */}
      <Text aria-live="polite" style={styles.unseen}>
        {received && t('received', { time: format.recent(received.at) })}
      </Text>
      <Composer companyId={companyId} onQueued={() => void list.current?.scrollToEnd()} />
    </Column>
  );
}

const styles = StyleSheet.create({
  blank: { flexGrow: 1, justifyContent: 'center' },
  unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
