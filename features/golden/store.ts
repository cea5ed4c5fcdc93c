import {
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';
import type { GoldenNumber, LineGolden } from '@domain/golden';

import { type CatalogueQuery, fetchGoldenPage, fetchLineGolden } from './api';

// A hold that runs out puts its number back on sale with no write, so no topic would say so.
const catalogue = createPagedResource({ topics: 'everyBeat', fetchPage: fetchGoldenPage });
const ofLine = createResource({ topics: ['lines', 'golden'], fetch: fetchLineGolden });

export function useGoldenCatalogue(query: CatalogueQuery): PagedLoadable<GoldenNumber> {
  return usePaged(catalogue(query));
}

export const useLineGolden = (lineId: string): Loadable<LineGolden> => useResource(ofLine(lineId));
