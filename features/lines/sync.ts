import sortBy from 'lodash/sortBy';

import type { FetchContext } from '@/lib/data';
import type { Line } from '@domain/line';
import { type SyncCursor, type SyncPage, unpackLines } from '@domain/line-codec';

const FIRST_PAGE = 1000;
const PAGE = 3000;

/** The device's copy of every open line of the company. */
export interface LineBook {
  /** Sorted by number. */
  all: Line[];
  byId: ReadonlyMap<string, Line>;
  /** Its month is the one that each line's monthSpend belongs to. */
  cursor: SyncCursor;
  /** False while the first sync is still bringing lines, when counts are too low to show. */
  complete: boolean;
}

export function lineBook(lines: Iterable<Line>, cursor: SyncCursor, complete = true): LineBook {
  const all = sortBy([...lines], (line) => Number(line.msisdn));
  return { all, byId: new Map(all.map((line) => [line.id, line])), cursor, complete };
}

export async function syncLines(
  fetchPage: (cursor: SyncCursor | null, limit: number) => Promise<SyncPage>,
  { previous, publish }: FetchContext<LineBook>,
): Promise<LineBook> {
  let page = await fetchPage(previous?.cursor ?? null, previous ? PAGE : FIRST_PAGE);
  const nothingNew = !page.restart && page.rows.length + page.closed.length === 0;
  if (previous?.complete && nothingNew) return previous;

  const lines = new Map(previous?.byId);
  for (;;) {
    if (page.restart) lines.clear();
    for (const id of page.closed) lines.delete(id);
    for (const line of unpackLines(page)) lines.set(line.id, line);
    if (!page.more) return lineBook(lines.values(), page.cursor);

    // A whole copy, even an old one, is better to show than part of a new one.
    if (!previous?.complete) publish(lineBook(lines.values(), page.cursor, false));
    page = await fetchPage(page.cursor, PAGE);
  }
}
