import maxBy from 'lodash/maxBy';

import { hasCutDigits, headingKey, type Table, type TableShape } from '@/lib/tables';
import { FACT_NAMES } from '@domain/change-wording';
import { parsePhone } from '@domain/phone';

export const NOTE_FIELDS = ['label', 'costCentre', 'monthlyLimit'] as const;
export const FIELDS = ['msisdn', ...NOTE_FIELDS] as const;
export type NoteField = (typeof NOTE_FIELDS)[number];
export type Field = (typeof FIELDS)[number];

/** The index of the column that each field is read from. */
export type Mapping = Partial<Record<Field, number>>;

export interface FileColumn {
  index: number;
  heading: string;
  /** Its first values. */
  samples: string[];
}

const SAMPLE_ROWS = 50;
const MAX_COLUMNS = 100;

/** After the app's own names for a field, and from the most to the least likely. */
const OTHER_NAMES: Record<Field, string> = {
  msisdn: `phone number, mobile number, msisdn, mobile, mobile phone, phone, telephone, tel,
    номер телефону, мобільний номер, мобільний, мобільний телефон, телефон, тел`,
  label: `full name, employee name, employee, user, subscriber, holder, name,
    ПІБ, співробітник, працівник, користувач, підпис, імʼя, назва`,
  costCentre: 'cost center, department, division, підрозділ, відділ, департамент',
  monthlyLimit: 'monthly limit, spending limit, місячний ліміт, ліміт на місяць, ліміт витрат',
};

function keysOf(field: Field): string[] {
  return [...Object.values(FACT_NAMES[field]), ...OTHER_NAMES[field].split(',')].map(headingKey);
}

const KNOWN_KEYS = new Set(FIELDS.flatMap(keysOf));

const looksLikePhone = (cell: string): boolean => hasCutDigits(cell) || parsePhone(cell) !== null;

export const IMPORT_SHAPE: TableShape = {
  isHeading: (text) => KNOWN_KEYS.has(headingKey(text)),
  isValue: looksLikePhone,
};

export function columnsOf({ headings, rows }: Table): FileColumn[] {
  const top = rows.slice(0, SAMPLE_ROWS);
  return Array.from({ length: MAX_COLUMNS }, (_, index) => ({
    index,
    heading: headings[index] ?? '',
    samples: top.flatMap((row) => row.cells[index] || []),
  })).filter(({ heading, samples }) => heading || samples.length > 0);
}

export function guessMapping(table: Table): Mapping {
  const columns = columnsOf(table);
  const named = (field: Field): FileColumn[] =>
    keysOf(field).flatMap((key) => columns.filter((it) => headingKey(it.heading) === key));
  const phoneCount = (column: FileColumn): number => column.samples.filter(looksLikePhone).length;

  // "Number" often heads a count of rows, so the column has to hold phone numbers too.
  const numbers =
    named('msisdn').find(phoneCount) ??
    maxBy(columns.filter(phoneCount), phoneCount) ??
    named('msisdn')[0];
  const mapping: Mapping = { msisdn: numbers?.index };
  for (const field of NOTE_FIELDS) {
    mapping[field] = named(field).find((column) => column !== numbers)?.index;
  }
  return mapping;
}

/** A column feeds one field, so choosing it takes it from another. */
export function withColumn(mapping: Mapping, field: Field, index: number | undefined): Mapping {
  const former = FIELDS.find((other) => mapping[other] === index);
  return { ...mapping, ...(former && { [former]: undefined }), [field]: index };
}

export function mappedNotes(mapping: Mapping): NoteField[] {
  return NOTE_FIELDS.filter((field) => mapping[field] !== undefined);
}

export function isUsable(mapping: Mapping): boolean {
  return mapping.msisdn !== undefined && mappedNotes(mapping).length > 0;
}
