import { z } from 'zod';

import { useProfile } from '@/context/session';
import {
  cached,
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';
import type { Notification, NotificationCategory } from '@domain/notification';
import type { Role } from '@domain/profile';

import {
  categoriesSchema,
  countUnread,
  fetchMutedCategories,
  fetchNotifications,
  notificationPageSchema,
} from './api';

const topics = ['notifications'];

const notifications = createPagedResource<Notification>({
  topics,
  fetchPage: (_, cursor) => fetchNotifications(cursor),
  cache: () => cached('notifications', notificationPageSchema),
});

const unread = createResource({
  topics,
  // The menu asks for staff too, who have no notifications.
  fetch: async (role: Role) => (role === 'coordinator' ? countUnread() : 0),
  cache: () => cached('unreadNotifications', z.int()),
});

const muted = createResource({
  topics,
  fetch: fetchMutedCategories,
  cache: () => cached('mutedCategories', categoriesSchema),
});

export const useNotifications = (): PagedLoadable<Notification> => usePaged(notifications());
export const useUnreadNotifications = (): number | undefined =>
  useResource(unread(useProfile().role)).data;
export const useMutedCategories = (): Loadable<NotificationCategory[]> => useResource(muted());
