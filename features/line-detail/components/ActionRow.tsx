import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { ListRow, type ListRowProps, Row, Text } from '@/components/ui';
import { OperationBadge } from '@/features/lines';
import type { OperationType } from '@domain/change';
import type { Line } from '@domain/line';

import { useWhyLocked } from '../use-why-locked';
import { lockedRow } from './locked-row';

const MAX_BESIDE_TITLE = 16;
const MIN_WIDTH_SIDE_BY_SIDE = 375;

interface ActionRowProps extends Pick<ListRowProps, 'title' | 'icon' | 'onPress' | 'href'> {
  line: Line;
  type: OperationType;
  /** What the line has now. */
  current?: string;
}

/** Stays tappable while its change is pending, so that a second try is told why it cannot go. */
export function ActionRow({ line, type, current, ...row }: ActionRowProps): ReactNode {
  const whyLocked = useWhyLocked(line);
  const { width, fontScale } = useWindowDimensions();
  const cramped = width / fontScale < MIN_WIDTH_SIDE_BY_SIDE;
  const badge = line.pending.includes(type) && <OperationBadge state="pending" />;
  const short = (current?.length ?? 0) <= MAX_BESIDE_TITLE;

  const stacked = (
    <Row wrap>
      {current && (
        <Text variant="caption" color="muted">
          {current}
        </Text>
      )}
      {badge}
    </Row>
  );
  const beside = short && !badge ? { value: current } : { subtitle: current, value: badge };
  return (
    <ListRow {...row} {...(cramped ? { subtitle: stacked } : beside)} {...lockedRow(whyLocked)} />
  );
}
