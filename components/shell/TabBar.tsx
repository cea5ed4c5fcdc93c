import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';

import { CountBadge, Icon, Text, Touchable } from '../ui';
import { type Destination, useLinkProps } from './destination';

interface TabBarProps {
  destinations: Destination[];
  /** Called for an inactive tab. The active tab is a link to its root screen. */
  onSelect: (href: string) => void;
}

export function TabBar({ destinations, onSelect }: TabBarProps): ReactNode {
  const t = useCommonStrings();
  const linkProps = useLinkProps();
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}
    >
      {destinations.map((destination) => {
        const { href, label, icon, current, unread } = destination;
        const ink = current ? 'onNavy' : 'navy';
        return (
          <Touchable
            key={label}
            {...linkProps(destination)}
            onPress={(event) => {
              if (current) return;
              event.preventDefault();
              onSelect(href);
            }}
            feedback={current ? 'fade' : 'tint'}
            style={[styles.tab, current && styles.current]}
          >
            <View>
              <Icon glyph={icon} size={22} color={ink} />
              <CountBadge count={unread} style={styles.unread} />
            </View>
            <Text
              variant={current ? 'label' : 'caption'}
              color={ink}
              numberOfLines={1}
              maxFontSizeMultiplier={1.15}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: space.sm,
    paddingHorizontal: space.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: {
    flexGrow: 1,
    minWidth: 52,
    maxWidth: 120,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: 2,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colors.accent, boxShadow: shadows.card },
  unread: { position: 'absolute', top: -space.sm, left: space.lg },
});
