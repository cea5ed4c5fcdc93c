import { formatAccountNumber } from './account.ts';
import { formatKyiv, monthOf } from './kyiv-time.ts';
import type { Bilingual, Language } from './language.ts';
import { formatCount } from './money.ts';
import { type Period, shiftDays, shiftMonths } from './period.ts';
import { formatPhone } from './phone.ts';
import { formatMonth } from './report-table.ts';
import type { Coverage, ReportOptions, ReportType } from './report.ts';

// Screens, files and mail word a report from here.

export const REPORT_NAMES: Record<ReportType, Bilingual> = {
  balances: { en: 'Account balances', uk: 'Баланси рахунків' },
  register: { en: 'Company register', uk: 'Реєстр компанії' },
  itemisedBill: { en: 'Itemised bill', uk: 'Деталізований рахунок' },
  payments: { en: 'Payments', uk: 'Платежі' },
  costAllocation: { en: 'Cost allocation', uk: 'Розподіл витрат' },
  unusedNumbers: { en: 'Unused numbers', uk: 'Номери без активності' },
  changeLog: { en: 'Change log', uk: 'Журнал змін' },
};

export const COST_CENTRE_BASIS_NAMES: Record<ReportOptions['costCentres'], Bilingual> = {
  posted: { en: 'As posted', uk: 'На дату нарахування' },
  assigned: { en: 'As assigned now', uk: 'Як призначено зараз' },
};

export const REPORT_WORDS = {
  allAccounts: { en: 'All accounts', uk: 'Усі рахунки' },
  accounts: { en: 'Accounts', uk: 'Рахунки' },
  numbers: { en: 'Numbers', uk: 'Номери' },
  costCentres: { en: 'Cost centres', uk: 'Центри витрат' },
  period: { en: 'Period', uk: 'Період' },
  author: { en: 'Prepared by', uk: 'Автор' },
  cutOff: { en: 'Data cut-off', uk: 'Дані станом на' },
  kyivTime: { en: 'Kyiv time', uk: 'київський час' },
  part: { en: 'Part', uk: 'Частина' },
  provisional: { en: 'Provisional', uk: 'Попередній' },
  provisionalNote: {
    en: 'Provisional: this period is not fully billed yet, so more charges may follow.',
    uk: 'Попередній звіт: період ще не закрито, тож нарахування можуть додатися.',
  },
  empty: {
    en: 'There is nothing to report for this period.',
    uk: 'За цей період немає даних.',
  },
} satisfies Record<string, Bilingual>;

const QUARTERS = ['I', 'II', 'III', 'IV'];

export function spellPeriod({ from, to }: Period): string {
  return [...new Set([from, to])].map((day) => formatKyiv(day, 'numericDate', 'uk')).join(' – ');
}

/** "December 2026", "Q4 2026" or "2026" where it is exactly that, and otherwise its dates. */
export function namePeriod(period: Period, language: Language): string {
  const { from, to } = period;
  const year = from.slice(0, 4);
  const monthIndex = Number(from.slice(5, 7)) - 1;
  const isWhole = (months: number): boolean =>
    from === monthOf(from) &&
    monthIndex % months === 0 &&
    shiftDays(to, 1) === shiftMonths(from, months);

  if (isWhole(1)) return formatMonth(from, language);
  if (isWhole(3)) {
    const quarter = monthIndex / 3;
    return { en: `Q${quarter + 1} ${year}`, uk: `${QUARTERS[quarter]} квартал ${year}` }[language];
  }
  return isWhole(12) ? { en: year, uk: `${year} рік` }[language] : spellPeriod(period);
}

export function nameCoverage(
  { accountNumbers, lineCount, msisdn }: Coverage,
  language: Language,
): string {
  const counted = (name: Bilingual, count: number): string =>
    `${name[language]}: ${formatCount(count, language)}`;
  if (msisdn) return formatPhone(msisdn);
  if (lineCount > 0) return counted(REPORT_WORDS.numbers, lineCount);
  if (accountNumbers.length > 2) return counted(REPORT_WORDS.accounts, accountNumbers.length);
  return accountNumbers.map(formatAccountNumber).join(', ') || REPORT_WORDS.allAccounts[language];
}
