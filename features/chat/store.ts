import { useProfile } from '@/context/session';
import {
  cached,
  createPagedResource,
  createResource,
  type Entry,
  type FetchContext,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';
import { type Thread, threadSchema, type ThreadSummary } from '@domain/message';
import type { Role } from '@domain/profile';

import { countUnanswered, fetchInboxPage, fetchThread } from './api';
import { withNewer } from './timeline';

const MESSAGES_KEPT_OFFLINE = 40;

async function fetchNewer(companyId: string, { previous }: FetchContext<Thread>): Promise<Thread> {
  const held = previous?.rows ?? [];
  const thread = await fetchThread(companyId, { after: held.at(-1)?.position });
  return { ...thread, rows: withNewer(held, thread.rows) };
}

async function fetchOlder(companyId: string, { previous }: FetchContext<Thread>): Promise<Thread> {
  const held = previous?.rows ?? [];
  const thread = await fetchThread(companyId, { before: held[0]?.position });
  return { ...thread, rows: [...thread.rows, ...held] };
}

const offlineThread = cached('chat', threadSchema);

const ownThread = createResource<Thread, string>({
  topics: ['chat'],
  fetch: fetchNewer,
  cache: () => ({
    ...offlineThread,
    write: (thread) =>
      offlineThread.write({ ...thread, rows: thread.rows.slice(-MESSAGES_KEPT_OFFLINE) }),
  }),
});
const servedThread = createResource<Thread, string>({ topics: 'everyBeat', fetch: fetchNewer });

const threadEntry = (role: Role, companyId: string): Entry<Thread> =>
  (role === 'coordinator' ? ownThread : servedThread)(companyId);

export type LoadableThread = Loadable<Thread> & { loadOlder: () => Promise<void> };

export function useThread(companyId: string): LoadableThread {
  const entry = threadEntry(useProfile().role, companyId);
  return {
    ...useResource(entry),
    loadOlder: () => entry.extend((context) => fetchOlder(companyId, context)),
  };
}

/** Reads a thread's new messages now, and throws if it cannot. */
export async function catchUp(role: Role, companyId: string): Promise<void> {
  const entry = threadEntry(role, companyId);
  await entry.extend((context) => fetchNewer(companyId, context));
  if (entry.state.error) throw entry.state.error;
}

const inbox = createPagedResource({ topics: 'everyBeat', fetchPage: fetchInboxPage });

export const useInbox = (search: string): PagedLoadable<ThreadSummary> => usePaged(inbox(search));

const unanswered = createResource({
  topics: 'everyBeat',
  fetch: async () => ({ unread: await countUnanswered() }),
});

/** A coordinator's unread replies, or the threads that wait for a member of staff. */
export function useChatBadge(): number | undefined {
  const profile = useProfile();
  const entry = profile.role === 'coordinator' ? ownThread(profile.company.id) : unanswered();
  return useResource(entry as Entry<Pick<Thread, 'unread'>>).data?.unread;
}
