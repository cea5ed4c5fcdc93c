import { type TaskState, useTask } from '@/lib/data';
import { pickDocuments, type PickedFile, readBytes } from '@/lib/files';
import { checkFileSize } from '@/lib/tables';
import { FILE_TYPES } from '@domain/file-types';

import { type Draft, IMPORT_LIMITS, openDraft } from './draft';

// Systems disagree on a CSV's type: Android has a name of its own, and Windows gives it Excel's.
const TYPES = [
  FILE_TYPES.xlsx.mimeType,
  'text/csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/vnd.ms-excel',
];

async function read({ name, size, uri }: PickedFile): Promise<Draft> {
  checkFileSize(size, IMPORT_LIMITS);
  return openDraft(name, new Uint8Array(await readBytes(uri)));
}

export interface FileChoice extends TaskState {
  choose: () => void;
}

/** Busy while the file is read, but not while the user looks for it. */
export function useFileChoice(onRead: (draft: Draft) => void): FileChoice {
  const reading = useTask(read, onRead);
  const picking = useTask(
    () => pickDocuments(TYPES),
    ([file]) => file && reading.run(file),
  );
  return {
    ...reading,
    error: picking.error ?? reading.error,
    choose: () => picking.run(),
  };
}
