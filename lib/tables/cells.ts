import { foldText } from '@domain/text';

import type { Table, TableRow } from './types';

const ROUNDED_NUMBER = /^\+?\d([.,]\d+)?e\+\d+$/i;
const FORMULA_ERROR = /^#(N\/A|Н\/Д|[A-ZА-ЯІЇЄ'/0]{3,12}[!?]|#{3,})$/;

/** A heading as it is compared: "Monthly limit, UAH", monthly_limit and monthlyLimit are one. */
export function headingKey(heading: string): string {
  return foldText(heading)
    .replace(/[\s,(_]+(uah|грн)[.)]*$/, '')
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** A long number that a spreadsheet has rounded, as 3,80501E+11. Its last digits are gone. */
export const hasCutDigits = (cell: string): boolean => ROUNDED_NUMBER.test(cell);

/** What a failed formula leaves in place of a value, as #N/A. */
export const isFormulaError = (cell: string): boolean => FORMULA_ERROR.test(cell);

/** An unquoted separator inside a value, as in 250,50, has pushed the row past its header. */
export function overflowsHeader({ sheet, headings }: Table, { cells }: TableRow): boolean {
  return sheet === null && headings.length > 0 && cells.slice(headings.length).some(Boolean);
}
