import type { Buffer } from 'node:buffer';
import { execFileSync } from 'node:child_process';

/** A one-page contract document, as its words. */
export interface Paper {
  title: string;
  /** The contract that it belongs to. */
  subtitle: string;
  place: string;
  date: string;
  preamble: string;
  clauses: string[];
  /** The first row is the header. */
  table: string[][];
  /** Each party's role, then its details. */
  parties: string[][];
  footer: string;
}

/** Drawn on Deno, where the reports' PDF library and font already are. */
export function paperPdf(paper: Paper): Buffer {
  const deno = [
    'deno',
    'run',
    '--quiet',
    '--allow-read',
    '--config',
    'supabase/functions/deno.json',
  ];
  return execFileSync('npx', [...deno, 'dev/sample/paper.deno.ts'], {
    input: JSON.stringify(paper),
  });
}
