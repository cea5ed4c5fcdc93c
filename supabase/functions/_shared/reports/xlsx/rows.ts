import { styleIndex, type StyleName } from './styles.ts';
import { escapeText } from './xml.ts';
import type { Cell, CellKind } from '../../domain/report-table.ts';

/** A cell's XML from the end of its reference on. */
type CellWriter = (cell: string | number) => string;

const DAY_SECONDS = 86_400;
const SERIAL_OF_1970 = 25_569;

const serialOf = (seconds: number): number => seconds / DAY_SECONDS + SERIAL_OF_1970;

/** No table has more than 26 columns. */
export const columnLetter = (index: number): string => String.fromCharCode(65 + index);

function numberWriter(style: StyleName, toNumber: (cell: string | number) => number): CellWriter {
  const start = `" s="${styleIndex(style)}"><v>`;
  return (cell) => `${start}${toNumber(cell)}</v></c>`;
}

function textWriter(style: StyleName): CellWriter {
  const start = `" s="${styleIndex(style)}" t="inlineStr"><is>`;
  return (cell) => {
    const text = String(cell);
    const tag = text === text.trim() ? '<t>' : '<t xml:space="preserve">';
    return `${start}${tag}${escapeText(text)}</t></is></c>`;
  };
}

export function cellWriter(kind: CellKind, style?: StyleName): CellWriter {
  switch (kind) {
    case 'money':
      return numberWriter(style ?? kind, (kopecks) => Number(kopecks) / 100);
    case 'count':
    case 'quantity':
      return numberWriter(style ?? kind, Number);
    case 'time':
      return numberWriter(kind, (seconds) => serialOf(Number(seconds)));
    case 'month':
      return numberWriter(kind, (day) => serialOf(new Date(day).getTime() / 1000));
    default:
      return textWriter(style ?? 'text');
  }
}

/** Makes the XML of data rows, the first of which is the sheet's row `firstRow`. */
export function rowsXml(kinds: CellKind[], rows: Cell[][], firstRow: number): string {
  const columns = kinds.map((kind, index) => ({
    index,
    start: `<c r="${columnLetter(index)}`,
    write: cellWriter(kind),
    // Most values of a column repeat, and a look-up is cheaper than escaping or printing one.
    written: new Map<Cell, string>(),
  }));

  let xml = '';
  rows.forEach((row, offset) => {
    const number = String(firstRow + offset);
    xml += `<row r="${number}">`;
    for (const { index, start, write, written } of columns) {
      const cell = row[index];
      if (cell === null || cell === undefined) continue;
      let rest = written.get(cell);
      if (rest === undefined) written.set(cell, (rest = write(cell)));
      xml += start + number + rest;
    }
    xml += '</row>';
  });
  return xml;
}
