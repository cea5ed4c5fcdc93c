import { z } from 'zod';

import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import {
  type NewMessage,
  type Thread,
  threadSchema,
  type ThreadSummary,
  threadSummarySchema,
} from '@domain/message';

export function fetchThread(
  companyId: string,
  { after, before }: { after?: number; before?: number },
): Promise<Thread> {
  const args = { p_company_id: companyId, p_after: after, p_before: before };
  return rpc('read_thread', args, threadSchema);
}

export function sendMessage(message: NewMessage, key: string): Promise<unknown> {
  return invoke('sendMessage', { ...message, key }, z.unknown());
}

export function markChatRead(position: number): Promise<unknown> {
  return rpc('mark_chat_read', { p_position: position }, z.unknown());
}

export function fetchInboxPage(search: string, cursor: unknown): Promise<Page<ThreadSummary>> {
  const args = { p_search: search, p_cursor: cursor };
  return rpc('list_threads', args, pageSchema(threadSummarySchema));
}

export function countUnanswered(): Promise<number> {
  return rpc('count_unanswered_threads', {}, z.int());
}

export function markAnswered(companyId: string, position: number): Promise<unknown> {
  const args = { p_company_id: companyId, p_position: position };
  return rpc('mark_thread_answered', args, z.unknown());
}
