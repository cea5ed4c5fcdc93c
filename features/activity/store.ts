import {
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';

import {
  type ActivityEntry,
  type ActivityFilter,
  type Author,
  fetchActivity,
  fetchAuthors,
} from './api';

const activity = createPagedResource({ topics: ['lines'], fetchPage: fetchActivity });
const authors = createResource({ topics: ['lines'], fetch: fetchAuthors });

export const useActivity = (filter: ActivityFilter): PagedLoadable<ActivityEntry> =>
  usePaged(activity(filter));

export const useAuthors = (): Loadable<Author[]> => useResource(authors());
