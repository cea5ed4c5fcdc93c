import { z } from 'zod';

import { type ChosenFile, uploadFile } from '@/features/attachments';
import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import { ATTACHMENTS_BUCKET, type Upload } from '@domain/attachment';
import {
  type NewRequest,
  type Reply,
  type RequestStatus,
  type RequestSummary,
  requestSummarySchema,
  type RequestType,
  type ServiceRequest,
  serviceRequestSchema,
  type StatusUpdate,
} from '@domain/request';

/** An empty or missing list lets everything through. */
export interface RequestFilter {
  statuses: RequestStatus[];
  types?: RequestType[];
  companyIds?: string[];
}

export function fetchRequests(
  filter: RequestFilter,
  cursor: unknown,
): Promise<Page<RequestSummary>> {
  const args = {
    p_statuses: filter.statuses,
    p_types: filter.types,
    p_company_ids: filter.companyIds,
    p_cursor: cursor,
  };
  return rpc('list_requests', args, pageSchema(requestSummarySchema));
}

export function fetchRequest(id: string): Promise<ServiceRequest> {
  return rpc('get_request', { p_request_id: id }, serviceRequestSchema);
}

export const fetchUnreadCount = (): Promise<number> => rpc('count_unread_requests', {}, z.int());

export async function markRead(requestId: string, entryId: number): Promise<void> {
  await rpc('mark_request_read', { p_request_id: requestId, p_entry_id: entryId }, z.unknown());
}

interface Writes {
  fileRequest: NewRequest;
  replyToRequest: Reply;
  setRequestStatus: StatusUpdate;
}

/** Uploads the files, then writes. Gives the request's id. */
export async function writeRequest<Name extends keyof Writes>(
  name: Name,
  companyId: string,
  body: Omit<Writes[Name], 'attachments'> & { attachments: ChosenFile[]; key: string },
): Promise<string> {
  const attachments: Upload[] = [];
  for (const file of body.attachments) {
    attachments.push(await uploadFile(ATTACHMENTS_BUCKET, companyId, file));
  }
  return (await invoke(name, { ...body, attachments }, z.object({ id: z.string() }))).id;
}
