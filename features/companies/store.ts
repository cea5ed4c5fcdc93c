import type { FilterOption } from '@/components/form';
import { createResource, type Loadable, useResource } from '@/lib/data';

import { fetchManagedCompanies } from './api';

const options = createResource<FilterOption<string>[]>({
  topics: 'everyBeat',
  fetch: async () =>
    (await fetchManagedCompanies()).map(({ id, name, taxCode }) => ({
      value: id,
      label: name,
      note: taxCode,
    })),
});

/** The companies assigned to the signed-in manager. */
export const useCompanyOptions = (): Loadable<FilterOption<string>[]> => useResource(options());
