import type { ReactNode } from 'react';

import { ConfirmSheet } from '@/components/status';

import type { EditorProps } from '../scope';
import type { EditFlow } from '../use-edit-flow';
import { Review } from './Review';

interface ReviewSheetProps extends Pick<EditorProps, 'catalogue' | 'renderReach'> {
  title: string;
  flow: EditFlow;
}

/** The confirm step alone, for an edit that needs no editor. Open while there is a proposal. */
export function ReviewSheet({ title, flow, catalogue, renderReach }: ReviewSheetProps): ReactNode {
  const { proposal } = flow;
  if (!proposal) return null;
  return (
    <ConfirmSheet
      title={title}
      task={flow.task}
      disabled={proposal.accepted === 0}
      onConfirm={flow.confirm}
      onClose={flow.withdraw}
    >
      <Review proposal={proposal} catalogue={catalogue}>
        {renderReach?.(proposal)}
      </Review>
    </ConfirmSheet>
  );
}
