import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Money, MonthChart, Text } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import type { Day } from '@domain/kyiv-time';

import type { MonthSpend } from '../api';
import { useStrings } from '../locales';

interface SpendChartProps {
  months: MonthSpend[];
  selected: MonthSpend;
  onSelect: (month: Day) => void;
  /** The bars' height on a wide screen. */
  wideHeight: number;
}

/** The chosen month where the chart has it, or else the latest. */
export function monthOrLatest(months: MonthSpend[], chosen?: Day): MonthSpend {
  return months.reduce((found, next) => (found.month === chosen ? found : next));
}

/** Six months of charges, under the exact amount of the selected one. */
export function SpendChart({ months, selected, onSelect, wideHeight }: SpendChartProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  // Ukrainian needs the locative case here, which Intl does not give.
  const month = t('monthsIn').split(' ')[Number(selected.month.slice(5, 7)) - 1] ?? '';
  return (
    <Column gap="sm" style={styles.container}>
      <Column>
        <Text variant="label" color="navy">
          {t('spentIn', { month })}
        </Text>
        <Money variant="title" amount={selected.amount} />
      </Column>
      <MonthChart
        label={t('spendByMonth')}
        months={months}
        selected={selected.month}
        onSelect={onSelect}
        height={wide ? wideHeight : 44}
        showValues={wide}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, justifyContent: 'space-between' },
});
