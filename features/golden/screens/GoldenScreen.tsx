import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { LineFlow } from '@/features/lines';
import type { LineGolden } from '@domain/golden';
import type { Line } from '@domain/line';

import { HoldStep } from '../components/HoldStep';
import { OrderStep } from '../components/OrderStep';
import { PickStep } from '../components/PickStep';
import { useStrings } from '../locales';
import { useLineGolden } from '../store';
import { useFilter } from '../use-filter';
import { useMoves } from '../use-moves';

function Steps({ line, hold, order }: LineGolden & { line: Line }): ReactNode {
  const filter = useFilter();
  const moves = useMoves(line.id);
  const [orderSeen, setOrderSeen] = useState(false);

  if (hold) return <HoldStep line={line} hold={hold} moves={moves} />;
  if (order && order.state !== 'failed' && !orderSeen) {
    return <OrderStep line={line} order={order} onChooseAnother={() => setOrderSeen(true)} />;
  }
  return <PickStep line={line} lastOrder={order} filter={filter} moves={moves} />;
}

export function GoldenScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LineFlow title={t('title')} lineId={id} from={useLineGolden(id)}>
      {(line, golden) => <Steps key={golden.order?.id} line={line} {...golden} />}
    </LineFlow>
  );
}
