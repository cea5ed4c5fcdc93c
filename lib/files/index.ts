export {
  canShare,
  download,
  isOnDevice,
  openFile,
  removeDownload,
  saveFile,
  shareFile,
  deleteLocalFiles,
} from './deliver';
export { pickDocuments } from './pick-documents';
export { readBytes } from './read';
export { createSignedUrl, upload } from './storage';
export type { PickedFile, StorageKey, StoredFile } from './types';
