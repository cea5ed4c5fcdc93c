import { File, Paths } from 'expo-file-system';

import type { ChosenFile } from '@/features/attachments';

const copyOf = ({ id, kind }: ChosenFile): File => new File(Paths.document, `unsent-${id}.${kind}`);

/** Keeps a copy until it is sent. The picker's own is in a cache, which the system may empty. */
export async function holdImage(image: ChosenFile): Promise<void> {
  await new File(image.uri).copy(copyOf(image));
}

export async function heldImageUri(image: ChosenFile): Promise<string> {
  return copyOf(image).uri;
}

export async function releaseImage(image: ChosenFile): Promise<void> {
  const copy = copyOf(image);
  if (copy.exists) copy.delete();
}
