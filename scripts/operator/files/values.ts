import { hasCutDigits, headingKey } from '@/lib/tables';
import { parseMoney } from '@domain/money';
import { parsePhone } from '@domain/phone';

import { InputError } from '../errors';

/** What the user has said about values that could be read in two ways. */
export interface Notation {
  decimal?: 'comma' | 'point';
  slashDates?: 'day-first' | 'month-first';
}

/** Turns a cell that is not blank into the API's value, or throws an InputError. */
export type ValueReader<Value = unknown> = (cell: string, notation: Notation) => Value;

export function refuse(message: string): never {
  throw new InputError(message);
}

const TWO_READINGS = 'Could be thousands or decimals. Pass --decimal comma or --decimal point';

export const text: ValueReader<string> = (cell) => cell;

// 61000101.0 or 61,000,101 would be stored as a second account beside 61000101.
const FORMATTED_NUMBER = /^(\d+[.,]00?|\d{1,3}([,\u00A0\u202F]\d{3})+)$/;
const GROUPED_BY_POINTS = /^\d{1,3}(\.\d{3})+$/;

export const code: ValueReader<string> = (cell, { decimal }) => {
  if (hasCutDigits(cell)) {
    refuse("The spreadsheet has cut this number's digits. Export the column as text");
  }
  if (FORMATTED_NUMBER.test(cell) || (decimal !== 'point' && GROUPED_BY_POINTS.test(cell))) {
    refuse('This identifier is formatted as a number. Export the column as text');
  }
  return cell;
};

/** An ICCID, IBAN or tax code, which people write in groups. */
export const groupedCode: ValueReader<string> = (cell, notation) =>
  code(cell, notation).replace(/[\s-]/g, '').toUpperCase();

export const phone: ValueReader = (cell, notation) =>
  parsePhone(code(cell, notation)) ?? refuse('Expected a phone number, as 050 123 45 67');

export const list: ValueReader = (cell) =>
  cell.split(/[,;|\n]/).flatMap((item) => item.trim() || []);

function withoutGroups(cell: string, { decimal }: Notation): string {
  if (!decimal) return cell;
  return cell.replace(decimal === 'comma' ? /\.(?=\d{3}\b)/g : /,(?=\d{3}\b)/g, '');
}

/** Hryvnias in a file, kopecks in the API. */
export const money: ValueReader = (cell, notation) => {
  // Databases export 150.0000. Three decimals are safe to shorten only once the mark is known.
  const padding = notation.decimal ? /([.,]\d\d)0+$/ : /([.,]\d\d)00+$/;
  // Accounting systems write a negative amount as (25.50) or 25.50-.
  const signed = cell.replace(/^\((.+)\)$|^(.+)-$/, '-$1$2');
  const parsed = parseMoney(withoutGroups(signed, notation).replace(padding, '$1'));
  if ('amount' in parsed) return parsed.amount;
  return refuse(
    parsed.error === 'ambiguous_amount' && !notation.decimal
      ? TWO_READINGS
      : 'Expected hryvnias with at most two decimals, as 1234.50 or -25,50',
  );
};

export const quantity: ValueReader = (cell, notation) => {
  if (!notation.decimal && /^-?[1-9]\d{0,2}[.,]\d{3}$/.test(cell)) refuse(TWO_READINGS);
  const plain = withoutGroups(cell, notation)
    .replace(/\s(?=\d{3}\b)/g, '')
    .replace(',', '.')
    .replace('−', '-');
  return /^[+-]?\d*\.?\d+$/.test(plain) ? Number(plain) : refuse('Expected a number, as 1234.5');
};

/** One of the API's words, in any case and spacing: "Top-up" is topup. */
export function oneOf(options: readonly string[]): ValueReader {
  const byKey = new Map(options.map((option) => [headingKey(option), option]));
  return (cell) => byKey.get(headingKey(cell)) ?? refuse(`Expected one of ${options.join(', ')}`);
}

export const yesOrNo: ValueReader = (cell) => {
  if (/^(true|t|yes|y|1|так|істина)$/i.test(cell)) return true;
  return /^(false|f|no|n|0|ні|хибність)$/i.test(cell) ? false : refuse('Expected yes or no');
};
