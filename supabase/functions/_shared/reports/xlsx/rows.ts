import type { ByteBuffer } from '../byte-buffer.ts';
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

/** Returns a function that appends a cell's XML, from the end of its reference on, to `output`. */
function createCellAppender(output: ByteBuffer, kind: CellKind): (cell: string | number) => void {
  const writeCell = cellWriter(kind);
  // Timestamps seldom repeat, so they are not cached.
  if (kind === 'time') return (cell) => output.appendLatin1(writeCell(cell));

  const encoder = new TextEncoder();
  const encodedCells = new Map<Cell, Uint8Array>();
  return (cell) => {
    let bytes = encodedCells.get(cell);
    if (!bytes) {
      bytes = encoder.encode(writeCell(cell));
      encodedCells.set(cell, bytes);
    }
    output.appendBytes(bytes);
  };
}

/** Appends the XML of `rows` to `output`. `firstRowNumber` is the sheet row of `rows[0]`. */
export function appendRows(
  output: ByteBuffer,
  kinds: CellKind[],
  rows: Cell[][],
  firstRowNumber: number,
): void {
  const columns = kinds.map((kind, index) => ({
    index,
    tagStart: `<c r="${columnLetter(index)}`,
    appendCell: createCellAppender(output, kind),
  }));

  rows.forEach((row, rowIndex) => {
    const rowNumber = String(firstRowNumber + rowIndex);
    output.appendLatin1(`<row r="${rowNumber}">`);
    for (const { index, tagStart, appendCell } of columns) {
      const cell = row[index];
      if (cell === null || cell === undefined) continue;
      output.appendLatin1(tagStart);
      output.appendLatin1(rowNumber);
      appendCell(cell);
    }
    output.appendLatin1('</row>');
  });
}
