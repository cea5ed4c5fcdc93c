import groupBy from 'lodash/groupBy';
import { z } from 'zod';

import { type LineBook, previewChange, requestChange, saveNotes } from '@/features/lines';
import { type ChangeOutcome, type ChangePreview, changeSchema, FREE } from '@domain/change';
import { bilingualSchema } from '@domain/language';
import type { Notes } from '@domain/notes';

/** An offer carries its title, which is only for showing. */
export const operatorEditSchema = z.discriminatedUnion('type', [
  ...changeSchema.options,
  z.object({ type: z.literal('offer'), offerId: z.string(), title: bilingualSchema }),
]);

/** What an editor makes: a change for the operator to carry out, or the company's own notes. */
export type Edit =
  z.infer<typeof operatorEditSchema> | { type: 'notes'; notes: Notes; seen?: Notes };

/** An edit with the lines and the price that its author agrees to. */
export interface Proposal extends ChangePreview {
  edit: Edit;
  lineIds: string[];
}

export function reachedLineIds({ lineIds, skipped }: Proposal): string[] {
  const leftOut = new Set(Object.values(skipped).flat());
  return lineIds.filter((id) => !leftOut.has(id));
}

/** Notes cost nothing and suit a line in any state, so the device's copy is enough to go by. */
function previewNotes(notes: Notes, lineIds: string[], book: LineBook): ChangePreview {
  const names = Object.keys(notes) as (keyof Notes)[];
  const { accepted = [], ...skipped } = groupBy(lineIds, (id) => {
    const line = book.byId.get(id);
    if (!line) return 'not_found';
    return names.every((name) => line[name] === notes[name]) ? 'no_change' : 'accepted';
  });
  return { accepted: accepted.length, skipped, price: FREE };
}

export async function propose(edit: Edit, lineIds: string[], book: LineBook): Promise<Proposal> {
  const preview =
    edit.type === 'notes'
      ? previewNotes(edit.notes, lineIds, book)
      : await previewChange(lineIds, edit);
  return { ...preview, edit, lineIds };
}

export async function carryOut(proposal: Proposal, key: string): Promise<ChangeOutcome> {
  const { edit, lineIds, price } = proposal;
  if (edit.type !== 'notes') {
    const shownSkippedIds = Object.values(proposal.skipped).flat();
    return requestChange({ lineIds, change: edit, shownPrice: price, shownSkippedIds }, key);
  }

  // Notes save together or not at all, so one closed line would stop the rest.
  const closed = new Set(proposal.skipped.not_found);
  const rows = lineIds
    .filter((lineId) => !closed.has(lineId))
    .map((lineId) => ({ lineId, notes: edit.notes, seen: edit.seen }));
  const { batchId, saved } = await saveNotes({ kind: 'notes', rows }, key);
  return { batchId, accepted: saved, skipped: {}, price };
}
