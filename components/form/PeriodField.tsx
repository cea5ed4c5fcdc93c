import CalendarDays from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useToday } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { type Day, formatKyiv } from '@domain/kyiv-time';
import {
  parseDay,
  type Period,
  PERIOD_PRESETS,
  periodError,
  presetOf,
  presetPeriod,
} from '@domain/period';

import { ChipChoice, Column, IconButton, Row, Text } from '../ui';
import { Calendar } from './Calendar';
import { TextField, PUNCTUATED_NUMBER_KEYBOARD } from './TextField';

type End = keyof Period;
const ENDS: End[] = ['from', 'to'];
/** Below this window height, a calendar under the presets and both fields opens off screen. */
const MIN_FULL_FORM_HEIGHT = 700;

interface PeriodFieldProps {
  /** The field keeps what is typed. To set it afresh, give it a new `key`. */
  initial: Period;
  /** Null while what is typed is not a valid period. */
  onChange: (period: Period | null) => void;
  earliest?: Day;
}

const spell = (day: Day): string => formatKyiv(day, 'numericDate', 'uk');
const spellBoth = ({ from, to }: Period): Period => ({ from: spell(from), to: spell(to) });

function readTyped(typed: Period): Period | null {
  const [from, to] = [parseDay(typed.from), parseDay(typed.to)];
  return from && to ? { from, to } : null;
}

/** A period by preset, typed dates or calendar. */
export function PeriodField({ initial, onChange, earliest = '' }: PeriodFieldProps): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const today = useToday();
  const [typed, setTyped] = useState(spellBoth(initial));
  const [typing, setTyping] = useState<End | null>(null);
  const [picking, setPicking] = useState<End | null>(null);
  const { height } = useWindowDimensions();
  const isCollapsed = picking !== null && height < MIN_FULL_FORM_HEIGHT;
  const visibleEnds = isCollapsed ? [picking] : ENDS;

  function problemWith(period: Period): string | null {
    if (period.from < earliest) return t('period.tooEarly', { date: spell(earliest) });
    const code = periodError(period);
    return code && format.error(code);
  }

  function edit(change: Partial<Period>): void {
    const next = { ...typed, ...change };
    const period = readTyped(next);
    setTyped(next);
    setPicking(null);
    onChange(period && !problemWith(period) ? period : null);
  }

  const period = readTyped(typed);
  const problem = period && problemWith(period);
  const presets = PERIOD_PRESETS.filter((preset) => presetPeriod(preset, today).from >= earliest);

  return (
    <Column gap="sm">
      {!isCollapsed && (
        <ChipChoice
          label={t('period.title')}
          options={presets.map((value) => ({ value, label: t(`period.${value}`) }))}
          value={period ? presetOf(period, today) : undefined}
          onChange={(preset) => edit(spellBoth(presetPeriod(preset, today)))}
        />
      )}
      <Row top wrap gap="md">
        {visibleEnds.map((end) => (
          <TextField
            key={end}
            label={t(`period.${end}`)}
            value={typed[end]}
            placeholder={t('period.pattern')}
            keyboardType={PUNCTUATED_NUMBER_KEYBOARD}
            error={
              typing === end || parseDay(typed[end]) ? undefined : format.error('invalid_date')
            }
            onChangeText={(text) => edit({ [end]: text })}
            onFocus={() => setTyping(end)}
            onBlur={() => setTyping(null)}
            accessory={
              <IconButton
                icon={CalendarDays}
                size={18}
                label={t('period.calendar', { name: t(`period.${end}`) })}
                aria-expanded={picking === end}
                onPress={() => setPicking(picking === end ? null : end)}
              />
            }
            style={styles.end}
          />
        ))}
      </Row>
      {problem && (
        <Text role="alert" variant="caption" color="danger">
          {problem}
        </Text>
      )}
      {picking && (
        <Calendar
          key={picking}
          selected={parseDay(typed[picking]) ?? today}
          earliest={earliest}
          onSelect={(day) => edit({ [picking]: spell(day) })}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  end: { flexGrow: 1, flexBasis: 156 },
});
