import type { Bilingual } from '../../domain/language.ts';
import { CATEGORY_NAMES, type LedgerCategory } from '../../domain/ledger.ts';
import type { ReportOptions } from '../../domain/report.ts';
import {
  AGREES_WITH,
  byCategory,
  COLUMNS,
  figuresOf,
  longestBars,
  taxCells,
  taxColumns,
  text,
} from '../columns.ts';
import { type Definition, listed, readAll, type Table } from '../definition.ts';
import { addUp, addUpBy, chargesIn } from '../scope.ts';

type Centre = string | null;
type Row = [
  posted: Centre,
  assigned: Centre,
  LedgerCategory,
  number,
  number,
  number,
  number,
  number,
];

const CENTRE = text(COLUMNS.costCentre.name, 26);
const UNASSIGNED: Bilingual = { en: 'Unassigned', uk: 'Не розподілено' };

const BASIS_NOTES: Record<ReportOptions['costCentres'], Bilingual> = {
  posted: {
    en: 'Cost centres as posted: a charge counts where its number belonged at the time.',
    uk: 'Центри витрат на дату нарахування: суму віднесено туди, де номер був тоді.',
  },
  assigned: {
    en: 'Cost centres as assigned now: a charge counts where its number belongs at the cut-off.',
    uk: 'Центри витрат, як призначено зараз: суму віднесено туди, де номер є на час звіту.',
  },
};
const UNASSIGNED_NOTE: Bilingual = {
  en: 'Unassigned holds numbers with no cost centre, and account-level charges.',
  uk: 'У рядку «Не розподілено» — номери без центру витрат і нарахування на рівні рахунків.',
};

export const costAllocation: Definition = async ({ ledger, language, options, query }) => {
  const bill = addUp(chargesIn(ledger));
  const { compare } = new Intl.Collator(language);
  const byCentre = ({ centre: a }: { centre: Centre }, { centre: b }: { centre: Centre }): number =>
    Number(a === null) - Number(b === null) || compare(a ?? '', b ?? '');
  const nameOf = (centre: Centre): string => centre ?? UNASSIGNED[language];

  const parts = (await readAll(query<Row>('cost_centres'))).map(
    ([posted, assigned, category, net, vat, levy, amount, count]) => {
      const centre = { posted, assigned }[options.costCentres];
      return { centre, category, net, vat, levy, amount, count };
    },
  );
  const centres = addUpBy([...parts, { centre: null, ...addUp([]) }], 'centre').sort(byCentre);

  const totals: Table = {
    name: { en: 'By cost centre', uk: 'За центрами витрат' },
    columns: [CENTRE, ...taxColumns(bill)],
    ...listed(centres.map((sums) => [nameOf(sums.centre), ...taxCells(sums)])),
  };
  const categories: Table = {
    name: { en: 'By cost centre and category', uk: 'За центрами й категоріями' },
    columns: [CENTRE, COLUMNS.category, ...taxColumns(bill)],
    grouped: 1,
    ...listed(
      addUpBy(parts, 'centre', 'category')
        .sort((a, b) => byCentre(a, b) || byCategory(a, b))
        .map((sums) => [
          nameOf(sums.centre),
          CATEGORY_NAMES[sums.category][language],
          ...taxCells(sums),
        ]),
    ),
  };

  const bars = centres.map(({ centre, amount }) => ({ name: nameOf(centre), values: [amount] }));
  return {
    figures: figuresOf(taxColumns(bill)),
    chart: {
      name: { en: 'Spend by cost centre', uk: 'Витрати за центрами' },
      kind: 'money',
      bars: longestBars(bars, language),
    },
    tables: [totals, categories],
    previewed: totals,
    empty: bill.count === 0,
    notes: [BASIS_NOTES[options.costCentres], UNASSIGNED_NOTE],
    agreement: AGREES_WITH.bill,
  };
};
