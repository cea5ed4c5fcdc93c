import fc from 'fast-check';

import { formatKyiv, formatMoment, kyivDay } from './kyiv-time.ts';
import {
  getMonthPeriod,
  parseDay,
  PERIOD_PRESETS,
  periodError,
  presetPeriod,
  shiftDays,
} from './period.ts';

const days = fc.integer({ min: 0, max: 9000 }).map((count) => shiftDays('2020-01-01', count));

test.each([
  ['2025-01-01', '2025-12-31', null],
  ['2025-01-01', '2026-01-01', 'period_too_long'],
  ['2024-02-29', '2025-02-28', null],
  ['2024-02-29', '2025-03-01', 'period_too_long'],
  ['2025-05-05', '2025-05-05', null],
  ['2025-05-06', '2025-05-05', 'period_reversed'],
])('%s to %s gives %s', (from, to, error) => {
  expect(periodError({ from, to })).toBe(error);
});

test('every preset is a valid period that has begun, on any day', () => {
  fc.assert(
    fc.property(days, fc.constantFrom(...PERIOD_PRESETS), (today, preset) => {
      const period = presetPeriod(preset, today);
      expect(periodError(period)).toBeNull();
      expect(period.to <= today).toBe(true);
    }),
    {
      examples: [
        ['2024-02-29', 'last12Months'],
        ['2025-02-28', 'last12Months'],
      ],
    },
  );
});

test.each(['1.3.2026', '01/03/26', '01032026', '2026-03-01', ' 1 3 2026 '])(
  '%j is 1 March',
  (typed) => {
    expect(parseDay(typed)).toBe('2026-03-01');
  },
);

test.each(['31.02.2026', '03/31/2026', '1.3', '01.03.202', 'soon'])('%j is not a date', (typed) => {
  expect(parseDay(typed)).toBeNull();
});

test('a date as shown reads back as itself', () => {
  fc.assert(
    fc.property(days, (day) => {
      expect(parseDay(formatKyiv(day, 'numericDate', 'en'))).toBe(day);
    }),
  );
});

test('days and times are those of Kyiv', () => {
  expect(kyivDay('2026-03-31T20:59:59Z')).toBe('2026-03-31');
  expect(kyivDay('2026-03-31T21:00:00Z')).toBe('2026-04-01');
  expect(formatMoment('2026-03-31T21:30:00Z', '2026-06-01', 'en')).toBe('1 April 00:30');
  expect(formatMoment('2026-03-31T21:30:00Z', '2027-06-01', 'uk')).toBe('1 квітня 2026 00:30');
});

test.each([
  ['2024-02-01', '2024-02-29'],
  ['2024-03-01', '2024-03-09'],
])('on 2024-03-09, the period of month %s ends on %s', (month, expectedEnd) => {
  expect(getMonthPeriod(month, '2024-03-09')).toEqual({ from: month, to: expectedEnd });
});
