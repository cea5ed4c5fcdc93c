import { callDatabase, serviceClient } from '../database.ts';
import { BuildFailure } from './failure.ts';
import { sumOf } from './scope.ts';
import { REPORTS_BUCKET } from '../domain/report.ts';

const MAX_FILE_BYTES = 40_000_000;
const REMOVE_BATCH_SIZE = 1000;

const bucket = serviceClient.storage.from(REPORTS_BUCKET);

/** Uploads `chunks` as a stream, because fetch copies a buffered body several times. */
export async function uploadFile(
  path: string,
  chunks: Uint8Array[],
  contentType: string,
): Promise<{ path: string; size: number }> {
  const size = sumOf(chunks, (chunk) => chunk.length);
  if (size > MAX_FILE_BYTES) throw new BuildFailure('report_too_large', size);
  const { error } = await bucket.upload(path, ReadableStream.from(chunks), { contentType });
  if (error) throw new BuildFailure('report_not_stored', error);
  return { path, size };
}

export async function downloadFile(path: string): Promise<Uint8Array> {
  const { data, error } = await bucket.download(path).asStream();
  if (error) throw new BuildFailure('report_not_stored', error);
  return new Response(data).bytes();
}

/** Removes the objects that a finished job stored and that its report does not list. */
export async function removeOrphanedFiles(jobId: string): Promise<void> {
  const paths = await callDatabase<string[]>('list_orphaned_report_files', { p_job_id: jobId });
  while (paths.length > 0) {
    const { error } = await bucket.remove(paths.splice(0, REMOVE_BATCH_SIZE));
    if (error) throw error;
  }
}
