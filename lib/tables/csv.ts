import orderBy from 'lodash/orderBy';
import { parse } from 'papaparse';

import { Refusal } from '@domain/refusal';

import { filledCount, HEADER_WITHIN, toRow, toTable } from './header';
import { checkRowCount } from './limits';
import type { Table, TableLimits, TableRow, TableShape } from './types';

// The comma comes last, so that it loses a tie: it is also Ukraine's decimal mark.
const SEPARATORS = ['\t', ';', '|', ','] as const;
const SAMPLE_LENGTH = 20_000;

function decode(bytes: Uint8Array): string {
  try {
    const text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
    if (!text.includes('\0')) return text;
  } catch {
    // Refused below, as binary data is.
  }
  throw new Refusal(422, 'table_not_utf8');
}

/** The one that reveals a header. Papa Parse's own guess is misled by titles and decimal commas. */
function chooseSeparator(sample: string, shape: TableShape): string {
  const trials = SEPARATORS.map((delimiter) => {
    const { data } = parse<string[]>(sample, { delimiter, newline: '\n' });
    const rows = data.flatMap((values, index) => toRow(values, index) ?? []);
    return {
      delimiter,
      recognised: toTable(null, rows, shape).recognised,
      splitRows: rows.filter((row) => filledCount(row) > 1).length,
    };
  });
  return orderBy(trials, ['recognised', 'splitRows'], ['desc', 'desc'])[0]?.delimiter ?? ',';
}

/** Papa Parse sees a quoted value only when no space stands before it. */
function closeUpQuotes(text: string, separator: string): string {
  const quoted = `(^|[${separator}]) *("[^"]*(?:""[^"]*)*") *(?=[${separator}]|$)`;
  return / "|" /.test(text) ? text.replace(new RegExp(quoted, 'gm'), '$1$2') : text;
}

export function readCsv(bytes: Uint8Array, shape: TableShape, limits: TableLimits): Table {
  const text = decode(bytes).replace(/\r\n?/g, '\n');
  const delimiter = chooseSeparator(text.trimStart().slice(0, SAMPLE_LENGTH), shape);
  const rows: TableRow[] = [];
  let index = 0;
  parse<string[]>(closeUpQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    step({ data, errors }) {
      // An open quote swallows the rows after it, so nothing past it can be trusted.
      if (errors.length > 0) throw new Refusal(422, 'table_open_quote', { row: index + 1 });
      const row = toRow(data, index++);
      if (row) checkRowCount(rows.push(row) - HEADER_WITHIN, limits);
    },
  });
  return toTable(null, rows, shape);
}
