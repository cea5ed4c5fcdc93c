import type { Content } from './definition.ts';
import type { Part } from './heading.ts';
import type { Batch } from './reader.ts';
import type { Scope } from './scope.ts';

/** Where a writer keeps work between steps. */
export interface Pieces {
  /** Stores this step's one piece, and answers its name. */
  put: (bytes: Uint8Array) => Promise<string>;
  get: (name: string) => Promise<Uint8Array>;
}

export interface WriterSetup {
  scope: Scope;
  content: Content;
  /** The share of a usual step's work to take on. */
  pace: number;
  pieces: Pieces;
  /** What the last step's writer left, if the file that it worked on is unfinished. */
  draft?: unknown;
}

/** One step's work on one file. */
export interface Writer {
  /** How many rows to hand it at a time. */
  batchRows: number;
  add: (batch: Batch) => void;
  /** True stops further reads. The batch that is already read is still added. */
  isFull: () => boolean;
  /** Returns the finished file as consecutive `chunks`, or a `draft` for the next step. */
  close: (part: Part) => Promise<{ chunks: Uint8Array[] } | { draft: unknown }>;
}
