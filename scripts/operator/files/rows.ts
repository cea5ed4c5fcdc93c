import get from 'lodash/get';
import set from 'lodash/set';
import type { z } from 'zod';

import { headingKey, isFormulaError } from '@/lib/tables';

import { InputError, plainMessage } from '../errors';
import type { FileKind } from './kinds';
import type { Notation, ValueReader } from './values';

export type Fields = Record<string, unknown>;

export interface Column {
  name: string;
  /** The field that it fills, as bankDetails.iban. */
  path: string;
  read: ValueReader;
  /** Its place in the file, or -1. */
  index: number;
}

export interface Fault {
  path: string;
  message: string;
}

export const REQUIRED = 'Needs a value';

// How databases export a missing value.
const BLANKS = ['', 'NULL', 'null', '\\N'];

export function locateColumns({ columns, paths }: FileKind, headings: string[]): Column[] {
  const keys = headings.map(headingKey);
  return Object.entries(columns).map(([name, read]) => ({
    name,
    path: paths?.[name] ?? name,
    read,
    index: keys.indexOf(headingKey(name)),
  }));
}

/** The column behind a field, or behind an item of it such as services.2. */
export function columnAt(columns: Column[], path: string): Column | undefined {
  return columns.find((column) => `${path}.`.startsWith(`${column.path}.`));
}

function toFaults(issue: z.core.$ZodIssue, fields: Fields): Fault[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((path) => ({ path, message: 'Must be blank in a row of this type' }));
  }
  const path = issue.path.join('.');
  const isMissing = issue.code !== 'custom' && get(fields, path) === undefined;
  return [{ path, message: isMissing ? REQUIRED : plainMessage(issue.message) }];
}

/** Makes the function that turns a row's cells into the API's fields and checks them. */
export function rowReader(
  kind: FileKind,
  columns: Column[],
  notation: Notation,
  defaults: Fields,
): (cells: string[]) => { fields: Fields; faults: Fault[] } {
  const present = columns.filter((column) => column.index >= 0);
  const sets = Object.entries(kind.sets ?? {}).filter(([field]) =>
    present.some((column) => column.path.split('.')[0] === field),
  );

  return (cells) => {
    const fields = { ...defaults };
    for (const [field, none] of sets) fields[field] = none();

    const unread: Fault[] = [];
    for (const { path, read, index } of present) {
      const cell = cells[index] ?? '';
      try {
        if (isFormulaError(cell)) throw new InputError('A formula has failed here');
        if (!BLANKS.includes(cell)) set(fields, path, read(cell, notation));
      } catch (error) {
        if (!(error instanceof InputError)) throw error;
        unread.push({ path, message: error.message });
      }
    }

    const broken = (kind.row.safeParse(fields).error?.issues ?? [])
      .flatMap((issue) => toFaults(issue, fields))
      .filter(({ path }) => !unread.some((fault) => fault.path === path));
    return { fields, faults: [...unread, ...broken] };
  };
}
