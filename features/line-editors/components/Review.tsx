import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { PriceSummary } from '@/features/lines';
import type { Catalogue } from '@domain/catalogue';
import type { Line } from '@domain/line';

import type { Proposal } from '../edit';
import { useStrings } from '../locales';
import { EditSummary } from './EditSummary';

interface ReviewProps {
  proposal: Proposal;
  catalogue: Catalogue;
  line?: Line;
  /** Which lines change, in bulk. */
  children?: ReactNode;
}

/** The confirm step: what changes, on which lines and at what price. */
export function Review({ proposal, catalogue, line, children }: ReviewProps): ReactNode {
  const t = useStrings();
  return (
    <>
      <EditSummary edit={proposal.edit} catalogue={catalogue} line={line} />
      {children}
      {proposal.edit.type !== 'notes' && proposal.accepted > 0 && (
        <>
          <PriceSummary price={proposal.price} />
          <Text variant="caption" color="muted">
            {t('takesEffect')}
          </Text>
        </>
      )}
    </>
  );
}
