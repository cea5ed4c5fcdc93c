import type { ReactNode } from 'react';

import { Text } from '@/components/ui';
import { PriceSummary } from '@/features/lines';
import type { Catalogue } from '@domain/catalogue';
import type { Line } from '@domain/line';

import type { Proposal } from '../edit';
import { useStrings } from '../locales';
import { EditSummary } from './EditSummary';
import { EndedOffers } from './EndedOffers';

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
  const { edit, accepted, price } = proposal;
  // The catalogue does not say what a suspended line is charged, and 0.00 would be a guess.
  const priced = edit.type !== 'suspend' && edit.type !== 'resume';
  const createsOperations = edit.type !== 'notes' && accepted > 0;
  return (
    <>
      <EditSummary edit={edit} catalogue={catalogue} line={line} />
      {/* Above `children`, which can fill a small screen. */}
      {createsOperations && priced && <PriceSummary price={price} />}
      {createsOperations && <EndedOffers proposal={proposal} catalogue={catalogue} />}
      {children}
      {createsOperations && (
        <Text variant="caption" color="muted">
          {t('takesEffect')} {t(priced ? 'taxesIncluded' : 'byContract')}
        </Text>
      )}
    </>
  );
}
