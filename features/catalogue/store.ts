import { cached, createResource, type Loadable, useResource } from '@/lib/data';
import { type Catalogue, catalogueSchema } from '@domain/catalogue';

import { fetchCatalogue } from './api';

const catalogue = createResource({
  topics: ['catalogue'],
  fetch: fetchCatalogue,
  cache: () => cached('catalogue', catalogueSchema),
});

export const useCatalogue = (): Loadable<Catalogue> => useResource(catalogue());
