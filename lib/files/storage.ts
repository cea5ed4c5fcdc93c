import { z } from 'zod';

import { Refusal } from '@domain/refusal';

import type { StorageKey } from './types';
import { refusalFromStatus, rpc, send } from '../backend/calls';
import { supabase } from '../backend/client';

const SIGNED_URL_SECONDS = 60;

interface StorageFailure {
  status?: number;
  statusCode?: string;
}

// Storage answers 400 and puts the real status in the body.
const statusOf = ({ status = 0, statusCode }: StorageFailure): number =>
  Number(statusCode) || status;

async function refusalFromStorage(failure: StorageFailure): Promise<Refusal> {
  const status = statusOf(failure);
  // A policy refuses a revoked session as it does a missing file. Only an RPC tells them apart.
  if ([400, 403, 404].includes(status)) await rpc('pulse', {}, z.unknown());
  return status === 404 ? new Refusal(404, 'not_found') : refusalFromStatus(status);
}

/** A short-lived URL for one use. With `downloadName`, a browser saves the file under that name. */
export function createSignedUrl(
  { bucket, path }: StorageKey,
  downloadName?: string,
): Promise<string> {
  return send(async () => {
    const { data, error } = await supabase()
      .storage.from(bucket)
      .createSignedUrl(path, SIGNED_URL_SECONDS, { download: downloadName });
    if (error) throw await refusalFromStorage(error);
    return data.signedUrl;
  });
}

/** Safe to retry under the same key: a file that is already there counts as uploaded. */
export function upload(
  { bucket, path }: StorageKey,
  bytes: ArrayBuffer,
  contentType: string,
): Promise<void> {
  return send(async () => {
    const { error } = await supabase().storage.from(bucket).upload(path, bytes, { contentType });
    if (!error || statusOf(error) === 409) return;
    const refusal = await refusalFromStorage(error);
    // With a live session and the app's own keys, the hourly limit is the one policy left to refuse.
    throw statusOf(error) === 403 ? new Refusal(429, 'too_many_uploads') : refusal;
  });
}
