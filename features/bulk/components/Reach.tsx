import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { Column, Divider, Notice } from '@/components/ui';
import { type Proposal, reachedLineIds } from '@/features/line-editors';

import { useStrings } from '../locales';
import { LineGroup } from './LineGroup';
import { SkippedLines } from './SkippedLines';

/** Which of the chosen lines a change would reach, and why not the others. */
export function Reach({ proposal }: { proposal: Proposal }): ReactNode {
  const t = useStrings();
  const { lineIds, accepted, skipped } = proposal;
  return (
    <Column>
      {accepted === 0 ? (
        <Notice tone="warning" text={t('nothingChanges')} />
      ) : (
        <>
          <LineGroup
            icon={CircleCheck}
            iconColor="success"
            title={t('willChange', { count: accepted })}
            lineIds={reachedLineIds(proposal)}
          />
          {accepted < lineIds.length && <Divider />}
        </>
      )}
      <SkippedLines skipped={skipped} />
    </Column>
  );
}
