import { randomUUID } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';

export {
  requestCameraPermissionsAsync as askCamera,
  requestMediaLibraryPermissionsAsync as askPhotos,
} from 'expo-image-picker';

export const pickers = {
  camera: launchCameraAsync,
  photos: launchImageLibraryAsync,
  files: getDocumentAsync,
};

/** Makes a picker's next answer a file in the phone's cache, and gives that file. */
export function picks(picker, name, bytes) {
  const file = new File(Paths.cache, randomUUID());
  file.write(new Uint8Array(bytes));
  picker.mockResolvedValueOnce({ assets: [{ uri: file.uri, name, fileName: name }] });
  return file;
}
