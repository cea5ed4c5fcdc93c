import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text, Touchable } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';
import type { RequestSummary } from '@domain/request';

import { useStrings } from '../locales';
import { TYPE_ICONS, useRequestTitle } from '../naming';
import { useIsManager } from '../store';
import { StatusBadge } from './StatusBadge';

interface RequestCardProps {
  request: RequestSummary;
  selected: boolean;
  /** Opens it in place. Without this, the card is a link to the request's page. */
  onSelect?: (id: string) => void;
}

export function RequestCard({ request, selected, onSelect }: RequestCardProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const title = useRequestTitle(request);
  const isManager = useIsManager();
  const marked = isManager ? request.lastAuthor === 'coordinator' : request.unread;
  const opening = onSelect
    ? { onPress: () => onSelect(request.id) }
    : { href: `/requests/${request.id}` };

  return (
    <Touchable
      {...opening}
      aria-current={selected}
      feedback={selected ? 'fade' : 'tint'}
      style={[styles.card, selected && styles.selected]}
    >
      <Row gap="md">
        <View style={styles.tile}>
          <Icon glyph={TYPE_ICONS[request.type]} />
        </View>
        <Column grow>
          <Text variant="strong" color="navy" numberOfLines={2}>
            {title}
          </Text>
          {isManager && (
            <Text variant="caption" numberOfLines={1}>
              {request.company.name}
            </Text>
          )}
          <Text variant="caption" color="muted">
            {t('number', { number: request.number })} · {format.recent(request.updatedAt)}
          </Text>
        </Column>
      </Row>
      <Text color="muted" numberOfLines={2}>
        {request.preview.replace(/\s+/g, ' ')}
      </Text>
      <Row spread wrap>
        <StatusBadge status={request.status} />
        {marked && (
          <Row>
            <View style={styles.dot} />
            <Text variant="label" color="danger">
              {t(isManager ? 'awaitsYou' : 'unread')}
            </Text>
          </Row>
        )}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.sm,
    padding: space.lg - 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  selected: { borderColor: colors.navy, backgroundColor: colors.selected },
  tile: { padding: space.md - 2, borderRadius: space.md, backgroundColor: colors.tint },
  dot: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.input,
    backgroundColor: colors.accent,
  },
});
