import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';

import { Button, EmptyState, Fact, ListCard } from '@/components/ui';
import { BackToLine, LineStep, OperationBadge } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import type { GoldenOrder } from '@domain/golden';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';

interface OrderStepProps {
  line: Line;
  /** Pending or done. */
  order: GoldenOrder;
  onChooseAnother: () => void;
}

export function OrderStep({ line, order, onChooseAnother }: OrderStepProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const state = order.state === 'done' ? 'done' : 'pending';
  const footer = (
    <>
      <BackToLine line={line} />
      {state === 'done' && (
        <Button variant="quiet" label={t('order.another')} onPress={onChooseAnother} />
      )}
    </>
  );
  return (
    <LineStep line={line} title={t('title')} footer={footer}>
      <EmptyState
        icon={state === 'done' ? CircleCheck : Clock}
        title={t(`order.${state}.title`)}
        hint={t(`order.${state}.hint`)}
      />
      <ListCard aria-live="polite">
        <Fact name={t('order.state')} value={<OperationBadge state={state} />} />
        <Fact name={t('order.new')} value={formatPhone(order.msisdn)} />
        <Fact name={t('order.old')} value={formatPhone(order.oldMsisdn)} />
        <Fact name={t('order.fee')} value={format.money(order.oneTimeFee)} />
      </ListCard>
    </LineStep>
  );
}
