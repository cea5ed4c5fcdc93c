import { useValue } from '@legendapp/state/react';
import { memo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { lastUpdated$, useNow } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';

import { Column, CountBadge, Icon, Row, Text, Touchable } from '../ui';
import { type Destination, type LinkProps, useLinkProps } from './destination';
import { Logo } from './Logo';
import { NavyGround } from './NavyGround';

const JUST_NOW_MS = 30_000;

function Freshness(): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const now = useNow(JUST_NOW_MS);
  const updatedAt = useValue(lastUpdated$);
  if (!updatedAt) return null;
  return (
    <Text variant="caption" color="onNavyMuted">
      {now - updatedAt < JUST_NOW_MS
        ? t('updatedNow')
        : t('updatedAt', { time: format.recent(updatedAt) })}
    </Text>
  );
}

type RailLinkProps = Omit<Destination, 'href'> & LinkProps;

// Memoized, because the rail renders on every change of the query string, such as a search.
const RailLink = memo(function RailLink({
  label,
  icon,
  current,
  unread,
  ...linkProps
}: RailLinkProps): ReactNode {
  return (
    <Touchable
      {...linkProps}
      feedback={current ? 'fade' : 'glow'}
      style={[styles.link, current && styles.current]}
    >
      <Icon glyph={icon} color="onNavy" />
      <Column grow>
        <Text weight={current ? 'bold' : 'medium'} color="onNavy">
          {label}
        </Text>
      </Column>
      <CountBadge count={unread} />
    </Touchable>
  );
});

interface SideRailProps {
  destinations: Destination[];
  /** Whose workspace this is. */
  owner: string;
}

export function SideRail({ destinations, owner }: SideRailProps): ReactNode {
  const t = useCommonStrings();
  const getLinkProps = useLinkProps();
  const insets = useSafeAreaInsets();
  return (
    <NavyGround
      role="navigation"
      aria-label={t('mainMenu')}
      style={[styles.rail, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <Row gap="lg" style={styles.block}>
        <Logo height={32} />
        <Text variant="title" color="onNavy">
          Liniya
        </Text>
      </Row>
      <ScrollView contentContainerStyle={styles.links}>
        {destinations.map((destination) => (
          <RailLink key={destination.href} {...destination} {...getLinkProps(destination)} />
        ))}
      </ScrollView>
      <Column style={styles.block}>
        <Text variant="strong" color="onNavy" numberOfLines={3}>
          {owner}
        </Text>
        <Freshness />
      </Column>
    </NavyGround>
  );
}

const styles = StyleSheet.create({
  rail: { width: sizes.rail },
  block: { paddingLeft: space.xxl, paddingRight: space.lg, paddingVertical: space.xl },
  links: { gap: space.xs, paddingHorizontal: space.lg, paddingVertical: space.xs },
  link: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.card,
  },
  current: { backgroundColor: colors.accent },
});
