import type { ChosenFile } from '@/features/attachments';

const openStore = (): Promise<Cache> => caches.open('liniya.unsent');
const keyOf = ({ id }: ChosenFile): string => `/unsent/${id}`;
const addresses = new Map<string, Promise<string>>();

/** Keeps a copy until it is sent. A picked file's address dies with the page. */
export async function holdImage(image: ChosenFile): Promise<void> {
  const contents = await (await fetch(image.uri)).blob();
  await (await openStore()).put(keyOf(image), new Response(contents));
}

async function makeAddress(image: ChosenFile): Promise<string> {
  const copy = await (await openStore()).match(keyOf(image));
  // Without the copy, reading the dead address refuses the message with the image's name.
  return copy ? URL.createObjectURL(await copy.blob()) : image.uri;
}

export function heldImageUri(image: ChosenFile): Promise<string> {
  const address = addresses.get(image.id) ?? makeAddress(image);
  addresses.set(image.id, address);
  return address;
}

export async function releaseImage(image: ChosenFile): Promise<void> {
  const address = await addresses.get(image.id);
  if (address) URL.revokeObjectURL(address);
  addresses.delete(image.id);
  await (await openStore()).delete(keyOf(image));
}
