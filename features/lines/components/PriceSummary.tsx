import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Money, Panel, Row, Text } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { colors } from '@/lib/theme';
import type { Price } from '@domain/change';

import { useStrings } from '../locales';

/** The price that a confirm step shows, and then sends as shownPrice. */
export function PriceSummary({ price }: { price: Price }): ReactNode {
  const t = useStrings();
  const { narrow } = useLayout();
  const parts = (['monthlyDifference', 'oneTimeFee'] as const).filter((part) => price[part] !== 0);
  return (
    <Panel style={styles.panel}>
      {(parts.length > 0 ? parts : (['monthlyDifference'] as const)).map((part) => (
        <Row key={part} spread wrap style={narrow && styles.stacked}>
          <Text variant="strong" color="navy">
            {t(part)}
          </Text>
          <Money
            variant="bar"
            color="navy"
            signed={part === 'monthlyDifference'}
            amount={price[part]}
          />
        </Row>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { backgroundColor: colors.selected },
  stacked: { flexDirection: 'column', alignItems: 'flex-start', rowGap: 0 },
});
