import { constants, deflateRawSync } from 'node:zlib';

import CRC32 from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

const DEFLATE = 8;
const CHUNK_BYTES = 256 * 1024;

/** What a zip needs to know of an entry's text. It is carried from step to step. */
export interface Digest {
  crc: number;
  size: number;
}

export const NO_TEXT: Digest = { crc: 0, size: 0 };

/**
 * Deflates the next stretch of an entry, and adds it to `digest`. A stretch that is not the last
 * ends on a byte, so stretches deflated in different steps join into one stream.
 */
export function deflateStretch(digest: Digest, bytes: Uint8Array, last = false): Uint8Array {
  // zlib.crc32 throws on Deno 2.1.
  digest.crc = CRC32.buf(bytes, digest.crc);
  digest.size += bytes.length;
  return deflateRawSync(bytes, {
    level: constants.Z_BEST_SPEED,
    chunkSize: CHUNK_BYTES,
    finishFlush: last ? constants.Z_FINISH : constants.Z_SYNC_FLUSH,
  });
}

export interface Entry {
  path: string;
  /** Stretches that are deflated already, and their digest. */
  stretches?: Uint8Array[];
  digest?: Digest;
  /** The text that ends the entry. */
  text: string;
}

/** Returns the archive as consecutive chunks, which share memory with `entries`. */
export function createZip(entries: Entry[]): Uint8Array[] {
  const chunks: Uint8Array[] = [];
  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  for (const { path, stretches = [], digest: { ...digest } = NO_TEXT, text } of entries) {
    const ending = deflateStretch(digest, new TextEncoder().encode(text), true);
    const file: ZipInputFile = { filename: path, compression: DEFLATE, ...digest };
    archive.add(file);
    for (const stretch of [...stretches, ending]) file.ondata?.(null, stretch, stretch === ending);
  }
  archive.end();
  return chunks;
}
