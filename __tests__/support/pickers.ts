import { randomUUID } from 'node:crypto';

import { waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchCameraAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { ActionSheetIOS, Platform } from 'react-native';

import { expectText, press } from './native';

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

/** The iOS action sheets that have been shown and not yet answered. */
const pendingActionSheets = [];
jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation((sheet, onSelect) => pendingActionSheets.push({ ...sheet, onSelect }));

/** Selects `label` in the attachment menu: an action sheet on iOS, a bottom sheet on Android. */
export async function selectSource(label) {
  if (Platform.OS === 'android') return press(label);
  await waitFor(() => expect(pendingActionSheets[0]?.options).toContain(label));
  const { options, onSelect } = pendingActionSheets.shift();
  onSelect(options.indexOf(label));
}

export async function expectSourceMenuMessage(pattern) {
  if (Platform.OS === 'android') return expectText(pattern);
  await waitFor(() => expect(pendingActionSheets[0]?.message).toMatch(pattern));
}
