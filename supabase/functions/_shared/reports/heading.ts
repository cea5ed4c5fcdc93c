import type { Content } from './definition.ts';
import type { Scope } from './scope.ts';
import { formatKyiv } from '../domain/kyiv-time.ts';
import type { Bilingual, Language } from '../domain/language.ts';
import { currencyName } from '../domain/money.ts';
import type { Figure } from '../domain/report-table.ts';
import {
  nameCoverage,
  namePeriod,
  REPORT_NAMES,
  REPORT_WORDS,
  spellPeriod,
} from '../domain/report-wording.ts';

export const BRAND = 'Liniya';

export const FILE_WORDS = {
  ...REPORT_WORDS,
  company: { en: 'Company', uk: 'Компанія' },
  taxCode: { en: 'Tax code', uk: 'Код ЄДРПОУ' },
  summary: { en: 'Summary', uk: 'Підсумок' },
  contents: { en: 'Rows on each sheet', uk: 'Рядків на аркушах' },
  total: { en: 'Total', uk: 'Разом' },
  notInvoice: { en: 'This is not a tax invoice.', uk: 'Це не податкова накладна.' },
  units: {
    en: 'Amounts are in UAH, and dates in Kyiv time.',
    uk: 'Суми вказано в гривнях, дати — за київським часом.',
  },
  wholeTotals: {
    en: 'This report is in parts. Its totals are for all of them.',
    uk: 'Звіт поділено на частини. Підсумки наведено за всі частини разом.',
  },
  overleaf: { en: 'continued', uk: 'продовження' },
  continued: { en: 'It continues in the next part.', uk: 'Продовження — у наступній частині.' },
  lastPart: { en: 'This is the last part.', uk: 'Це остання частина.' },
} satisfies Record<string, Bilingual>;

/** What every file says about itself, in the report's language. */
export interface Heading {
  title: string;
  subtitle: string;
  /** The last is the list of accounts, which can be long. */
  facts: [name: string, value: string][];
  figures: Figure[];
  /** What a reader must not miss: that the period is empty, or not fully billed. */
  warnings: string[];
  notes: string[];
}

/** Which of a report's files this is. */
export interface Part {
  number: number;
  last: boolean;
}

export function formatCutOff({ createdAt, language }: Scope): string {
  return `${formatKyiv(createdAt, 'numericDate', language)} ${formatKyiv(createdAt, 'time', language)}`;
}

export function headingOf(scope: Scope, content: Content): Heading {
  const { language, period, coverage } = scope;
  const inKyiv = (when: string): string => `${when}, ${FILE_WORDS.kyivTime[language]}`;
  const facts: [Bilingual, string][] = [
    [FILE_WORDS.company, scope.companyName],
    [FILE_WORDS.taxCode, scope.taxCode],
    [FILE_WORDS.author, scope.author],
    [FILE_WORDS.period, inKyiv(spellPeriod(period))],
    [FILE_WORDS.cutOff, inKyiv(formatCutOff(scope))],
    [FILE_WORDS.accounts, scope.accounts.map((account) => account.accountNumber).join(', ')],
  ];
  const warnings = [
    content.empty && FILE_WORDS.empty,
    scope.provisional && FILE_WORDS.provisionalNote,
  ];
  return {
    title: REPORT_NAMES[scope.type][language],
    subtitle: `${namePeriod(period, language)} · ${nameCoverage(coverage, language)}`,
    facts: facts.map(([name, value]) => [name[language], value]),
    figures: content.figures.map(({ name, ...figure }) => {
      const unit = figure.main && figure.kind === 'money' ? `, ${currencyName(language)}` : '';
      return { ...figure, name: name[language] + unit };
    }),
    warnings: warnings.flatMap((warning) => (warning ? warning[language] : [])),
    notes: content.notes?.map((note) => note[language]) ?? [],
  };
}

/** Null for a report that is one file. */
export function wordPart(
  { number, last }: Part,
  language: Language,
): { name: string; note: string } | null {
  if (number === 1 && last) return null;
  const ending = last ? FILE_WORDS.lastPart : FILE_WORDS.continued;
  return {
    name: `${FILE_WORDS.part[language]} ${number}`,
    note: `${FILE_WORDS.wholeTotals[language]} ${ending[language]}`,
  };
}
