import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLinkProps } from '@/components/shell';
import { CountBadge, Icon, Row, Text, Touchable } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows, space } from '@/lib/theme';

import { useTiles } from '../tiles';

export function Tiles(): ReactNode {
  const { wide } = useLayout();
  const linkProps = useLinkProps();
  return (
    <Row wrap gap="md" style={styles.tiles}>
      {useTiles().map((tile) => (
        <Touchable
          key={tile.label}
          {...linkProps({ ...tile, current: false })}
          feedback="tint"
          style={[styles.tile, wide && styles.inline]}
        >
          <Icon glyph={tile.icon} size={22} />
          <Text variant="label" color="navy" align="center">
            {tile.label}
          </Text>
          <CountBadge count={tile.unread} style={!wide && styles.unread} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '28%',
    minHeight: 74,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xs,
    borderRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  inline: { flexBasis: 0, flexDirection: 'row', minHeight: 52 },
  unread: { position: 'absolute', top: space.sm, right: space.sm },
});
