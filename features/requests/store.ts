import { useProfile } from '@/context/session';
import {
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';
import type { Role } from '@domain/profile';
import type { RequestSummary, ServiceRequest } from '@domain/request';

import { fetchRequest, fetchRequests, fetchUnreadCount, type RequestFilter } from './api';

const topics = ['requests'];

const ownList = createPagedResource({ topics, fetchPage: fetchRequests });
const ownRequest = createResource({ topics, fetch: fetchRequest });
const managedList = createPagedResource({ topics: 'everyBeat', fetchPage: fetchRequests });
const managedRequest = createResource({ topics: 'everyBeat', fetch: fetchRequest });

const unreadCount = createResource({
  topics,
  fetch: async (role: Role) => (role === 'coordinator' ? fetchUnreadCount() : 0),
});

export const useIsManager = (): boolean => useProfile().role === 'manager';

export function useRequests(filter: RequestFilter): PagedLoadable<RequestSummary> {
  return usePaged((useIsManager() ? managedList : ownList)(filter));
}

export function useRequest(id: string): Loadable<ServiceRequest> {
  return useResource((useIsManager() ? managedRequest : ownRequest)(id));
}

/** How many requests hold something from the manager that this coordinator has not seen. */
export function useUnreadRequests(): number {
  return useResource(unreadCount(useProfile().role)).data ?? 0;
}
