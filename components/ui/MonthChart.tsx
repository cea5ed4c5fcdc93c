import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/lib/i18n';
import { colors, radius, space } from '@/lib/theme';
import type { Day } from '@domain/kyiv-time';
import type { Kopecks } from '@domain/money';

import { Text } from './Text';
import { Touchable } from './Touchable';

const MIN_BAR = 3;

interface MonthChartProps {
  label: string;
  months: { month: Day; amount: Kopecks }[];
  /** The month whose exact amount the screen shows beside the chart. */
  selected: Day;
  onSelect: (month: Day) => void;
  height?: number;
  /** Whole hryvnias above each bar, where there is room. */
  showValues?: boolean;
}

export function MonthChart({
  label,
  months,
  selected,
  onSelect,
  height = 64,
  showValues,
}: MonthChartProps): ReactNode {
  const format = useFormat();
  const highest = Math.max(1, ...months.map(({ amount }) => amount));
  return (
    <View role="radiogroup" aria-label={label} style={styles.chart}>
      {months.map(({ month, amount }) => {
        const chosen = month === selected;
        const caption = {
          variant: chosen ? 'label' : 'caption',
          color: chosen ? 'navy' : 'muted',
          align: 'center',
          numberOfLines: 1,
          maxFontSizeMultiplier: 1.2,
        } as const;
        return (
          <Touchable
            key={month}
            role="radio"
            aria-checked={chosen}
            aria-label={`${format.date(month, 'monthYear')}: ${format.money(amount)}`}
            onPress={() => onSelect(month)}
            style={styles.month}
          >
            {showValues && (
              <Text {...caption} figures>
                {format.count(Math.round(amount / 100))}
              </Text>
            )}
            <View
              style={[
                styles.bar,
                chosen && styles.chosen,
                { height: Math.max(MIN_BAR, (amount / highest) * height) },
              ]}
            />
            <Text {...caption}>{format.date(month, 'shortMonth').slice(0, 3)}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', marginHorizontal: -space.xs },
  month: {
    flex: 1,
    minHeight: 44,
    justifyContent: 'flex-end',
    gap: space.xs,
    borderRadius: radius.bar,
  },
  bar: { marginHorizontal: space.xs, borderRadius: radius.bar, backgroundColor: colors.selected },
  chosen: { backgroundColor: colors.navy },
});
