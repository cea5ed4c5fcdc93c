import {
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

import { pickDocuments, type PickedFile } from '@/lib/files';
import type { FileKind } from '@domain/attachment';
import { FILE_TYPES } from '@domain/file-types';
import { Refusal } from '@domain/refusal';

export interface PickerOptions {
  kinds: readonly FileKind[];
  /** How many more files may be chosen. */
  maxCount: number;
  /** For a picture that comes without a name, as a camera's does. */
  photoName: string;
}

const IMAGE_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // Together these turn a phone's HEIC into a JPEG that fits the size limit.
  quality: 0.8,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

function pictures({ assets }: ImagePickerResult, photoName: string): PickedFile[] {
  return (assets ?? []).map(({ uri, fileName, mimeType = '', fileSize = 0 }) => ({
    uri,
    name: fileName ?? photoName,
    mimeType,
    size: fileSize,
  }));
}

/** Where files come from. Each asks for its permission only when it is used. */
export const SOURCES = {
  async camera({ photoName }: PickerOptions): Promise<PickedFile[]> {
    if (!(await requestCameraPermissionsAsync()).granted) throw new Refusal(403, 'camera_denied');
    const shot = await launchCameraAsync(IMAGE_OPTIONS).catch(() => {
      throw new Refusal(409, 'camera_unavailable');
    });
    return pictures(shot, photoName).map((file) => ({ ...file, name: photoName }));
  },

  async photos({ maxCount, photoName }: PickerOptions): Promise<PickedFile[]> {
    const { granted } = await requestMediaLibraryPermissionsAsync();
    if (!granted) throw new Refusal(403, 'photos_denied');
    const options = {
      ...IMAGE_OPTIONS,
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
    };
    return pictures(await launchImageLibraryAsync(options), photoName);
  },

  files({ kinds, maxCount }: PickerOptions): Promise<PickedFile[]> {
    const mimeTypes = kinds.map((kind) => FILE_TYPES[kind].mimeType);
    return pickDocuments(mimeTypes, maxCount > 1);
  },
};

export type Source = keyof typeof SOURCES;
export const SOURCE_NAMES = Object.keys(SOURCES) as Source[];

export interface SourceMenuProps {
  /** Why the previously selected source failed, such as a denied permission. */
  error: Refusal | null;
  onSelect: (source: Source) => void;
  onClose: () => void;
}
