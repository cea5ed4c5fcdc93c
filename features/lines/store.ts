import { createResource, type Loadable, useResource } from '@/lib/data';

import { fetchSyncPage } from './api';
import { offlineLines } from './offline-copy';
import { type LineBook, syncLines } from './sync';

const lines = createResource<LineBook>({
  topics: ['lines'],
  fetch: (_, context) => syncLines(fetchSyncPage, context),
  cache: () => offlineLines,
});

export const useLines = (): Loadable<LineBook> => useResource(lines());
