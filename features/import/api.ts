import { z } from 'zod';

import { saveNotes } from '@/features/lines';
import type { NotesOutcome, NotesRequest } from '@domain/notes';
import { isRefusal } from '@domain/refusal';

/** Saves all of it, or none of it and names the lines edited or closed since the preview. */
export async function saveImport(
  request: NotesRequest,
  key: string,
): Promise<NotesOutcome | { editedIds: string[] }> {
  try {
    return await saveNotes(request, key);
  } catch (error) {
    if (!isRefusal(error, 'changed_since') && !isRefusal(error, 'not_found')) throw error;
    return { editedIds: z.array(z.string()).parse(error.details.lineIds) };
  }
}
