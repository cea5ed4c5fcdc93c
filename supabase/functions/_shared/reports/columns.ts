import type { Chart, Column, Content } from './definition.ts';
import { type Scope, sumOf, type Sums } from './scope.ts';
import { FACT_NAMES } from '../domain/change-wording.ts';
import type { Bilingual, Language } from '../domain/language.ts';
import { type LedgerCategory, ledgerCategorySchema } from '../domain/ledger.ts';
import { REPORT_WORDS } from '../domain/report-wording.ts';

// The parts that several definitions are made of.

const MAX_BARS = 10;
const REST: Bilingual = { en: 'All others', uk: 'Решта' };

export const text = (name: Bilingual, width: number): Column => ({ name, kind: 'text', width });
export const money = (name: Bilingual): Column => ({ name, kind: 'money', width: 12 });
export const count = (name: Bilingual): Column => ({ name, kind: 'count', width: 10 });

export const COLUMNS = {
  number: { name: FACT_NAMES.msisdn, kind: 'phone', width: 16 },
  label: text(FACT_NAMES.label, 22),
  costCentre: { ...text(FACT_NAMES.costCentre, 16), only: 'files' },
  account: { name: FACT_NAMES.accountNumber, kind: 'account', width: 11 },
  tariff: text(FACT_NAMES.tariffId, 16),
  tariffFee: money({ en: 'Tariff fee', uk: 'Абонплата' }),
  numbers: count(REPORT_WORDS.numbers),
  month: { name: { en: 'Month', uk: 'Місяць' }, kind: 'month', width: 15 },
  date: { name: { en: 'Date', uk: 'Дата' }, kind: 'time', width: 16 },
  category: text({ en: 'Category', uk: 'Категорія' }, 19),
  net: money({ en: 'Net', uk: 'Без податків' }),
  vat: money({ en: 'VAT', uk: 'ПДВ' }),
  levy: money({ en: 'Levy', uk: 'Збір до ПФ' }),
  total: money({ en: 'Total', uk: 'Разом' }),
} satisfies Record<string, Column>;

export const ACCOUNT_LEVEL: Bilingual = { en: 'Account-level', uk: 'На рівні рахунків' };

export const AGREES_WITH = {
  balances: { en: 'Agrees with account balances', uk: 'Збігається з балансами рахунків' },
  bill: { en: 'Agrees with the itemised bill', uk: 'Збігається з деталізованим рахунком' },
} satisfies Record<string, Bilingual>;

export function taxColumns({ net, vat, levy, amount }: Sums): Column[] {
  return [
    { ...COLUMNS.net, total: net },
    { ...COLUMNS.vat, total: vat },
    { ...COLUMNS.levy, total: levy },
    { ...COLUMNS.total, total: amount },
  ];
}

export const taxCells = ({ net, vat, levy, amount }: Sums): number[] => [net, vat, levy, amount];

/** The columns' totals as a report's figures. The last is the main one, unless `main` says. */
export function figuresOf(columns: Column[], main = columns.at(-1)): Content['figures'] {
  return columns.map((column) => ({
    name: column.name,
    kind: column.kind === 'money' ? 'money' : 'count',
    value: column.total ?? 0,
    main: column === main,
  }));
}

export const accountNumberAt = (scope: Scope, index: number): string =>
  scope.accounts[index]?.accountNumber ?? '';

export function byCategory(a: { category: LedgerCategory }, b: typeof a): number {
  const order = ledgerCategorySchema.options;
  return order.indexOf(a.category) - order.indexOf(b.category);
}

/** The longest bars first, with those that do not fit as one. */
export function longestBars(bars: Chart['bars'], language: Language): Chart['bars'] {
  const sorted = bars.toSorted((a, b) => Math.max(...b.values) - Math.max(...a.values));
  if (sorted.length <= MAX_BARS) return sorted;
  const rest = sorted.splice(MAX_BARS - 1);
  const values = rest[0]?.values.map((_, index) => sumOf(rest, (bar) => bar.values[index] ?? 0));
  return [...sorted, { name: REST[language], values: values ?? [] }];
}
