import { useState } from 'react';

import { refuseIfSkipped } from '@/features/lines';
import { type TaskState, useTask, useWrite } from '@/lib/data';
import { type ChangePreview, FREE } from '@domain/change';
import { isRefusal } from '@domain/refusal';

import { carryOut, type Edit, type Proposal, propose } from './edit';
import type { Scope } from './scope';

export interface EditFlow {
  /**
   * What awaits confirmation. It does not follow the lines as they change, so that confirming again
   * after a lost reply is the same request.
   */
  proposal: Proposal | null;
  task: TaskState;
  /** Asks what the edit would do, and makes that the proposal. */
  review: (edit: Edit) => void;
  confirm: () => void;
  withdraw: () => void;
  /** Sends an edit that is free of charge, with no confirm step. */
  send: (edit: Edit) => void;
}

export function useEditFlow({ book, lineIds, line, onSent }: Scope): EditFlow {
  const [proposal, setProposal] = useState<Proposal | null>(null);

  const checked = <Preview extends ChangePreview>(preview: Preview): Preview =>
    line ? refuseIfSkipped(preview) : preview;
  const ask = async (edit: Edit, ids: string[]): Promise<Proposal> =>
    checked(await propose(edit, ids, book));

  const asking = useTask((edit: Edit) => ask(edit, lineIds), setProposal);
  const sending = useWrite(
    async (agreed: Proposal, key) => {
      try {
        return checked(await carryOut(agreed, key));
      } catch (error) {
        if (isRefusal(error, 'price_changed') || isRefusal(error, 'preview_changed')) {
          setProposal(await ask(agreed.edit, agreed.lineIds));
        }
        throw error;
      }
    },
    ({ batchId, ...outcome }, agreed) => {
      if (batchId ?? line) onSent(batchId);
      // Every line has dropped out since the preview, and the outcome says why.
      else setProposal({ ...agreed, ...outcome });
    },
  );

  return {
    proposal,
    task: asking.busy || asking.error ? asking : sending,
    review: asking.run,
    confirm() {
      if (proposal) sending.run(proposal);
    },
    withdraw() {
      sending.clearError();
      setProposal(null);
    },
    send: (edit) =>
      sending.run({ edit, lineIds, accepted: lineIds.length, skipped: {}, price: FREE }),
  };
}
