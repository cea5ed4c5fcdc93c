import type { ReactNode } from 'react';
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { refresh, useTask } from '@/lib/data';
import { useLayout } from '@/lib/layout';
import { usePageTitle } from '@/lib/platform/use-page-title';
import { colors, sizes, space } from '@/lib/theme';

import { Column } from '../ui';
import { OfflineBanner } from './OfflineBanner';
import { type HeaderProps, PageHeading, TopBar } from './TopBar';

interface ScreenProps extends HeaderProps {
  /** A section with no tab. On a phone it has a Back button, which falls back to More. */
  inMoreMenu?: boolean;
  /** The main action, pinned at the bottom. */
  footer?: ReactNode;
  /** Off for content that scrolls by itself, such as a virtual list. */
  scroll?: boolean;
  /** The most that the content spreads to. */
  width?: 'form' | 'page' | 'full';
  children: ReactNode;
}

/** Pull to refresh, as the props that RefreshControl and lists take. */
export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const task = useTask(refresh);
  return { refreshing: task.busy, onRefresh: () => task.run() };
}

/** A page of the signed-in app: a top bar on a phone, a heading when wide. */
export function Screen({
  inMoreMenu,
  footer,
  scroll = true,
  width = 'page',
  children,
  ...header
}: ScreenProps): ReactNode {
  const { wide, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh();
  usePageTitle(header.title);

  const bounds = [
    styles.bounds,
    !wide && styles.centred,
    {
      paddingHorizontal: gutter,
      maxWidth: width === 'full' ? undefined : sizes[width] + 2 * gutter,
    },
  ];

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.screen, wide && { borderTopWidth: insets.top }]}
    >
      {!wide && <TopBar back={inMoreMenu ? '/more' : undefined} {...header} />}
      <OfflineBanner />
      {wide && (
        <View style={[bounds, styles.heading]}>
          <PageHeading {...header} />
        </View>
      )}
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={<RefreshControl {...pull} />}
          style={styles.scroller}
          contentContainerStyle={[bounds, styles.content, styles.scrolled]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column grow style={[bounds, styles.content]}>
          {children}
        </Column>
      )}
      {footer && <View style={[bounds, styles.footer]}>{footer}</View>}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  // The top border is the background of the status bar, whose text is always light.
  screen: { flex: 1, backgroundColor: colors.page, borderTopColor: colors.navy },
  bounds: { width: '100%' },
  centred: { alignSelf: 'center' },
  heading: { paddingTop: space.xl },
  scroller: { outlineOffset: -2 },
  content: { gap: space.lg, paddingTop: space.lg },
  scrolled: { paddingBottom: space.xl },
  footer: { gap: space.sm, paddingVertical: space.md },
});
