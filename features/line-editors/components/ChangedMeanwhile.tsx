import { type ReactNode, useState } from 'react';

import { Notice } from '@/components/ui';

import { useStrings } from '../locales';

interface ChangedMeanwhileProps {
  /** The note as the line has it now. */
  value: string | null;
  /** The editor's own save is not news. */
  saving: boolean;
}

/** Shows a note that was saved elsewhere while its editor was open, before it is overwritten. */
export function ChangedMeanwhile({ value, saving }: ChangedMeanwhileProps): ReactNode {
  const t = useStrings();
  const [atOpening] = useState(value);
  if (saving || value === atOpening) return null;
  return <Notice tone="warning" text={value ? t('changedTo', { value }) : t('cleared')} />;
}
