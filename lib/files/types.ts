/** A file on the device that the user chose. */
export interface PickedFile {
  uri: string;
  name: string;
  mimeType: string;
  size: number;
}

export interface StorageKey {
  bucket: string;
  path: string;
}

/** Storage keeps neither a readable name nor every type, so both travel beside the key. */
export interface StoredFile extends StorageKey {
  name: string;
  mimeType: string;
}
