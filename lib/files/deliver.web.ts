import { isViewable } from '@domain/file-types';

import { createSignedUrl } from './storage';
import type { StoredFile } from './types';
import { refusalFromStatus } from '../backend/calls';

const OBJECT_URL_MS = 60_000;

export async function download(file: StoredFile): Promise<File> {
  const url = await createSignedUrl(file);
  const cutOff = (): never => {
    throw refusalFromStatus(0);
  };
  const response = await fetch(url, { cache: 'no-store' }).catch(cutOff);
  if (!response.ok) throw refusalFromStatus(response.status);
  return new File([await response.blob().catch(cutOff)], file.name, { type: file.mimeType });
}

function save(contents: File): void {
  const href = URL.createObjectURL(contents);
  Object.assign(document.createElement('a'), { href, download: contents.name }).click();
  setTimeout(() => URL.revokeObjectURL(href), OBJECT_URL_MS);
}

export const isOnDevice: (file: StoredFile) => boolean = () => false;

export function canShare({ name, mimeType }: StoredFile): boolean {
  return (
    'canShare' in navigator &&
    navigator.canShare({ files: [new File([], name, { type: mimeType })] })
  );
}

export async function shareFile(file: StoredFile): Promise<void> {
  const contents = await download(file);
  await navigator.share({ files: [contents], title: file.name }).catch((error: DOMException) => {
    // After a long download the browser no longer counts the tap, and will not open its sheet.
    if (error.name !== 'AbortError') save(contents);
  });
}

export async function saveFile(file: StoredFile): Promise<void> {
  save(await download(file));
}

/** Call it straight from the tap: a tab opened after any await is blocked as a pop-up. */
export async function openFile(file: StoredFile): Promise<void> {
  const tab = isViewable(file.mimeType) ? window.open() : null;
  if (!tab) return saveFile(file);
  tab.opener = null;
  try {
    tab.location.replace(await createSignedUrl(file));
  } catch (error) {
    tab.close();
    throw error;
  }
}

/** A browser's downloads are the user's own files, beyond the app's reach. */
export const deleteLocalFiles = (): void => undefined;
export const removeDownload: (file: StoredFile) => void = deleteLocalFiles;
