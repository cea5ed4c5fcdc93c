import { type LineBook, useLines } from '@/features/lines';
import { cached, createResource, type Loadable, useResource } from '@/lib/data';
import type { Day } from '@domain/kyiv-time';

import {
  fetchSpenders,
  fetchUnfinishedChanges,
  type Spenders,
  spendersSchema,
  type UnfinishedChanges,
  unfinishedChangesSchema,
} from './api';

const spenders = createResource<Spenders, Day>({
  topics: ['lines'],
  fetch: fetchSpenders,
  cache: (month) => cached(`spenders.${month}`, spendersSchema),
});

const unfinishedChanges = createResource({
  topics: ['lines'],
  fetch: fetchUnfinishedChanges,
  cache: () => cached('unfinishedChanges', unfinishedChangesSchema),
});

export const useSpenders = (month: Day): Loadable<Spenders> => useResource(spenders(month));

export const useUnfinishedChanges = (): Loadable<UnfinishedChanges> =>
  useResource(unfinishedChanges());

/** Still loading until the first sync ends, since a count of part of the lines would be wrong. */
export function useEveryLine(): Loadable<LineBook> {
  const lines = useLines();
  return lines.data?.complete ? lines : { ...lines, data: undefined };
}
