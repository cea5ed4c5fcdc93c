import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Loaded, ShowMore } from '@/components/status';
import { Column, EmptyState } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';

import type { RequestFilter } from '../api';
import { useStrings } from '../locales';
import { useRequests } from '../store';
import { RequestCard } from './RequestCard';
import { RequestDetail } from './RequestDetail';

interface RequestBrowserProps {
  filter: RequestFilter;
  selectedId: string | undefined;
  onSelect?: (id: string) => void;
  /** Shown when nothing passes the filter. */
  empty: { title: string; hint: string };
}

/** The list of requests. When wide it fills the page, with the open request beside it. */
export function RequestBrowser({
  filter,
  selectedId,
  onSelect,
  empty,
}: RequestBrowserProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const requests = useRequests(filter);
  const isEmpty = requests.data?.rows.length === 0;

  const list = (
    <Loaded from={requests}>
      {({ rows }) => (
        <Column gap="md">
          {isEmpty && <EmptyState icon={ClipboardList} {...empty} />}
          {rows.map((row) => (
            <RequestCard
              key={row.id}
              request={row}
              selected={row.id === selectedId}
              onSelect={onSelect}
            />
          ))}
          <ShowMore list={requests} />
        </Column>
      )}
    </Loaded>
  );
  if (!wide || (isEmpty && !selectedId)) return list;

  return (
    <View style={styles.browser}>
      <ScrollView style={styles.list} contentContainerStyle={styles.cards}>
        {list}
      </ScrollView>
      <ScrollView
        key={selectedId}
        role="region"
        aria-label={t('request')}
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        style={styles.pane}
        contentContainerStyle={[styles.detail, !selectedId && styles.vacant]}
      >
        {selectedId ? (
          <RequestDetail id={selectedId} />
        ) : (
          <EmptyState icon={ClipboardList} title={t('pick.title')} hint={t('pick.hint')} />
        )}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  browser: { flex: 1, flexDirection: 'row', gap: space.xl },
  // Reaches past its column, so that the cards' shadows are not cut off.
  list: {
    flex: 2,
    maxWidth: sizes.sidePanel + space.xl,
    marginHorizontal: -space.md,
    marginTop: -space.sm,
  },
  cards: { paddingHorizontal: space.md, paddingTop: space.sm, paddingBottom: space.xl },
  pane: {
    flex: 3,
    marginBottom: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  detail: { padding: space.xl },
  vacant: { flexGrow: 1, justifyContent: 'center' },
});
