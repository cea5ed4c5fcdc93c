import { readFileSync, statSync } from 'node:fs';

import pick from 'lodash/pick';
import truncate from 'lodash/truncate';

import {
  checkFileSize,
  headingKey,
  overflowsHeader,
  readTables,
  type Table,
  type TableLimits,
  type TableRow,
} from '@/lib/tables';
import { Refusal } from '@domain/refusal';

import { explain, InputError } from '../errors';
import type { FeedFile } from './find';
import {
  type Column,
  columnAt,
  type Fault,
  type Fields,
  locateColumns,
  REQUIRED,
  rowReader,
} from './rows';
import type { Notation } from './values';

/** One file is in memory at a time, so a ledger of any length loads as several. */
export const FILE_LIMITS: TableLimits = { megabytes: 100, unpackedMegabytes: 250, rows: 500_000 };
const MAX_PROBLEMS = 20;

export interface ReadOptions extends Notation {
  ignoreExtraColumns?: boolean;
  /** For lines whose row does not say. */
  readAt?: string;
}

/** A CSV file, or one sheet of a workbook. */
export interface Feed {
  name: string;
  rows: { source: TableRow; fields: Fields }[];
  /** Says where in the file a fault is. */
  describe: (source: TableRow, fault: Fault) => string;
}

async function openTables({ path, kind }: FeedFile): Promise<Table[]> {
  const known = new Set(Object.keys(kind.columns).map(headingKey));
  const isHeading = (text: string): boolean => known.has(headingKey(text));
  try {
    checkFileSize(statSync(path).size, FILE_LIMITS);
    return await readTables(readFileSync(path), { isHeading }, FILE_LIMITS);
  } catch (error) {
    throw error instanceof Refusal ? new InputError(`${path}: ${explain(error)}`) : error;
  }
}

// A misspelt heading would otherwise drop its whole column without a word.
function headerProblems({ headings }: Table, columns: Column[], options: ReadOptions): string[] {
  return headings.flatMap((heading, index) => {
    const column = columns.find(({ name }) => headingKey(name) === headingKey(heading));
    if (column) return column.index === index ? [] : `The column "${heading}" appears twice.`;
    if (!heading || options.ignoreExtraColumns) return [];
    const unused = columns.filter((it) => it.index < 0).map((it) => it.name);
    const advice = unused.length > 0 ? `Rename it (${unused.join(', ')})` : 'Remove it';
    return `The column "${heading}" is unknown. ${advice}, or pass --ignore-extra-columns.`;
  });
}

function toFeed({ path, kind }: FeedFile, table: Table, options: ReadOptions): Feed {
  const name = table.sheet === null ? path : `${path}, sheet "${table.sheet}"`;
  const columns = locateColumns(kind, table.headings);

  const describe: Feed['describe'] = ({ number, cells }, { path: field, message }) => {
    const column = columnAt(columns, field);
    const index = column?.index ?? -1;
    const heading = table.headings[index] ?? column?.name ?? field;
    if (index < 0 && message === REQUIRED) {
      const otherwise = field === 'readAt' ? ', or pass --read-at' : '';
      return `${name}: Add the column "${heading}"${otherwise}.`;
    }
    const found = cells[index] ? ` (found "${truncate(cells[index], { length: 60 })}")` : '';
    return `${name}, row ${number}, column "${heading}": ${message}${found}.`;
  };

  const problems = new Set(headerProblems(table, columns, options).map((it) => `${name}: ${it}`));
  const defaults = 'readAt' in kind.columns ? pick(options, 'readAt') : {};
  const readRow = rowReader(kind, columns, options, defaults);
  const firstRows = new Map<unknown, number>();
  const rows: Feed['rows'] = [];

  for (const source of table.rows) {
    if (problems.size >= MAX_PROBLEMS) {
      problems.add(`${name}: Not checked from row ${source.number} on.`);
      break;
    }
    if (source.otherHeaderRow) {
      problems.add(
        `${name}, row ${source.otherHeaderRow}: Is a second, different header. Move its table to another file or sheet.`,
      );
      continue;
    }
    if (overflowsHeader(table, source)) {
      problems.add(
        `${name}, row ${source.number}: Has more cells than the header. Quote values that hold the separator.`,
      );
      continue;
    }
    const { fields, faults } = readRow(source.cells);
    const key = fields[kind.key];
    const first = firstRows.get(key);
    if (first) faults.push({ path: kind.key, message: `Repeats row ${first}` });
    else if (key) firstRows.set(key, source.number);
    for (const fault of faults) problems.add(describe(source, fault));
    rows.push({ source, fields });
  }

  if (problems.size > 0) throw new InputError([...problems].join('\n'));
  return { name, rows, describe };
}

/** Every sheet that has the kind's key column, checked. Throws an InputError that lists problems. */
export async function readFeeds(file: FeedFile, options: ReadOptions): Promise<Feed[]> {
  const { key, columns } = file.kind;
  const tables = (await openTables(file)).filter(({ headings }) =>
    headings.map(headingKey).includes(headingKey(key)),
  );
  if (tables.length === 0) {
    throw new InputError(
      `${file.path}: Found no header with the column "${key}". The columns are ${Object.keys(columns).join(', ')}.`,
    );
  }
  return tables.map((table) => toFeed(file, table, options));
}
