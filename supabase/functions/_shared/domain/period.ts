import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { startOfQuarter } from 'date-fns/startOfQuarter';
import { z } from 'zod';

import { type Day, monthOf } from './kyiv-time.ts';

const toDay = (date: Date): Day => formatISO(date, { representation: 'date' });

export const shiftDays = (day: Day, count: number): Day => toDay(addDays(parseISO(day), count));
export const shiftMonths = (day: Day, count: number): Day => toDay(addMonths(parseISO(day), count));

export const daySchema = z.iso
  .date('invalid_date')
  .refine((day) => day >= '2000-01-01' && day < '2100-01-01', 'invalid_date');

/** Both ends are included. */
export interface Period {
  from: Day;
  to: Day;
}

export function periodError({ from, to }: Period): 'period_reversed' | 'period_too_long' | null {
  if (from > to) return 'period_reversed';
  // Compared as text, so that 29 February has an anniversary between the 28th and 1 March.
  const anniversary = `${Number(from.slice(0, 4)) + 1}${from.slice(4)}`;
  return to < anniversary ? null : 'period_too_long';
}

export const periodSchema = z
  .object({ from: daySchema, to: daySchema })
  .superRefine((period, context) => {
    const message = periodError(period);
    if (message) context.addIssue({ code: 'custom', message, path: ['to'] });
  });

/** A typed date: day first as in Ukraine (1.3.2026, 01/03/26, 01032026), or 2026-03-01. */
export function parseDay(text: string): Day | null {
  const parts = text
    .trim()
    .replace(/^(\d{2})(\d{2})(\d{4})$/, '$1.$2.$3')
    .split(/[\s.,/-]+/);
  if (parts.length !== 3) return null;
  const [year = '', month = '', day = ''] = parts[0]?.length === 4 ? parts : parts.reverse();
  const century = year.length === 2 ? '20' : '';
  const iso = `${century}${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return daySchema.safeParse(iso).data ?? null;
}

export const PERIOD_PRESETS = [
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'lastYear',
  'last12Months',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

const monthsBefore = (day: Day, count: number): Period => ({
  from: shiftMonths(day, -count),
  to: shiftDays(day, -1),
});

export function presetPeriod(preset: PeriodPreset, today: Day): Period {
  switch (preset) {
    case 'thisMonth':
      return { from: monthOf(today), to: today };
    case 'lastMonth':
      return monthsBefore(monthOf(today), 1);
    case 'lastQuarter':
      return monthsBefore(toDay(startOfQuarter(parseISO(today))), 3);
    case 'lastYear':
      return monthsBefore(`${today.slice(0, 4)}-01-01`, 12);
    case 'last12Months':
      return { from: shiftDays(shiftMonths(today, -12), 1), to: today };
  }
}

export function presetOf(period: Period, today: Day): PeriodPreset | undefined {
  return PERIOD_PRESETS.find((preset) => {
    const { from, to } = presetPeriod(preset, today);
    return from === period.from && to === period.to;
  });
}

/** The calendar month that starts on `month`, ending no later than `today`. */
export function getMonthPeriod(month: Day, today: Day): Period {
  const lastDay = shiftDays(shiftMonths(month, 1), -1);
  return { from: month, to: lastDay < today ? lastDay : today };
}
