import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import {
  hasCutDigits,
  isFormulaError,
  overflowsHeader,
  type Table,
  type TableRow,
} from '@/lib/tables';
import type { Line } from '@domain/line';
import { parseMoney } from '@domain/money';
import { type Notes, notesSchema, type NotesRequest } from '@domain/notes';
import { parsePhone } from '@domain/phone';

import { type Field, type Mapping, NOTE_FIELDS, type NoteField } from './columns';

export type KnownLine = Pick<Line, 'id' | Field>;

export interface Cause {
  /** Worded under `errors`. */
  code: string;
  /** The cell at fault, where it is one cell. */
  cell?: { field: Field; text: string };
  otherRow?: number;
}

export interface BadRow {
  row: number;
  /** As it stands in the file. */
  number: string;
  causes: Cause[];
}

export interface RowChange {
  row: number;
  line: KnownLine;
  /** Only what differs from the line. */
  notes: Notes;
}

export interface Plan {
  changes: RowChange[];
  badRows: BadRow[];
  /** Rows that say what is already so. */
  unchanged: number;
}

interface ReadRow extends BadRow {
  line: KnownLine | undefined;
  notes: Notes;
}

/** The note that a cell holds, or the code of what is wrong with it. */
function readNote(field: NoteField, text: string): Notes | string {
  if (isFormulaError(text)) return 'import_formula_failed';
  const money = field === 'monthlyLimit' ? parseMoney(text) : null;
  if (money && 'error' in money) return money.error;
  const { data, error } = notesSchema.safeParse({ [field]: money?.amount ?? text });
  return error?.issues[0]?.message ?? { ...data };
}

function numberFault(text: string, msisdn: string | null): string {
  if (!text) return 'import_no_number';
  if (hasCutDigits(text)) return 'import_digits_cut';
  return msisdn ? 'import_unknown_number' : 'invalid_phone';
}

function readRows(table: Table, mapping: Mapping, lines: KnownLine[]): ReadRow[] {
  const byNumber = new Map(lines.map((line) => [line.msisdn, line]));

  return table.rows.map((source: TableRow) => {
    const textOf = (field: Field): string => source.cells[mapping[field] ?? -1] ?? '';
    const number = textOf('msisdn');
    if (source.otherHeaderRow) {
      const causes = [{ code: 'import_other_header', otherRow: source.otherHeaderRow }];
      return { row: source.number, number, line: undefined, notes: {}, causes };
    }
    const msisdn = byNumber.has(number) ? number : parsePhone(number);
    const line = byNumber.get(msisdn ?? '');
    const causes: Cause[] = line ? [] : [{ code: numberFault(number, msisdn) }];
    if (overflowsHeader(table, source)) causes.push({ code: 'import_extra_cells' });

    const notes: Notes = {};
    for (const field of NOTE_FIELDS.filter(textOf)) {
      const text = textOf(field);
      const note = readNote(field, text);
      if (typeof note === 'string') causes.push({ code: note, cell: { field, text } });
      else Object.assign(notes, note);
    }
    return { row: source.number, number, line, notes, causes };
  });
}

/** What importing the table would do. Each of its rows is a change, a bad row or unchanged. */
export function planImport(table: Table, mapping: Mapping, lines: KnownLine[]): Plan {
  const rows = readRows(table, mapping, lines);
  const changes: RowChange[] = [];

  for (const [first, ...repeats] of Object.values(groupBy(rows, (row) => row.line?.id))) {
    if (!first?.line) continue;
    const { row, line, notes } = first;
    const rival = repeats.find((it) => !isEqual(it.notes, notes));
    if (rival) {
      for (const each of [first, ...repeats]) {
        const otherRow = isEqual(each.notes, notes) ? rival.row : row;
        each.causes.push({ code: 'import_repeated_number', otherRow });
      }
    }
    const differing = NOTE_FIELDS.filter((field) => field in notes && notes[field] !== line[field]);
    if (first.causes.length === 0 && differing.length > 0) {
      changes.push({ row, line, notes: pick(notes, differing) });
    }
  }

  const badRows = rows.filter((row) => row.causes.length > 0);
  return { changes, badRows, unchanged: rows.length - changes.length - badRows.length };
}

/** `seen` is what the preview showed: the server saves nothing if any of it has changed since. */
export function toRequest(fileName: string, changes: RowChange[]): NotesRequest {
  return {
    kind: 'import',
    fileName,
    rows: changes.map(({ line, notes }) => ({
      lineId: line.id,
      notes,
      seen: pick(line, NOTE_FIELDS),
    })),
  };
}
