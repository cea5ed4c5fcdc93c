import { contentOf } from './content.ts';
import { headingOf } from './heading.ts';
import { readBatch, START } from './reader.ts';
import type { Scope } from './scope.ts';
import type { ReportPreview } from '../domain/report-table.ts';

const SHOWN_ROWS = 10;
/** A table of up to this many rows is checked against its totals, as in a build. */
const CHECKED_ROWS = 1000;

export async function previewOf(scope: Scope): Promise<ReportPreview> {
  const { language, provisional } = scope;
  const content = await contentOf(scope);
  const { columns, rowCount } = content.previewed;
  const isShown = (_: unknown, index: number): boolean => !columns[index]?.only;

  // Pages are cut by lines, and the first may hold few of those that the report is about.
  let read = await readBatch(content.previewed, START, CHECKED_ROWS);
  const { rows } = read.batch;
  while (rows.length < SHOWN_ROWS && !read.batch.last) {
    read = await readBatch(content.previewed, read.position, CHECKED_ROWS);
    rows.push(...read.batch.rows);
  }

  return {
    figures: headingOf(scope, content).figures,
    columns: columns
      .filter(isShown)
      .map(({ name, kind, width }) => ({ name: name[language], kind, width })),
    rows: rows.slice(0, SHOWN_ROWS).map((row) => row.filter(isShown)),
    rowCount,
    tables: content.tables.map((table) => ({
      name: table.name[language],
      rowCount: table.estimated && table.rowCount > 0 ? null : table.rowCount,
    })),
    agreement: (read.batch.last && content.agreement?.[language]) || null,
    provisional,
    empty: content.empty,
  };
}
