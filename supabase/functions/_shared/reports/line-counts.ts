import { type Context, readAll } from './definition.ts';
import type { LineStatus } from '../domain/line.ts';
import type { Kopecks } from '../domain/money.ts';

/** The report's lines that are alike in tariff, status and use. */
export interface LineCount {
  tariffId: string;
  status: LineStatus | 'closed';
  charged: boolean;
  unused: boolean;
  lines: number;
  tariffFees: Kopecks;
  serviceFees: Kopecks;
}

type Row = [string, LineCount['status'], boolean, boolean, number, Kopecks, Kopecks];

export async function countLines({ query }: Context): Promise<LineCount[]> {
  const rows = await readAll(query<Row>('line_counts'));
  return rows.map(([tariffId, status, charged, unused, lines, tariffFees, serviceFees]) => ({
    tariffId,
    status,
    charged,
    unused,
    lines,
    tariffFees,
    serviceFees,
  }));
}
