import { isBlockId, nameIn } from '../../domain/catalogue.ts';
import { FACT_NAMES, HELD_STATUS_NAMES } from '../../domain/change-wording.ts';
import { SIM_TYPE_NAMES, type SimType } from '../../domain/line.ts';
import type { Cell } from '../../domain/report-table.ts';
import {
  ACCOUNT_LEVEL,
  AGREES_WITH,
  COLUMNS,
  figuresOf,
  longestBars,
  money,
  text,
} from '../columns.ts';
import { type Column, type Definition, listed, type Table, worded } from '../definition.ts';
import { formatCutOff } from '../heading.ts';
import { countLines, type LineCount } from '../line-counts.ts';
import { addUp, chargesIn, sumOf } from '../scope.ts';

type Row = [
  msisdn: Cell,
  label: Cell,
  costCentre: Cell,
  account: Cell,
  tariffId: string,
  fee: Cell,
  status: LineCount['status'],
  simType: SimType,
  iccid: Cell,
  serviceIds: string[],
  limit: Cell,
  spend: Cell,
];

const inFiles = (column: Column): Column => ({ ...column, only: 'files' });

// Import finds number, label, cost centre and limit by these headers.
const LINE_COLUMNS: Column[] = [
  COLUMNS.number,
  { ...COLUMNS.label, width: 18 },
  { ...COLUMNS.costCentre, width: 14 },
  inFiles(COLUMNS.account),
  { ...COLUMNS.tariff, width: 14 },
  inFiles({ ...COLUMNS.tariffFee, width: 10 }),
  text(FACT_NAMES.status, 13),
  inFiles(text(FACT_NAMES.simType, 12)),
  inFiles({ name: FACT_NAMES.iccid, kind: 'code', width: 22 }),
  inFiles(text({ en: 'Services', uk: 'Послуги' }, 16)),
  inFiles(text({ en: 'Blocks', uk: 'Заборони' }, 14)),
  inFiles({ ...money(FACT_NAMES.monthlyLimit), width: 9 }),
];

const linesIn = (counts: LineCount[]): number => sumOf(counts, ({ lines }) => lines);

export const register: Definition = async (context) => {
  const { catalogue, language, accountLevel } = context;
  const counts = await countLines(context);
  const bill = addUp(chargesIn(context.ledger)).amount;
  const numbers = { ...COLUMNS.numbers, total: linesIn(counts) };
  const spend = { ...money({ en: 'Spend', uk: 'Витрати' }), total: bill - accountLevel.amount };

  const listServices = (ids: string[]): Cell =>
    ids.map((id) => nameIn(catalogue.services, id, language)).join(', ') || null;

  const lines: Table = {
    name: numbers.name,
    columns: [...LINE_COLUMNS, spend],
    rowCount: numbers.total,
    read: worded(
      context.query<Row>('register'),
      ([msisdn, label, centre, account, tariffId, fee, status, sim, iccid, services, ...sums]) => [
        msisdn,
        label,
        centre,
        account,
        nameIn(catalogue.tariffs, tariffId, language),
        fee,
        HELD_STATUS_NAMES[status][language],
        SIM_TYPE_NAMES[sim][language],
        iccid,
        listServices(services.filter((id) => !isBlockId(id))),
        listServices(services.filter(isBlockId)),
        ...sums,
      ],
    ),
  };

  const byStatus: Table = {
    name: { en: 'By status', uk: 'За статусами' },
    columns: [text(FACT_NAMES.status, 24), numbers],
    ...listed(
      Object.entries(HELD_STATUS_NAMES).flatMap(([status, name]) => {
        const held = linesIn(counts.filter((count) => count.status === status));
        return held > 0 ? [[name[language], held]] : [];
      }),
    ),
  };

  const tariffBars = [...Map.groupBy(counts, ({ tariffId }) => tariffId)].map(([id, held]) => ({
    name: nameIn(catalogue.tariffs, id, language),
    values: [linesIn(held)],
  }));
  const asOf = formatCutOff(context);

  return {
    figures: figuresOf([
      numbers,
      { ...spend, name: { en: 'Spend of numbers', uk: 'Витрати номерів' } },
      { ...money(ACCOUNT_LEVEL), total: accountLevel.amount },
      { ...COLUMNS.total, total: bill },
    ]),
    chart: {
      name: { en: 'Numbers by tariff', uk: 'Номери за тарифами' },
      kind: 'count',
      bars: longestBars(tariffBars, language),
    },
    // A workbook's filter counts by status, and its one data sheet is the one that import reads.
    tables: context.format === 'pdf' ? [byStatus, lines] : [lines],
    previewed: lines,
    empty: numbers.total === 0 && accountLevel.count === 0,
    notes: [
      {
        en: `Each number is shown as it was on ${asOf}. Its spend is for the period.`,
        uk: `Стан кожного номера показано на ${asOf}, а витрати — за період.`,
      },
    ],
    agreement: AGREES_WITH.bill,
  };
};
