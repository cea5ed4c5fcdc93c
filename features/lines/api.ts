import { invoke, rpc } from '@/lib/backend/calls';
import {
  type ChangeOutcome,
  changeOutcomeSchema,
  type ChangePreview,
  changePreviewSchema,
  type ChangeRequest,
} from '@domain/change';
import { type SyncCursor, type SyncPage, syncPageSchema } from '@domain/line-codec';
import { type NotesOutcome, notesOutcomeSchema, type NotesRequest } from '@domain/notes';
import { Refusal } from '@domain/refusal';

export function fetchSyncPage(cursor: SyncCursor | null, limit: number): Promise<SyncPage> {
  return rpc('sync_lines', { p_cursor: cursor, p_limit: limit }, syncPageSchema);
}

export function previewChange(
  lineIds: string[],
  change: ChangeRequest['change'],
): Promise<ChangePreview> {
  return invoke('previewChange', { lineIds, change }, changePreviewSchema);
}

export function requestChange(request: ChangeRequest, key: string): Promise<ChangeOutcome> {
  return invoke('requestChange', { ...request, key }, changeOutcomeSchema);
}

/** For a change to one line: its being skipped is a refusal. */
export function refuseIfSkipped<Outcome extends ChangePreview>(outcome: Outcome): Outcome {
  const [reason] = Object.keys(outcome.skipped);
  if (reason) throw new Refusal(409, reason);
  return outcome;
}

export function saveNotes(request: NotesRequest, key: string): Promise<NotesOutcome> {
  return invoke('saveNotes', { ...request, key }, notesOutcomeSchema);
}
