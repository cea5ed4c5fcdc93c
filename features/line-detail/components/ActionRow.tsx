import type { ReactNode } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui';
import { OperationBadge } from '@/features/lines';
import type { OperationType } from '@domain/change';
import type { Line } from '@domain/line';

import { useWhyLocked } from '../use-why-locked';

const MAX_BESIDE_TITLE = 16;

interface ActionRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'onPress' | 'href'> {
  line: Line;
  type: OperationType;
  /** What the line has now. */
  current?: string;
}

/** Stays tappable while its change is pending, so that a second try is told why it cannot go. */
export function ActionRow({ line, type, current, ...row }: ActionRowProps): ReactNode {
  const whyLocked = useWhyLocked(line);
  const badge = line.pending.includes(type) && <OperationBadge state="pending" />;
  const below = badge || (current?.length ?? 0) > MAX_BESIDE_TITLE;
  return (
    <ListRow
      {...row}
      subtitle={below && current}
      value={below ? badge : current}
      disabled={whyLocked !== undefined}
      accessibilityHint={whyLocked}
    />
  );
}
