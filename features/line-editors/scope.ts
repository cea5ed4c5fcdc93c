import type { ReactNode } from 'react';

import type { LineBook } from '@/features/lines';
import type { Catalogue } from '@domain/catalogue';
import type { Line } from '@domain/line';

import type { Proposal } from './edit';

/** The lines that an edit is for. */
export interface Scope {
  book: LineBook;
  lineIds: string[];
  /** Given on a line's own screen, where an editor starts from its settings. Otherwise it is bulk. */
  line?: Line;
  /** The batch is null when a note was saved as it already stood. */
  onSent: (batchId: string | null) => void;
}

export interface EditorProps extends Scope {
  catalogue: Catalogue;
  /** Shows, at the confirm step, which of several lines change. */
  renderReach?: (proposal: Proposal) => ReactNode;
  onClose: () => void;
}
