import chunk from 'lodash/chunk';
import { z } from 'zod';

import { type Cached, cached } from '@/lib/data';
import { packedLinesSchema, packLines, syncCursorSchema, unpackLines } from '@domain/line-codec';

import { type LineBook, lineBook } from './sync';

// Android cannot read back a stored value of much over 2 MB.
const LINES_A_PART = 2000;

const partSchema = packedLinesSchema.extend({
  cursor: syncCursorSchema,
  partCount: z.int().max(100),
});
const part = (index: number): Cached<z.infer<typeof partSchema>> =>
  cached(`lines.${index}`, partSchema);

export const offlineLines: Cached<LineBook> = {
  name: 'lines',

  async read() {
    const first = await part(0).read();
    if (!first) return undefined;
    const rest = await Promise.all(
      Array.from({ length: first.partCount - 1 }, (_, index) => part(index + 1).read()),
    );
    const { month, revision } = first.cursor;
    const parts = [first, ...rest].flatMap((it) =>
      it?.cursor.month === month && it.cursor.revision === revision ? it : [],
    );
    // A write that was cut short leaves parts of two different syncs.
    return parts.length === first.partCount
      ? lineBook(parts.flatMap(unpackLines), first.cursor)
      : undefined;
  },

  async write({ all, cursor }) {
    const chunks = all.length > 0 ? chunk(all, LINES_A_PART) : [[]];
    const written = await Promise.all(
      chunks.map((lines, index) =>
        part(index).write({ ...packLines(lines), cursor, partCount: chunks.length }),
      ),
    );
    return written.every(Boolean);
  },
};
