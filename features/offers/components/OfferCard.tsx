import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, Card, Column, Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';

import { KIND_ICONS } from '../kinds';
import { useStrings } from '../locales';
import { OfferConditions } from './OfferConditions';
import { OfferPrice, type OfferProps } from './OfferPrice';

export function OfferCard({ action, ...props }: OfferProps & { action?: ReactNode }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { kind, title, description, eligibleCount } = props.offer;
  return (
    <Card role="article" aria-label={format.pick(title)} style={styles.card}>
      <Row spread>
        <Badge label={t(`kind.${kind}`)} tone="neutral" />
        <Icon glyph={KIND_ICONS[kind]} color="accent" size={24} />
      </Row>
      <Column gap="xs">
        <Text variant="bar" color="navy" level={2}>
          {format.pick(title)}
        </Text>
        <Text color="muted">{format.pick(description)}</Text>
      </Column>
      <OfferPrice {...props} />
      <OfferConditions {...props} />
      {action && (
        <Row spread gap="md" style={styles.foot}>
          <Text variant="label" color={eligibleCount > 0 ? 'success' : 'muted'}>
            {eligibleCount > 0 ? t('eligible', { count: eligibleCount }) : t('noneEligible')}
          </Text>
          {action}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  foot: { marginTop: 'auto' },
});
