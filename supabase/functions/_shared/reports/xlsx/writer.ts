import { Buffer } from 'node:buffer';

import { createZip, deflateStretch, type Digest, NO_TEXT } from './archive.ts';
import { ByteBuffer } from '../byte-buffer.ts';
import { appendRows } from './rows.ts';
import { dataSheetEnd, dataSheetStart, summarySheet } from './sheets.ts';
import { sheetPath, workbookFiles } from './workbook.ts';
import { FILE_WORDS, headingOf, type Part } from '../heading.ts';
import type { Batch } from '../reader.ts';
import { sumOf } from '../scope.ts';
import type { Writer, WriterSetup } from '../writer.ts';

const BATCH_ROWS = 5000;
/** A step's work is measured in XML, since rows differ in length. This is about 20,000 charges. */
const STEP_BYTES = 14_000_000;
const STEP_MS = 10_000;
const PART_ROWS = 500_000;
/** The step that assembles a part holds all of it in memory. */
const PART_BYTES = 24_000_000;

/** The part that is being written, as it is kept between steps. */
interface Draft {
  /** The sheets that it has so far, by the index of their table. */
  sheets: Record<number, { rowCount: number; digest: Digest }>;
  /** Each step's stored piece, and the sheet and length of each stretch in it. */
  pieces: { name: string; stretches: [table: number, length: number][] }[];
}

interface Stretch {
  table: number;
  bytes: Uint8Array;
}

export function openXlsx({ scope, content, pace, pieces, ...setup }: WriterSetup): Writer {
  const { language } = scope;
  const draft = (setup.draft ?? { sheets: {}, pieces: [] }) as Draft;
  const startedAt = performance.now();
  const fresh: Stretch[] = [];
  const output = new ByteBuffer();
  let stepBytes = 0;
  let partBytes = sumOf(
    draft.pieces.flatMap((piece) => piece.stretches),
    ([, length]) => length,
  );

  const isPartFull = (): boolean =>
    partBytes >= PART_BYTES * pace ||
    sumOf(Object.values(draft.sheets), (sheet) => sheet.rowCount) >= PART_ROWS * pace;

  function add({ table, rows }: Batch): void {
    const index = content.tables.indexOf(table);
    const start = index in draft.sheets ? '' : dataSheetStart(table, rows, language);
    const sheet = (draft.sheets[index] ??= { rowCount: 0, digest: { ...NO_TEXT } });
    const kinds = table.columns.map((column) => column.kind);
    if (!start && rows.length === 0) return;

    output.appendBytes(Buffer.from(start));
    appendRows(output, kinds, rows, sheet.rowCount + 2);
    const xml = output.takeBytes();
    const bytes = deflateStretch(sheet.digest, xml);
    fresh.push({ table: index, bytes });
    sheet.rowCount += rows.length;
    stepBytes += xml.length;
    partBytes += bytes.length;
  }

  async function storedStretches(): Promise<Stretch[]> {
    const stored: Stretch[] = [];
    for (const { name, stretches } of draft.pieces) {
      const piece = await pieces.get(name);
      let offset = 0;
      for (const [table, length] of stretches) {
        stored.push({ table, bytes: piece.subarray(offset, (offset += length)) });
      }
    }
    return stored;
  }

  function assembleWorkbook(stretches: Stretch[], part: Part): Uint8Array[] {
    const sheets = content.tables.flatMap((table, index) => {
      const sheet = draft.sheets[index];
      if (!sheet) return [];
      return {
        ...sheet,
        name: table.name[language],
        columnCount: table.columns.length,
        stretches: stretches.filter((it) => it.table === index).map((it) => it.bytes),
        text: dataSheetEnd(table, sheet.rowCount),
      };
    });
    const files = {
      ...workbookFiles(FILE_WORDS.summary[language], sheets),
      [sheetPath(0)]: summarySheet(headingOf(scope, content), part, sheets, language),
    };
    return createZip([
      ...Object.entries(files).map(([path, text]) => ({ path, text })),
      ...sheets.map((sheet, index) => ({ ...sheet, path: sheetPath(index + 1) })),
    ]);
  }

  return {
    batchRows: Math.ceil(BATCH_ROWS * pace),
    add,
    isFull: () =>
      isPartFull() || stepBytes >= STEP_BYTES * pace || performance.now() - startedAt > STEP_MS,

    async close(part) {
      // A step either writes rows or gathers stored ones, so that it never holds both in memory.
      if ((part.last || isPartFull()) && (fresh.length === 0 || draft.pieces.length === 0)) {
        return { chunks: assembleWorkbook([...(await storedStretches()), ...fresh], part) };
      }
      if (fresh.length > 0) {
        draft.pieces.push({
          name: await pieces.put(Buffer.concat(fresh.map(({ bytes }) => bytes))),
          stretches: fresh.map(({ table, bytes }) => [table, bytes.length]),
        });
      }
      return { draft };
    },
  };
}
