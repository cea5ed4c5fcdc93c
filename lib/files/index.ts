export {
  canShare,
  download,
  isOnDevice,
  openFile,
  removeDownload,
  saveFile,
  shareFile,
  wipeDownloads,
} from './deliver';
export { pickDocuments } from './pick-documents';
export { readBytes } from './read';
export { signedUrl, upload } from './storage';
export type { PickedFile, StorageKey, StoredFile } from './types';
