import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';

import { Countdown, TaskButton } from '@/components/status';
import { Button, Card, Divider, ListCard, Notice } from '@/components/ui';
import { LineGroup } from '@/features/bulk';
import { LineStep, PriceSummary, useLines } from '@/features/lines';
import { type TaskState, useOnline, useSecondsLeft } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { FREE, type Price } from '@domain/change';
import type { GoldenHold } from '@domain/golden';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';
import { NumberPlate } from './NumberPlate';

/** The company's lines whose forwarded calls would go nowhere after the change. */
function Forwarders({ to }: { to: Line }): ReactNode {
  const t = useStrings();
  const lineIds = (useLines().data?.all ?? [])
    .filter((line) => Object.values(line.forwarding).some(({ target }) => target === to.msisdn))
    .map((line) => line.id);
  if (lineIds.length === 0) return null;
  return (
    <ListCard>
      <LineGroup
        icon={PhoneForwarded}
        iconColor="warning"
        title={t('hold.forwarders', { count: lineIds.length })}
        subtitle={t('hold.forwardersHint')}
        lineIds={lineIds}
      />
    </ListCard>
  );
}

interface HoldStepProps {
  line: Line;
  hold: GoldenHold;
  task: TaskState;
  onConfirm: (shownPrice: Price) => void;
  onRenew: () => void;
  onRelease: () => void;
}

function HoldTime({ hold, onRenew }: Pick<HoldStepProps, 'hold' | 'onRenew'>): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const seconds = useSecondsLeft(hold.reservedUntil);
  if (seconds > 0) return <Countdown label={t('hold.timeLeft')} seconds={seconds} />;
  return (
    <>
      <Notice tone="warning" icon={TimerOff} text={t('hold.over')} />
      <Button
        small
        variant="outline"
        label={t('hold.renew')}
        disabled={!online}
        onPress={onRenew}
      />
    </>
  );
}

/** Confirm stays open when the time is up, since only the server's clock decides. */
export function HoldStep({ line, hold, task, ...actions }: HoldStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const online = useOnline();
  const price = { ...FREE, oneTimeFee: hold.oneTimeFee };
  const footer = (
    <>
      <TaskButton task={task} label={common('confirm')} onPress={() => actions.onConfirm(price)} />
      <Button
        variant="quiet"
        label={t('hold.release')}
        disabled={!online}
        onPress={actions.onRelease}
      />
    </>
  );
  return (
    <LineStep line={line} title={t('title')} footer={footer}>
      <Card>
        <NumberPlate number={hold} />
        <Divider />
        <HoldTime hold={hold} onRenew={actions.onRenew} />
      </Card>
      <PriceSummary price={price} />
      <Forwarders to={line} />
      <Notice text={t('hold.effect', { number: formatPhone(line.msisdn) })} />
    </LineStep>
  );
}
