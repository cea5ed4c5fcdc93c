import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonStrings, useFormat } from '@/lib/i18n';
import { colors, radius, sizes } from '@/lib/theme';
import { type Day, monthOf } from '@domain/kyiv-time';
import { shiftDays, shiftMonths } from '@domain/period';

import { IconButton, Row, Text, Touchable } from '../ui';

interface CalendarProps {
  selected: Day;
  earliest?: Day;
  onSelect: (day: Day) => void;
}

/** A month's days, after a blank for each weekday between Monday and its first. */
function cellsOf(month: Day): (Day | null)[] {
  const blanks = (new Date(month).getUTCDay() + 6) % 7;
  const days = Array.from({ length: 31 }, (_, index) => shiftDays(month, index));
  return [...Array<null>(blanks).fill(null), ...days.filter((day) => monthOf(day) === month)];
}

export function Calendar({ selected, earliest = '', onSelect }: CalendarProps): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const [month, setMonth] = useState(monthOf(selected));
  return (
    <View style={styles.calendar}>
      <Row spread>
        <IconButton
          icon={ChevronLeft}
          label={t('period.previousMonth')}
          disabled={month <= earliest}
          onPress={() => setMonth(shiftMonths(month, -1))}
        />
        <Text variant="strong" color="navy" aria-live="polite" style={styles.month}>
          {format.date(month, 'monthYear')}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={t('period.nextMonth')}
          onPress={() => setMonth(shiftMonths(month, 1))}
        />
      </Row>
      <View style={styles.grid}>
        {t('period.weekdays')
          .split(' ')
          .map((weekday) => (
            <Text
              key={weekday}
              aria-hidden
              variant="caption"
              color="muted"
              align="center"
              style={styles.cell}
            >
              {weekday}
            </Text>
          ))}
        {cellsOf(month).map((day, index) =>
          day ? (
            <Touchable
              key={day}
              aria-label={format.date(day, 'date')}
              aria-current={day === selected ? 'date' : undefined}
              disabled={day < earliest}
              feedback={day === selected ? 'fade' : 'tint'}
              onPress={() => onSelect(day)}
              style={[styles.cell, styles.day, day === selected && styles.selected]}
            >
              <Text weight="medium" color={day === selected ? 'onNavy' : 'text'}>
                {Number(day.slice(8))}
              </Text>
            </Touchable>
          ) : (
            <View key={index} style={styles.cell} />
          ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { width: '100%', maxWidth: 380, alignSelf: 'center' },
  month: { textTransform: 'capitalize' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%' },
  day: {
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  selected: { backgroundColor: colors.navy },
});
