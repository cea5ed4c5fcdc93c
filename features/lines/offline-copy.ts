import chunk from 'lodash/chunk';
import { z } from 'zod';

import { type Cached, cached } from '@/lib/data';
import { packedLinesSchema, packLines, syncCursorSchema, unpackLines } from '@domain/line-codec';

import { type LineBook, lineBook } from './sync';

// Android cannot read back a stored value of much over 2 MB.
const LINES_A_PART = 2000;

const partSchema = packedLinesSchema.extend({
  cursor: syncCursorSchema,
  lineCount: z.int().max(100 * LINES_A_PART),
});
const part = (index: number): Cached<z.infer<typeof partSchema>> =>
  cached(`lines.${index}`, partSchema);

export const offlineLines: Cached<LineBook> = {
  name: 'lines',

  async read() {
    const first = await part(0).read();
    if (!first) return undefined;
    const partCount = Math.ceil(first.lineCount / LINES_A_PART);
    const rest = await Promise.all(
      Array.from({ length: partCount - 1 }, (_, index) => part(index + 1).read()),
    );
    const { month, revision } = first.cursor;
    const parts = [first, ...rest].flatMap((it) =>
      it?.cursor.month === month && it.cursor.revision === revision ? it : [],
    );
    const book = lineBook(parts.flatMap(unpackLines), first.cursor);
    // A write cut short, or two browser tabs writing at once, leaves parts that miss some lines.
    return book.byId.size === first.lineCount ? book : undefined;
  },

  async write({ all, cursor }) {
    const chunks = all.length > 0 ? chunk(all, LINES_A_PART) : [[]];
    const written = await Promise.all(
      chunks.map((lines, index) =>
        part(index).write({ ...packLines(lines), cursor, lineCount: all.length }),
      ),
    );
    return written.every(Boolean);
  },
};
