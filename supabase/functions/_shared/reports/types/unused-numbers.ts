import { nameIn } from '../../domain/catalogue.ts';
import { CATEGORY_NAMES } from '../../domain/ledger.ts';
import type { Cell } from '../../domain/report-table.ts';
import { REPORT_NAMES } from '../../domain/report-wording.ts';
import { COLUMNS, figuresOf, longestBars, money } from '../columns.ts';
import { type Column, type Definition, type Table, worded } from '../definition.ts';
import { countLines, type LineCount } from '../line-counts.ts';
import { sumOf } from '../scope.ts';

type Row = [msisdn: Cell, label: Cell, centre: Cell, account: Cell, tariffId: string, ...Cell[]];

const costOf = (counts: LineCount[]): number =>
  sumOf(counts, ({ tariffFees, serviceFees }) => tariffFees + serviceFees);

export const unusedNumbers: Definition = async (context) => {
  const { catalogue, language } = context;
  const counts = (await countLines(context)).filter(({ unused }) => unused);
  const lineCount = sumOf(counts, ({ lines }) => lines);
  const tariffName = (id: string): string => nameIn(catalogue.tariffs, id, language);

  const costs: Column[] = [
    { ...COLUMNS.tariffFee, only: 'files', total: sumOf(counts, (count) => count.tariffFees) },
    {
      ...money(CATEGORY_NAMES.services),
      only: 'files',
      total: sumOf(counts, (count) => count.serviceFees),
    },
    { ...money({ en: 'Monthly cost', uk: 'На місяць' }), total: costOf(counts) },
  ];

  const lines: Table = {
    name: REPORT_NAMES.unusedNumbers,
    columns: [
      COLUMNS.number,
      { ...COLUMNS.label, width: 18 },
      { ...COLUMNS.costCentre, width: 13 },
      { ...COLUMNS.account, only: 'files' },
      { ...COLUMNS.tariff, width: 14 },
      { ...COLUMNS.date, name: { en: 'Last use', uk: 'Остання активність' } },
      ...costs.map((column) => ({ ...column, width: 10 })),
    ],
    rowCount: lineCount,
    read: worded(context.query<Row>('unused_lines'), (row) => row.with(4, tariffName(row[4]))),
  };

  const bars = [...Map.groupBy(counts, ({ tariffId }) => tariffId)].map(([id, onTariff]) => ({
    name: tariffName(id),
    values: [costOf(onTariff)],
  }));
  return {
    figures: figuresOf([{ ...COLUMNS.numbers, total: lineCount }, ...costs]),
    chart: {
      name: { en: 'Monthly cost by tariff', uk: 'Вартість на місяць за тарифами' },
      kind: 'money',
      bars: longestBars(bars, language),
    },
    tables: [lines],
    previewed: lines,
    empty: lineCount === 0,
    notes: [
      {
        en: 'Active numbers with no use since the period began, at their fees on the cut-off date. Numbers with no data on use are left out.',
        uk: 'Активні номери, якими не користувалися від початку періоду, за цінами на дату звіту. Номери без даних про активність не враховано.',
      },
    ],
  };
};
