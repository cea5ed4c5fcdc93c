import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { LineFlow } from '@/features/lines';
import { useWrite } from '@/lib/data';
import type { Price } from '@domain/change';
import type { LineGolden } from '@domain/golden';
import type { Line } from '@domain/line';

import { confirmGolden, releaseGolden, reserveGolden } from '../api';
import { HoldStep } from '../components/HoldStep';
import { OrderStep } from '../components/OrderStep';
import { PickStep } from '../components/PickStep';
import { useStrings } from '../locales';
import { useLineGolden } from '../store';
import { useFilter } from '../use-filter';

type Move = { msisdn: string } & (
  { to: 'reserve' | 'release' } | { to: 'confirm'; shownPrice: Price }
);

function Steps({ line, hold, order }: LineGolden & { line: Line }): ReactNode {
  const filter = useFilter();
  const [seenOrderId, setSeenOrderId] = useState<string>();
  // One task for every step, so that a refusal is still told when it ends the step it came from.
  const task = useWrite((move: Move, key) => {
    const request = { lineId: line.id, msisdn: move.msisdn };
    return move.to === 'confirm'
      ? confirmGolden({ ...request, shownPrice: move.shownPrice }, key)
      : (move.to === 'reserve' ? reserveGolden : releaseGolden)(request, key);
  });

  if (hold) {
    const { msisdn } = hold;
    return (
      <HoldStep
        line={line}
        hold={hold}
        task={task}
        onConfirm={(shownPrice) => task.run({ to: 'confirm', msisdn, shownPrice })}
        onRenew={() => task.run({ to: 'reserve', msisdn })}
        onRelease={() => task.run({ to: 'release', msisdn })}
      />
    );
  }
  if (order && order.state !== 'failed' && order.id !== seenOrderId) {
    return <OrderStep line={line} order={order} onChooseAnother={() => setSeenOrderId(order.id)} />;
  }
  return (
    <PickStep
      line={line}
      lastOrder={order}
      filter={filter}
      task={task}
      onReserve={(msisdn) => task.run({ to: 'reserve', msisdn })}
    />
  );
}

export function GoldenScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LineFlow title={t('title')} lineId={id} from={useLineGolden(id)}>
      {(line, golden) => <Steps line={line} {...golden} />}
    </LineFlow>
  );
}
