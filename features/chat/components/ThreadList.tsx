import { LegendList } from '@legendapp/list/react-native';
import debounce from 'lodash/debounce';
import Inbox from 'lucide-react-native/icons/inbox';
import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/form';
import { usePullToRefresh } from '@/components/shell';
import { Loaded, ShowMore } from '@/components/status';
import { Column, EmptyState } from '@/components/ui';
import type { ThreadSummary } from '@domain/message';
import { foldText } from '@domain/text';

import { useStrings } from '../locales';
import { useInbox } from '../store';
import { ThreadRow } from './ThreadRow';

const SEARCH_DELAY_MS = 250;

// A thread that is answered between the reading of two pages stands on both.
const distinct = (threads: ThreadSummary[]): ThreadSummary[] => [
  ...new Map(threads.map((thread) => [thread.companyId, thread])).values(),
];

interface ThreadListProps {
  openId?: string;
  onOpen: (companyId: string) => void;
}

export function ThreadList({ openId, onOpen }: ThreadListProps): ReactNode {
  const t = useStrings();
  const pull = usePullToRefresh();
  const [typed, setTyped] = useState('');
  const [search, setSearch] = useState('');
  const searchSoon = useMemo(() => debounce(setSearch, SEARCH_DELAY_MS), []);
  const inbox = useInbox(search);
  const nothing = search ? 'noMatch' : 'empty';

  return (
    <Column grow gap="md">
      <SearchField
        label={t('inbox.search')}
        value={typed}
        onChangeText={(text) => {
          setTyped(text);
          searchSoon(foldText(text));
        }}
      />
      <Loaded from={inbox}>
        {({ rows }) =>
          rows.length === 0 ? (
            <EmptyState
              icon={Inbox}
              title={t(`inbox.${nothing}.title`)}
              hint={t(`inbox.${nothing}.hint`)}
            />
          ) : (
            <LegendList
              {...pull}
              data={distinct(rows)}
              extraData={openId}
              keyExtractor={({ companyId }) => companyId}
              renderItem={({ item }) => (
                <ThreadRow
                  thread={item}
                  open={item.companyId === openId}
                  onPress={() => onOpen(item.companyId)}
                />
              )}
              estimatedItemSize={110}
              recycleItems
              ListFooterComponent={<ShowMore list={inbox} />}
              keyboardShouldPersistTaps="handled"
              style={styles.list}
            />
          )
        }
      </Loaded>
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
});
