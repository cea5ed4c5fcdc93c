import CalendarDays from 'lucide-react-native/icons/calendar';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';

import { useToday } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import type { Day } from '@domain/kyiv-time';
import { parseDay } from '@domain/period';

import { Column, IconButton } from '../ui';
import { Calendar } from './Calendar';
import { TextField, PUNCTUATED_NUMBER_KEYBOARD } from './TextField';

/** Reads what a DateField holds. */
export const typedDaySchema = z.string().transform(parseDay).pipe(z.string('invalid_date'));

interface DateFieldProps {
  label: string;
  /** As typed. */
  value: string;
  onChange: (text: string) => void;
  error?: string;
  earliest?: Day;
}

/** One date, typed or picked from a calendar. */
export function DateField({ earliest, onChange, ...field }: DateFieldProps): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const today = useToday();
  const [picking, setPicking] = useState(false);
  return (
    <Column gap="sm">
      <TextField
        {...field}
        placeholder={t('period.pattern')}
        keyboardType={PUNCTUATED_NUMBER_KEYBOARD}
        onChangeText={onChange}
        accessory={
          <IconButton
            icon={CalendarDays}
            size={18}
            label={t('period.calendar', { name: field.label })}
            aria-expanded={picking}
            onPress={() => setPicking(!picking)}
          />
        }
      />
      {picking && (
        <Calendar
          selected={parseDay(field.value) ?? today}
          earliest={earliest}
          onSelect={(day) => {
            onChange(format.date(day, 'numericDate'));
            setPicking(false);
          }}
        />
      )}
    </Column>
  );
}
