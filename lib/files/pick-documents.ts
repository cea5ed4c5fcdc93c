import { getDocumentAsync } from 'expo-document-picker';

import type { PickedFile } from './types';

/** Empty if the user backs out. A browser treats `types` as a hint, so check what comes back. */
export async function pickDocuments(
  types: readonly string[],
  multiple = false,
): Promise<PickedFile[]> {
  const { assets } = await getDocumentAsync({ type: [...types], multiple, base64: false });
  return (assets ?? []).map(({ uri, name, mimeType = '', size = 0 }) => ({
    uri,
    name,
    mimeType,
    size,
  }));
}
