import fc from 'fast-check';

import { formatKyiv } from '@domain/kyiv-time';

import { day, instant } from './times';
import { code, groupedCode, money, phone, quantity } from './values';

const READERS = { day, instant, code, groupedCode, money, phone, quantity };

test.each([
  ['money', '1 234,50 грн', {}, 123_450],
  ['money', '150.0000', {}, 15_000],
  ['money', '1,234', { decimal: 'point' }, 123_400],
  ['money', '1,230', { decimal: 'comma' }, 123],
  ['money', '(25.50)', {}, -2550],
  ['money', '25,50-', {}, -2550],
  ['code', '2950 0417', {}, '2950 0417'],
  ['code', '61.000.101', { decimal: 'point' }, '61.000.101'],
  ['quantity', '0,125', {}, 0.125],
  ['quantity', '30 720', {}, 30_720],
  ['quantity', '1,234', { decimal: 'comma' }, 1.234],
  ['quantity', '1,234', { decimal: 'point' }, 1234],
  ['groupedCode', '8938 0990 0000 0000 0010', {}, '89380990000000000010'],
  ['phone', '501234567', {}, '+380501234567'],
  ['day', '1.3.26', {}, '2026-03-01'],
  ['day', '3/31/2026', {}, '2026-03-31'],
  ['day', '01/02/2026', { slashDates: 'month-first' }, '2026-01-02'],
  ['instant', '01.03.2026', {}, '2026-03-01T00:00:00+02:00'],
  ['instant', '01.04.2026 0:30', {}, '2026-04-01T00:30:00+03:00'],
  ['instant', '25.10.2026 03:30', {}, '2026-10-25T03:30:00+03:00'],
  ['instant', '3/31/2026 12:05 am', {}, '2026-03-31T00:05:00+03:00'],
  ['instant', '2026-03-31 21:00:00.5+00', {}, '2026-03-31T21:00:00.5+00:00'],
])('%s reads %s %j', (reader, cell, notation, value) => {
  expect(READERS[reader](cell, notation)).toBe(value);
});

test.each([
  ['money', '1,234', '--decimal'],
  ['money', '1.2345', 'two decimals'],
  ['money', '1.23E+05', 'two decimals'],
  ['money', '(-25.50)', 'two decimals'],
  ['code', '61000101.0', 'formatted as a number'],
  ['code', '61,000,101', 'formatted as a number'],
  ['code', '61.000.101', 'formatted as a number'],
  ['code', '61\u00A0000\u00A0101', 'formatted as a number'],
  ['quantity', '1.234', '--decimal'],
  ['groupedCode', '8,93810E+19', 'cut'],
  ['day', '01/02/2026', '--slash-dates'],
  ['day', '26-03-01', 'Expected a date'],
  ['day', '30.02.2026', 'Expected a date'],
  ['instant', '46082.5', 'Expected a date'],
  ['instant', '29.03.2026 03:30', 'skip this hour'],
])('%s refuses %s', (reader, cell, message) => {
  expect(() => READERS[reader](cell, {})).toThrow(message);
});

test("any time written off Kyiv's clock reads back as that time", () => {
  const onKyivClock = (at) =>
    `${formatKyiv(at, 'numericDate', 'uk')} ${formatKyiv(at, 'time', 'uk')}`;
  const dates = fc.date({ min: new Date('2001'), max: new Date('2035'), noInvalidDate: true });
  fc.assert(
    fc.property(dates, (at) => {
      expect(onKyivClock(instant(onKyivClock(at), {}))).toBe(onKyivClock(at));
    }),
  );
});
