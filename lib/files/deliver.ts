import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import { FILE_TYPES, isViewable } from '@domain/file-types';

import { refusalFromStatus } from '../backend/calls';
import { online$ } from '../backend/connection';
import { colors } from '../theme';
import { createSignedUrl } from './storage';
import type { StoredFile } from './types';

/** Where expo-document-picker and expo-image-picker copy the files that a user selects. */
const PICKER_CACHE_DIRECTORIES = ['DocumentPicker', 'ImagePicker'];

// Not under Paths.cache, which the system may empty while the user relies on an offline copy.
const getDownloadDirectory = (): Directory => new Directory(Paths.document, 'downloads');

// A folder for each key leaves the file free to carry its readable name into the share sheet.
const folderOf = ({ bucket, path }: StoredFile): Directory =>
  new Directory(getDownloadDirectory(), bucket, path);
const copyOf = (file: StoredFile): File =>
  new File(folderOf(file), file.name.replace(/[\\/:*?"<>|%#[\]]/g, '_'));

export async function download(file: StoredFile): Promise<File> {
  const copy = copyOf(file);
  if (copy.exists) return copy;
  const url = await createSignedUrl(file);
  folderOf(file).create({ intermediates: true, idempotent: true });
  // Named only once whole, since Android leaves what it got of a download that was cut off.
  const partial = new File(folderOf(file), '.partial');
  await File.downloadFileAsync(url, partial, { idempotent: true }).catch(() => {
    throw refusalFromStatus(0);
  });
  await partial.move(copy);
  return copy;
}

/** Whether it opens and shares offline. */
export const isOnDevice = (file: StoredFile): boolean => copyOf(file).exists;

export const canShare: (file: StoredFile) => boolean = () => true;

export async function shareFile(file: StoredFile): Promise<void> {
  const { mimeType, name } = file;
  const UTI = Object.values(FILE_TYPES).find((type) => type.mimeType === mimeType)?.uti;
  await shareAsync((await download(file)).uri, { mimeType, UTI, dialogTitle: name });
}

/** On a phone, saving is a choice in the share sheet. */
export const saveFile = shareFile;

/** What the viewer cannot show, or cannot reach, goes to the share sheet, which offers apps that can. */
export async function openFile(file: StoredFile): Promise<void> {
  if (!isViewable(file.mimeType) || !online$.peek()) return shareFile(file);
  // Most Android browsers download a PDF to open it, and would name it after the storage key.
  const isDownload = Platform.OS === 'android' && file.mimeType === FILE_TYPES.pdf.mimeType;
  await openBrowserAsync(await createSignedUrl(file, isDownload ? file.name : undefined), {
    toolbarColor: colors.navy,
    controlsColor: colors.onNavy,
  });
}

export function removeDownload(file: StoredFile): void {
  if (folderOf(file).exists) folderOf(file).delete();
}

export function deleteLocalFiles(): void {
  const pickerCaches = PICKER_CACHE_DIRECTORIES.map((name) => new Directory(Paths.cache, name));
  for (const directory of [getDownloadDirectory(), ...pickerCaches]) {
    if (directory.exists) directory.delete();
  }
}
