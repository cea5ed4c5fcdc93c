import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, Money, Row } from '@/components/ui';
import { isOverLimit } from '@/features/lines';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';

/** A line's month spend, marked when it is over the limit. */
export function Spend({ line, bare }: { line: Line; bare?: boolean }): ReactNode {
  const t = useStrings();
  if (!isOverLimit(line)) return <Money amount={line.monthSpend} bare={bare} />;
  return (
    <Row gap="xs">
      <View role="img" aria-label={t('flags.overLimit')}>
        <Icon glyph={TriangleAlert} size={14} color="danger" />
      </View>
      <Money amount={line.monthSpend} bare={bare} color="danger" />
    </Row>
  );
}

/** Marks a line with a change under way that its status does not tell of. */
export function PendingMark({ line }: { line: Line }): ReactNode {
  const t = useStrings();
  if (line.pending.length === 0 || line.status === 'pending') return null;
  return (
    <View role="img" aria-label={t('changePending')}>
      <Icon glyph={Clock} size={14} color="warning" />
    </View>
  );
}
