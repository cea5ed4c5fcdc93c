import { readdirSync, statSync } from 'node:fs';
import { basename, join } from 'node:path';

import { headingKey } from '@/lib/tables';

import { InputError } from '../errors';
import { FILE_KINDS, type FileKind } from './kinds';

export interface FeedFile {
  path: string;
  kind: FileKind;
}

export const KIND_NAMES = Object.keys(FILE_KINDS);

// Not hidden files, nor the ~$ lock that Excel keeps beside an open workbook.
const TABLE_FILE = /^[^.~].*\.(csv|tsv|xlsx?)$/i;

function filesAt(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => TABLE_FILE.test(name));
  if (names.length === 0) throw new InputError(`${path}: Holds no CSV or XLSX file.`);
  return names.sort().map((name) => join(path, name));
}

function kindNameOf(path: string): string {
  const name = KIND_NAMES.find((it) => headingKey(basename(path)).startsWith(headingKey(it)));
  if (name) return name;
  throw new InputError(
    `${path}: Start its name with what it holds (${KIND_NAMES.join(', ')}), or pass --as.`,
  );
}

/** The files at these paths, in the order in which they have to be sent. */
export function findFiles(paths: string[], kindName?: string): FeedFile[] {
  const files = paths.flatMap(filesAt);
  return Object.entries(FILE_KINDS).flatMap(([name, kind]) =>
    files.filter((path) => (kindName ?? kindNameOf(path)) === name).map((path) => ({ path, kind })),
  );
}
