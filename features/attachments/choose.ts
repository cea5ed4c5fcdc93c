import { randomUUID } from 'expo-crypto';

import { type PickedFile, readBytes, upload } from '@/lib/files';
import { checkFile, checkSize, type FileKind, fileName, type Upload } from '@domain/attachment';
import { FILE_TYPES } from '@domain/file-types';
import { Refusal } from '@domain/refusal';

/** A checked file on the device. Its id becomes its key, so every retry uploads to one place. */
export interface ChosenFile {
  id: string;
  uri: string;
  name: string;
  kind: FileKind;
  size: number;
}

export interface Choice {
  files: ChosenFile[];
  /** Why each of the others was left out, for format.error to word. */
  refused: Refusal[];
}

function read({ uri, name }: Pick<PickedFile, 'uri' | 'name'>): Promise<ArrayBuffer> {
  return readBytes(uri).catch(() => {
    throw new Refusal(422, 'attachment_unreadable', { name });
  });
}

async function check(picked: PickedFile, kinds: readonly FileKind[]): Promise<ChosenFile> {
  // Before reading, which a video chosen by mistake would not survive.
  checkSize(picked.name, picked.size);
  const bytes = await read(picked);
  const kind = checkFile(picked.name, bytes, kinds);
  const name = fileName(picked.name, kind);
  return { id: randomUUID(), uri: picked.uri, name, kind, size: bytes.byteLength };
}

/** Keeps the good files that there is room for. One bad file does not cost the user the rest. */
export async function sortPicked(
  picked: PickedFile[],
  kinds: readonly FileKind[],
  room: number,
): Promise<Choice> {
  const choice: Choice = { files: [], refused: [] };
  for (const file of picked) {
    try {
      if (choice.files.length >= room) {
        throw new Refusal(422, 'attachment_no_room', { name: file.name });
      }
      choice.files.push(await check(file, kinds));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      choice.refused.push(error);
    }
  }
  return choice;
}

// So that a retry does not send again the files that got through.
const uploaded = new Set<string>();

/** Puts a file in the company's folder, and gives what a write sends to attach it. Safe to retry. */
export async function uploadFile(
  bucket: string,
  companyId: string,
  file: ChosenFile,
): Promise<Upload> {
  const path = `${companyId}/${file.id}.${file.kind}`;
  if (!uploaded.has(path)) {
    await upload({ bucket, path }, await read(file), FILE_TYPES[file.kind].mimeType);
    uploaded.add(path);
  }
  return { path, name: file.name };
}
