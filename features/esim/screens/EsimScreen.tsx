import { useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { LineFlow } from '@/features/lines';
import type { LineEsim } from '@domain/esim';
import type { Line } from '@domain/line';

import { ActivationStep } from '../components/ActivationStep';
import { OrderStep } from '../components/OrderStep';
import { useStrings } from '../locales';
import { useLineEsim } from '../store';

function Steps({ line, activation }: LineEsim & { line: Line }): ReactNode {
  /** The form gives way once the server shows a newer activation than this, reply or no reply. */
  const [replacingId, setReplacingId] = useState<string>();
  return activation && activation.id !== replacingId ? (
    <ActivationStep
      line={line}
      activation={activation}
      onOrder={() => setReplacingId(activation.id)}
    />
  ) : (
    <OrderStep line={line} previous={activation} onCancel={() => setReplacingId(undefined)} />
  );
}

export function EsimScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <LineFlow title={t('name')} lineId={id} from={useLineEsim(id)}>
      {(line, { activation }) => <Steps line={line} activation={activation} />}
    </LineFlow>
  );
}
