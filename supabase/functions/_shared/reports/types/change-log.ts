import {
  CHANGE_NAMES,
  OPERATION_STATE_NAMES,
  wordChange,
  type WordedFact,
} from '../../domain/change-wording.ts';
import type { Bilingual } from '../../domain/language.ts';
import type { ChangeKind, LineFacts } from '../../domain/line-facts.ts';
import type { Cell } from '../../domain/report-table.ts';
import { COLUMNS, count, figuresOf, longestBars, text } from '../columns.ts';
import { type Definition, readAll, type Table, worded } from '../definition.ts';
import { sumOf } from '../scope.ts';

const RESULT_NAMES = {
  requested: { en: 'Requested', uk: 'Замовлено' },
  done: OPERATION_STATE_NAMES.done,
  failed: OPERATION_STATE_NAMES.failed,
} satisfies Record<string, Bilingual>;
const OPERATOR: Bilingual = { en: 'Operator', uk: 'Оператор' };
const ENTRIES: Bilingual = { en: 'Entries', uk: 'Записи' };

type Result = keyof typeof RESULT_NAMES;
type CountRow = [kind: ChangeKind, result: Result, entries: number];
type Row = [
  at: Cell,
  who: string | null,
  line: [msisdn: Cell, label: Cell],
  kind: ChangeKind,
  before: LineFacts,
  after: LineFacts,
  result: Result,
  error: Cell,
];

const entriesIn = (counts: CountRow[]): number => sumOf(counts, ([, , entries]) => entries);

function listFacts(facts: WordedFact[], side: 'before' | 'after'): Cell {
  const known = facts.filter((fact) => fact[side] !== null);
  return known.map((fact) => `${fact.name}: ${fact[side]}`).join('; ') || null;
}

export const changeLog: Definition = async ({ catalogue, language, query }) => {
  const counts = await readAll(query<CountRow>('change_counts'));

  const entries: Table = {
    name: ENTRIES,
    columns: [
      COLUMNS.date,
      text({ en: 'Who', uk: 'Хто' }, 16),
      COLUMNS.number,
      { ...COLUMNS.label, width: 18, only: 'files' },
      text({ en: 'Change', uk: 'Зміна' }, 18),
      { ...text({ en: 'Before', uk: 'Було' }, 26), only: 'files' },
      { ...text({ en: 'After', uk: 'Стало' }, 26), only: 'files' },
      text({ en: 'Result', uk: 'Результат' }, 12),
      { ...text({ en: 'Reason for failure', uk: 'Причина відмови' }, 18), only: 'files' },
    ],
    rowCount: entriesIn(counts),
    read: worded(query<Row>('changes'), ([at, who, line, kind, before, after, result, error]) => {
      const facts = wordChange({ before, after }, catalogue, language);
      return [
        at,
        who ?? OPERATOR[language],
        ...line,
        CHANGE_NAMES[kind][language],
        listFacts(facts, 'before'),
        listFacts(facts, 'after'),
        RESULT_NAMES[result][language],
        error,
      ];
    }),
  };

  const byResult = Object.entries(RESULT_NAMES).map(([result, name]) => ({
    ...count(name),
    total: entriesIn(counts.filter((row) => row[1] === result)),
  }));
  const bars = [...Map.groupBy(counts, ([kind]) => kind)].map(([kind, ofKind]) => ({
    name: CHANGE_NAMES[kind][language],
    values: [entriesIn(ofKind)],
  }));

  return {
    figures: figuresOf([...byResult, { ...count(ENTRIES), total: entries.rowCount }]),
    chart: {
      name: { en: 'Entries by kind of change', uk: 'Записи за видами змін' },
      kind: 'count',
      bars: longestBars(bars, language),
    },
    tables: [entries],
    previewed: entries,
    empty: entries.rowCount === 0,
    notes: [
      {
        en: 'The log covers changes to numbers. A change that the operator confirms has two entries: its request and its result. Numbers and labels are as at the cut-off.',
        uk: 'Журнал охоплює зміни номерів. Зміна, яку підтверджує оператор, має два записи: замовлення й результат. Номери й абонентів показано на час звіту.',
      },
    ],
  };
};
