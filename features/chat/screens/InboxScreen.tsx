import { router, useLocalSearchParams } from 'expo-router';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/shell';
import { Column, EmptyState } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';

import { Pane } from '../components/Pane';
import { ServedThread } from '../components/ServedThread';
import { ThreadList } from '../components/ThreadList';
import { useStrings } from '../locales';
import { useChatBadge } from '../store';

export function InboxScreen(): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const count = useChatBadge();
  const openId = useLocalSearchParams<{ company?: string }>().company;
  const thread = openId ? <ServedThread key={openId} companyId={openId} /> : null;

  if (thread && !wide) return thread;
  return (
    <Screen
      title={t('inbox.title')}
      subtitle={count ? t('inbox.waiting', { count }) : undefined}
      scroll={false}
    >
      {wide ? (
        <View style={styles.panes}>
          <View style={styles.list}>
            <ThreadList openId={openId} onOpen={(company) => router.setParams({ company })} />
          </View>
          {thread ?? (
            <Pane>
              <Column grow style={styles.centred}>
                <EmptyState
                  icon={MessagesSquare}
                  title={t('inbox.choose.title')}
                  hint={t('inbox.choose.hint')}
                />
              </Column>
            </Pane>
          )}
        </View>
      ) : (
        <ThreadList
          onOpen={(company) => router.push({ pathname: '/staff/inbox', params: { company } })}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row', gap: space.xl },
  list: { width: '38%', maxWidth: sizes.sidePanel },
  centred: { justifyContent: 'center' },
});
