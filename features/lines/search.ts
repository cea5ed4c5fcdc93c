import uniqBy from 'lodash/uniqBy';

import { weakMemo } from '@/lib/weak-memo';
import type { Line } from '@domain/line';
import { foldText } from '@domain/text';

type Searchable = Pick<Line, 'label' | 'msisdn'>;

const DIALLED = /^[\s+().-]*\d[\d\s+().,;-]*$/;
// A one-line field turns a pasted column's line breaks into spaces, which numbers hold as well.
// So a number is told from its neighbour by its shape: with 380 or 0, or bare as 50 123 45 67.
const WHOLE_NUMBER =
  /([+(]*\b(?:(?:(?:00)?3[ -]?8[ (.-]*)?0(?:[ ().-]*\d){9}|[3-9]\d[ ).-]*\d{3}(?:[ .-]?\d\d){2})\b)/;
/** Fewer digits than this beside a word belong to a label, as in "Courier 14". */
const NUMBER_PART = /\d{4}/;
/** Takes in 3,80501E+11, which is what a spreadsheet makes of a number. */
const NUMBER_AMONG_WORDS = /[+(]*\d(?:[ ().,E+-]*\d){4,}/g;

function plain(text: string): string {
  // Contacts apps wrap numbers in invisible marks, and word processors change spaces and dashes.
  return text
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(/\p{Zs}/gu, ' ');
}

const digitsOf = (text: string): string => text.replace(/\D/g, '').replace(/^00(?=380)/, '');

function msisdnOf(entry: string): string {
  return `+${digitsOf(entry).replace(/^0?(?=[1-9]\d{8}$)/, '380')}`;
}

function nameKey(text: string): string {
  // People leave the apostrophe out, and type a Latin i where a keyboard has no Ukrainian one.
  return foldText(plain(text)).replaceAll("'", '').replaceAll('і', 'i');
}

const labelKey = weakMemo((line: Searchable) => nameKey(line.label ?? ''));

/** Does ahead of time the work that the first search would have to do. */
export function prepareSearch(lines: readonly Searchable[]): void {
  lines.forEach(labelKey);
}

/** What stands between whole numbers: mistyped ones count, a header or a column of names does not. */
function brokenNumbers(text: string): string[] {
  return text
    .split(/[;\t\r\n]|,\s/)
    .map((piece) => piece.replace(/^[\s,]+|[\s,]+$/g, ''))
    .flatMap((piece) => (DIALLED.test(piece) ? piece : (piece.match(NUMBER_AMONG_WORDS) ?? [])));
}

/** The entries of a list of numbers, as typed. Empty if the text is not such a list. */
export function listedNumbers(text: string): string[] {
  const pieces = plain(text).split(WHOLE_NUMBER);
  const entries = pieces.flatMap((piece, index) => (index % 2 ? piece : brokenNumbers(piece)));
  return pieces.length > 1 && entries.length > 1 ? uniqBy(entries, msisdnOf) : [];
}

/** The entries of a list that are none of these lines' numbers. */
export function unknownNumbers(lines: readonly Searchable[], entries: string[]): string[] {
  const known = new Set(lines.map((line) => line.msisdn));
  return entries.filter((entry) => !known.has(msisdnOf(entry)));
}

function matcher(text: string): (line: Searchable) => boolean {
  const listed = new Set(listedNumbers(text).map(msisdnOf));
  if (listed.size > 0) return (line) => listed.has(line.msisdn);

  const typed = nameKey(text);
  // A lone + or bracket is the start of a number, and must not empty the list for a moment.
  if (DIALLED.test(typed) || /^[+(]$/.test(typed)) {
    const digits = digitsOf(typed);
    return (line) => line.msisdn.includes(digits) || labelKey(line).includes(typed);
  }

  const words = typed.split(' ').map((word) => ({ word, dialled: NUMBER_PART.test(word) }));
  return (line) =>
    words.every(
      ({ word, dialled }) =>
        labelKey(line).includes(word) || (dialled && line.msisdn.includes(word)),
    );
}

/**
 * The lines that a search finds, in the order given. It takes part of a number in any spelling,
 * words of a label in any order, or a list of whole numbers.
 */
export function searchLines<Found extends Searchable>(lines: Found[], text: string): Found[] {
  return text.trim() === '' ? lines : lines.filter(matcher(text));
}
