import { callDatabase, serviceClient } from '../database.ts';
import { BuildFailure } from './failure.ts';
import { REPORTS_BUCKET } from '../domain/report.ts';

const MAX_FILE_BYTES = 40_000_000;
const LIST_SIZE = 1000;

const bucket = serviceClient.storage.from(REPORTS_BUCKET);

export async function store(path: string, bytes: Uint8Array, contentType: string): Promise<void> {
  if (bytes.length > MAX_FILE_BYTES) throw new BuildFailure('report_too_large', bytes.length);
  const { error } = await bucket.upload(path, bytes, { contentType });
  if (error) throw new BuildFailure('report_not_stored', error);
}

export async function load(path: string): Promise<Uint8Array> {
  const { data, error } = await bucket.download(path).asStream();
  if (error) throw new BuildFailure('report_not_stored', error);
  return new Response(data).bytes();
}

async function listPaths(folder: string, offset = 0): Promise<string[]> {
  const { data, error } = await bucket.list(folder, { limit: LIST_SIZE, offset });
  if (error) throw error;
  const paths = data.map(({ name }) => `${folder}/${name}`);
  return data.length < LIST_SIZE
    ? paths
    : paths.concat(await listPaths(folder, offset + LIST_SIZE));
}

/** Removes whatever an ended job has stored that its report does not list. */
export async function sweep(jobId: string): Promise<void> {
  const kept = await callDatabase<{ paths: string[] } | null>('report_files_to_keep', {
    p_job_id: jobId,
  });
  if (!kept) return;
  const litter = (await listPaths(jobId)).filter((path) => !kept.paths.includes(path));
  while (litter.length > 0) {
    const { error } = await bucket.remove(litter.splice(0, LIST_SIZE));
    if (error) throw error;
  }
}
