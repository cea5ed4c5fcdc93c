import { useState } from 'react';

import type { ChosenFile } from '@/features/attachments';
import { owner$ } from '@/lib/data';

interface Draft {
  text: string;
  image: ChosenFile | null;
}

export const NO_DRAFT: Draft = { text: '', image: null };

const drafts = new Map<string, Draft>();
owner$.onChange(() => drafts.clear());

/** What is being written in a thread. It is still there after a look at another one. */
export function useDraft(companyId: string): [Draft, (change: Partial<Draft>) => void] {
  const kept = (): Draft => drafts.get(companyId) ?? NO_DRAFT;
  const [draft, setDraft] = useState(kept);
  return [
    draft,
    (change) => {
      drafts.set(companyId, { ...kept(), ...change });
      setDraft(kept());
    },
  ];
}
