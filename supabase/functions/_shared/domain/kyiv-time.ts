import { type Language, LOCALES } from './language.ts';

/** A Kyiv calendar day, as 2026-03-31. A month is named by its first day. */
export type Day = string;
export type Instant = Date | string | number;

// The zone's older name, since some Android systems do not know Europe/Kyiv.
const KYIV = 'Europe/Kiev';

const STYLES = {
  numericDate: { day: '2-digit', month: '2-digit', year: 'numeric' },
  date: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
  month: { month: 'long' },
  shortMonth: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof STYLES;

const formats = new Map<string, Intl.DateTimeFormat>();

/** Formats on Kyiv's clock, whatever the device's zone. A Day keeps its date. */
export function formatKyiv(at: Instant, style: DateStyle, language: Language): string {
  // Dates in figures read 31.03.2026 in both languages.
  const locale = LOCALES[style === 'numericDate' ? 'uk' : language];
  let format = formats.get(style + locale);
  if (!format) {
    format = new Intl.DateTimeFormat(locale, { ...STYLES[style], timeZone: KYIV });
    formats.set(style + locale, format);
  }
  return format.format(new Date(at)).replace(/\sр\.$/, '');
}

export function kyivDay(at: Instant): Day {
  return formatKyiv(at, 'numericDate', 'uk').split('.').reverse().join('-');
}

export function monthOf(day: Day): Day {
  return `${day.slice(0, 7)}-01`;
}

/** "1 April 00:30", with the year when it is not that of `now`. */
export function formatMoment(at: Instant, now: Instant, language: Language): string {
  const sameYear = kyivDay(at).slice(0, 4) === kyivDay(now).slice(0, 4);
  const day = formatKyiv(at, sameYear ? 'dayMonth' : 'date', language);
  return `${day} ${formatKyiv(at, 'time', language)}`;
}
