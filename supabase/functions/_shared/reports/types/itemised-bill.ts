import { CATEGORY_NAMES, type LedgerCategory } from '../../domain/ledger.ts';
import type { Cell } from '../../domain/report-table.ts';
import {
  ACCOUNT_LEVEL,
  accountNumberAt,
  AGREES_WITH,
  byCategory,
  COLUMNS,
  figuresOf,
  longestBars,
  taxCells,
  taxColumns,
  text,
} from '../columns.ts';
import { type Column, type Definition, joined, listed, type Table, worded } from '../definition.ts';
import { countLines } from '../line-counts.ts';
import { addUp, addUpBy, chargesIn, sumOf } from '../scope.ts';

type ChargeRow = [
  msisdn: Cell,
  label: Cell,
  costCentre: Cell,
  postedAt: Cell,
  account: number,
  category: LedgerCategory,
  description: Cell,
  quantity: Cell,
  unit: Cell,
  net: Cell,
  vat: Cell,
  levy: Cell,
  amount: Cell,
  usedAt: Cell,
  ref: Cell,
];
type CategoryRow = [msisdn: Cell, label: Cell, category: LedgerCategory, ...sums: Cell[]];

const DESCRIPTION = text({ en: 'Description', uk: 'Опис' }, 26);
const QUANTITY: Column = { name: { en: 'Quantity', uk: 'Кількість' }, kind: 'quantity', width: 9 };
const UNIT = text({ en: 'Unit', uk: 'Од.' }, 5);
const inSheet = (column: Column): Column => ({ ...column, only: 'xlsx' });

export const itemisedBill: Definition = async (context) => {
  const { language, accountLevel, query } = context;
  const charges = chargesIn(context.ledger);
  const bill = addUp(charges);
  const ofLines = addUp(charges, accountLevel);
  const categories = addUpBy(charges, 'category');
  const lineCount = sumOf(await countLines(context), ({ charged, lines }) => (charged ? lines : 0));
  const nameOf = (category: LedgerCategory): string => CATEGORY_NAMES[category][language];

  const summary: Table = {
    name: { en: 'By account and category', uk: 'За рахунками й категоріями' },
    columns: [COLUMNS.account, COLUMNS.category, ...taxColumns(bill)],
    grouped: 1,
    ...listed(
      addUpBy(charges, 'account', 'category')
        .sort((a, b) => a.account - b.account || byCategory(a, b))
        .map((sums) => [
          accountNumberAt(context, sums.account),
          nameOf(sums.category),
          ...taxCells(sums),
        ]),
    ),
  };

  const byNumber: Table = {
    name: { en: 'By number', uk: 'За номерами' },
    columns: [COLUMNS.number, COLUMNS.label, COLUMNS.costCentre, ...taxColumns(ofLines)],
    rowCount: lineCount,
    read: query('line_totals'),
  };

  const byNumberAndCategory: Table = {
    name: { en: 'By number and category', uk: 'За номерами й категоріями' },
    columns: [COLUMNS.number, COLUMNS.label, COLUMNS.category, ...taxColumns(ofLines)],
    grouped: 2,
    rowCount: sumOf(categories, ({ count }) => Math.min(count, lineCount)),
    estimated: true,
    read: worded(query<CategoryRow>('line_categories'), ([msisdn, label, category, ...sums]) => [
      msisdn,
      label,
      nameOf(category),
      ...sums,
    ]),
  };

  const ofAccounts: Table = {
    name: { en: 'Account-level charges', uk: 'Нарахування на рівні рахунків' },
    columns: [
      COLUMNS.date,
      COLUMNS.account,
      COLUMNS.category,
      DESCRIPTION,
      ...taxColumns(accountLevel),
    ],
    rowCount: accountLevel.count,
    read: worded(
      query<ChargeRow>('account_charges'),
      ([, , , postedAt, account, category, description, , , net, vat, levy, amount]) => [
        postedAt,
        accountNumberAt(context, account),
        nameOf(category),
        description,
        net,
        vat,
        levy,
        amount,
      ],
    ),
  };

  const wordCharge = (row: ChargeRow): Cell[] =>
    (row as Cell[]).toSpliced(4, 2, accountNumberAt(context, row[4]), nameOf(row[5]));
  // On a page, a row with no number or label reads as one more charge of the line above it.
  const noLine = context.format === 'pdf' ? ACCOUNT_LEVEL[language] : null;

  const detail: Table = {
    name: { en: 'All charges', uk: 'Усі нарахування' },
    columns: [
      COLUMNS.number,
      COLUMNS.label,
      inSheet(COLUMNS.costCentre),
      COLUMNS.date,
      inSheet(COLUMNS.account),
      COLUMNS.category,
      DESCRIPTION,
      QUANTITY,
      UNIT,
      ...taxColumns(bill),
      inSheet({ ...COLUMNS.date, name: { en: 'Time of use', uk: 'Час використання' } }),
      inSheet({ name: { en: 'Reference', uk: 'Ідентифікатор' }, kind: 'code', width: 30 }),
    ],
    grouped: 2,
    rowCount: bill.count,
    read: joined(
      worded(query<ChargeRow>('line_charges'), wordCharge),
      worded(query<ChargeRow>('account_charges'), (row) => wordCharge(row).with(1, noLine)),
    ),
  };

  const withDetail = context.format === 'xlsx' || context.options.withDetail;
  const bars = categories.map((sums) => ({ name: nameOf(sums.category), values: [sums.amount] }));
  return {
    figures: figuresOf(taxColumns(bill)),
    chart: {
      name: { en: 'Charges by category', uk: 'Нарахування за категоріями' },
      kind: 'money',
      bars: longestBars(bars, language),
    },
    tables: [summary, ofAccounts, byNumber, byNumberAndCategory, ...(withDetail ? [detail] : [])],
    previewed: lineCount > 1 ? byNumber : summary,
    empty: bill.count === 0,
    agreement: context.coverage.lineCount === 0 ? AGREES_WITH.balances : undefined,
  };
};
