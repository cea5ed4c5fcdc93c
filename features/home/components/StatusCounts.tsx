import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Loaded } from '@/components/status';
import { Row, Skeleton, Text, Touchable } from '@/components/ui';
import { STATUS_TONES } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { radius, sizes, space, tones } from '@/lib/theme';
import type { LineStatus } from '@domain/line';

import { useStrings } from '../locales';
import { useEveryLine } from '../store';

// In pairs, so that long names or large text fold the row into two even ones.
const PAIRS: LineStatus[][] = [
  ['active', 'suspended'],
  ['pending', 'blocked'],
];

function StatusCount({ status, count }: { status: LineStatus; count: number }): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const [name, figure] = [t(`statuses.${status}`), useFormat().count(count)];
  return (
    <Touchable
      href={`/numbers?status=${status}`}
      aria-label={`${name}: ${figure}`}
      feedback="tint"
      style={styles.count}
    >
      <Text figures variant={wide ? 'display' : 'heading'} color={tones[STATUS_TONES[status]].ink}>
        {figure}
      </Text>
      <Text variant="caption" color="muted">
        {name}
      </Text>
    </Touchable>
  );
}

export function StatusCounts(): ReactNode {
  return (
    <Loaded from={useEveryLine()} skeleton={<Skeleton height={sizes.touch} />}>
      {({ all }) => (
        <Row wrap gap="xs" style={styles.counts}>
          {PAIRS.map((pair) => (
            <Row key={pair.join()} gap="xs" style={styles.pair}>
              {pair.map((status) => (
                <StatusCount
                  key={status}
                  status={status}
                  count={all.filter((line) => line.status === status).length}
                />
              ))}
            </Row>
          ))}
        </Row>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  counts: { marginHorizontal: -space.md },
  pair: { flexGrow: 1 },
  count: {
    flexGrow: 1,
    minWidth: 64,
    minHeight: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.bar,
  },
});
