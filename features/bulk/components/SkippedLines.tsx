import CircleMinus from 'lucide-react-native/icons/circle-minus';
import type { ReactNode } from 'react';

import { Divided } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { ChangePreview } from '@domain/change';

import { useStrings } from '../locales';
import { LineGroup } from './LineGroup';

/** The lines that a change leaves out, by reason. */
export function SkippedLines({ skipped }: Pick<ChangePreview, 'skipped'>): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const groups = Object.entries(skipped).sort(([, a], [, b]) => b.length - a.length);
  if (groups.length === 0) return null;

  function describeReason(reason: string): string {
    if (reason === 'not_found') return t('notOnContract');
    // The error text advises resuming, which is wrong when the change itself is a suspension.
    if (reason === 'line_suspended') return t('suspended');
    return format.error(reason);
  }

  return (
    <Divided>
      {groups.map(([reason, lineIds]) => (
        <LineGroup
          key={reason}
          icon={CircleMinus}
          iconColor="warning"
          title={t('skipped', { count: lineIds.length })}
          subtitle={describeReason(reason)}
          lineIds={lineIds}
        />
      ))}
    </Divided>
  );
}
