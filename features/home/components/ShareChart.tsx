import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Money, Row, Text, Touchable } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { currencyName, type Kopecks } from '@domain/money';

import { useStrings } from '../locales';

const MAX_BARS = 6;

interface Share {
  name: string;
  amount: Kopecks;
  href?: string;
}

function Bar({ name, amount, href, highest }: Share & { highest: Kopecks }): ReactNode {
  const content = (
    <>
      <Row gap="md">
        <Column grow>
          <Text numberOfLines={1}>{name}</Text>
        </Column>
        <Money bare amount={amount} />
      </Row>
      <View style={styles.track}>
        <View style={[styles.fill, { width: `${(Math.max(0, amount) / highest) * 100}%` }]} />
      </View>
    </>
  );
  return href ? (
    <Touchable href={href} feedback="tint" style={styles.bar}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.bar}>
      {content}
    </View>
  );
}

/** Amounts as bars, largest first. Those that do not fit are added up in the last bar. */
export function ShareChart({ title, shares }: { title: string; shares: Share[] }): ReactNode {
  const t = useStrings();
  const language = useLanguage();
  const rest = shares.slice(MAX_BARS - 1);
  const bars =
    rest.length > 1
      ? shares.slice(0, MAX_BARS - 1).concat({
          name: t('breakdown.rest', { count: rest.length }),
          amount: sumBy(rest, (share) => share.amount),
        })
      : shares;
  const highest = Math.max(1, ...bars.map((bar) => bar.amount));

  return (
    <Card gap="sm" style={styles.card}>
      <Row spread>
        <Text variant="strong" color="navy" level={3}>
          {title}
        </Text>
        <Text variant="caption" color="muted">
          {currencyName(language)}
        </Text>
      </Row>
      <Column>
        {bars.map((bar, index) => (
          <Bar key={index} {...bar} highest={highest} />
        ))}
        {bars.length === 0 && <Text color="muted">{t('breakdown.empty')}</Text>}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  bar: {
    minHeight: sizes.touch,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.bar,
  },
  track: { height: 6, borderRadius: radius.input, backgroundColor: colors.tint },
  fill: { height: 6, borderRadius: radius.input, backgroundColor: colors.navy },
});
