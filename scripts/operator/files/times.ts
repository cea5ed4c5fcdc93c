import memoize from 'lodash/memoize';

import { type Day, formatKyiv } from '@domain/kyiv-time';
import { parseDay } from '@domain/period';

import { refuse, type ValueReader } from './values';

const DAY = /^(\d{4}([-./])\d\d?\2\d\d?|\d\d?([./])\d\d?\3\d\d|\d\d?([-./])\d\d?\4\d{4})$/;
const SLASH_DAY = /^(\d\d?)\/(\d\d?)\//;
const MOMENT =
  /^([\d./-]+)(?:(?:T|,?\s+)(\d\d?):([0-5]\d)(?::([0-5]\d(?:\.\d+)?))?\s*([AP]M)?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i;
const KYIV_OFFSETS = ['+03:00', '+02:00'];

export const day: ValueReader<Day> = (cell, { slashDates }) => {
  const date = cell.replace(/[T ]0?0:00(:00)?$/, '');
  const dayFirst = DAY.test(date) ? parseDay(date) : null;
  const monthFirst = SLASH_DAY.test(date) ? parseDay(date.replace(SLASH_DAY, '$2/$1/')) : dayFirst;
  if (!slashDates && dayFirst && monthFirst && dayFirst !== monthFirst) {
    refuse('Could be day or month first. Pass --slash-dates day-first or month-first');
  }
  const readings = { 'day-first': dayFirst, 'month-first': monthFirst };
  const read = slashDates ? readings[slashDates] : (dayFirst ?? monthFirst);
  return read ?? refuse('Expected a date, as 31.03.2026 or 2026-03-31');
};

/** The hour that autumn repeats is taken as the first: Kyiv's day and clock read the same in both. */
const kyivOffset = memoize((dayAndHour: string) =>
  KYIV_OFFSETS.find((offset) =>
    formatKyiv(`${dayAndHour}:00${offset}`, 'time', 'en').startsWith(dayAndHour.slice(-2)),
  ),
);

/** A time is Kyiv's unless it names its zone. A date alone is its midnight. */
export const instant: ValueReader<string> = (cell, notation) => {
  const [, date, hours = '0', minutes = '00', seconds = '00', half, zone] =
    MOMENT.exec(cell.toUpperCase()) ?? [];
  if (!date || Number(hours) > (half ? 12 : 23)) {
    refuse('Expected a time, as 31.03.2026 18:00 or 2026-03-31T15:00:00Z');
  }
  const hour = half ? (Number(hours) % 12) + (half === 'PM' ? 12 : 0) : Number(hours);
  const dayAndHour = `${day(date, notation)}T${String(hour).padStart(2, '0')}`;
  const offset =
    zone?.replace('UTC', 'Z').replace(/^(.\d\d):?(\d\d)?$/, (_, h, m = '00') => `${h}:${m}`) ??
    kyivOffset(dayAndHour) ??
    refuse("Kyiv's clocks skip this hour for summer time");
  return `${dayAndHour}:${minutes}:${seconds}${offset}`;
};
