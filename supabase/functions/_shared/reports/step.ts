import { setTimeout } from 'node:timers/promises';

import { callDatabase } from '../database.ts';
import { contentOf } from './content.ts';
import type { Table } from './definition.ts';
import { BuildFailure } from './failure.ts';
import { type ReadPosition, progressAt, readBatch, START } from './reader.ts';
import type { Scope } from './scope.ts';
import { downloadFile, removeOrphanedFiles, uploadFile } from './storage.ts';
import type { Writer, WriterSetup } from './writer.ts';
import { FILE_TYPES } from '../domain/file-types.ts';
import type { Report, ReportFormat } from '../domain/report.ts';

interface Checkpoint {
  position: ReadPosition;
  files: Report['files'];
  draft?: unknown;
}

/** A row of private.report_jobs, leased for one step. */
export interface Job {
  id: string;
  report_id: string;
  lease: string;
  scope: Scope;
  pace: number;
  checkpoint: Checkpoint | null;
}

// Loaded on demand, since a step pays for its imports out of its CPU time.
const WRITERS: Record<ReportFormat, (setup: WriterSetup) => Promise<Writer>> = {
  pdf: async (setup) => (await import('./pdf/writer.ts')).openPdf(setup),
  xlsx: async (setup) => (await import('./xlsx/writer.ts')).openXlsx(setup),
};

export const leaseStep = (reportId: string): Promise<Job | null> =>
  callDatabase('lease_report_step', { p_report_id: reportId });

/** Writes batches from `start` until `writer` is full, and returns where the next step resumes. */
async function writeBatches(
  writer: Writer,
  tables: Table[],
  start: ReadPosition,
): Promise<ReadPosition> {
  let position = start;

  function readNextBatch(): ReturnType<typeof readBatch> | undefined {
    const table = tables[position.table];
    // A table with no rows left is read to its end, so that its total stays with its rows.
    if (!table || (writer.isFull() && position.rows !== table.rowCount)) return undefined;
    return readBatch(table, position, writer.batchRows);
  }

  let result = await readNextBatch();
  while (result) {
    const { batch } = result;
    position = result.position;
    // The database reads the next batch while this one is written. The timeout lets the request
    // be sent before writer.add blocks the thread.
    [result] = await Promise.all([readNextBatch(), setTimeout(1).then(() => writer.add(batch))]);
  }
  return position;
}

async function runStep({ id, lease, scope, pace, checkpoint }: Job): Promise<object> {
  // Named by the lease, so that a step which has lost its own never overwrites another's work.
  const basePath = `${id}/${lease}`;

  async function uploadPiece(bytes: Uint8Array): Promise<string> {
    return (await uploadFile(`${basePath}.piece`, [bytes], 'application/octet-stream')).path;
  }

  const content = await contentOf(scope);
  const writer = await WRITERS[scope.format]({
    scope,
    content,
    pace,
    draft: checkpoint?.draft,
    pieces: { put: uploadPiece, get: downloadFile },
  });

  const position = await writeBatches(writer, content.tables, checkpoint?.position ?? START);
  const files = checkpoint?.files ?? [];
  const last = position.table === content.tables.length;
  const progress = progressAt(position, content.tables);
  const written = await writer.close({ number: files.length + 1, last });
  if ('draft' in written) return { ...progress, checkpoint: { position, files, ...written } };

  const { mimeType } = FILE_TYPES[scope.format];
  files.push(await uploadFile(`${basePath}.${scope.format}`, written.chunks, mimeType));
  return last ? { ...progress, files } : { ...progress, checkpoint: { position, files } };
}

/** Does a leased step and saves it. True if there is a next one to start. */
export async function takeStep(job: Job): Promise<boolean> {
  const leased = { p_report_id: job.report_id, p_lease: job.lease };
  try {
    const saved = await callDatabase<Pick<Report, 'state'> | null>('save_report_step', {
      ...leased,
      p_outcome: await runStep(job),
    });
    if (saved?.state === 'building') return true;
  } catch (error) {
    console.error(`Report ${job.report_id}`, error);
    const { code, hopeless } =
      error instanceof BuildFailure ? error : new BuildFailure('report_broken', error);
    await callDatabase('fail_report_step', { ...leased, p_error: code, p_hopeless: hopeless });
  }
  await removeOrphanedFiles(job.id);
  return false;
}
