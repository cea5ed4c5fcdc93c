import { useState } from 'react';
import { z } from 'zod';

import type { ChosenFile } from '@/features/attachments';
import { draftOf } from '@/lib/data';

const writingSchema = z.object({
  text: z.string(),
  image: z.unknown().transform((): ChosenFile | null => null),
});
type Writing = z.infer<typeof writingSchema>;

export const NO_DRAFT: Writing = { text: '', image: null };

/** What is being written in a thread. */
export function useDraft(companyId: string): [Writing, (change: Partial<Writing>) => void] {
  const draft = draftOf(`chat.${companyId}`, writingSchema);
  const [writing, setWriting] = useState(() => draft.read() ?? NO_DRAFT);
  return [
    writing,
    (change) => {
      const next = { ...NO_DRAFT, ...draft.read(), ...change };
      if (next.text === '' && next.image === null) draft.discard();
      else draft.write(next);
      setWriting(next);
    },
  ];
}
