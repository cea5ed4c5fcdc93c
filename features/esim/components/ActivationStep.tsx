import Ban from 'lucide-react-native/icons/ban';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';

import { Badge, Button, EmptyState, Fact, ListCard, Notice } from '@/components/ui';
import { BackToLine, LineStep, OperationBadge } from '@/features/lines';
import { useOnline, useSecondsLeft } from '@/lib/data';
import type { Tone } from '@/lib/theme';
import { type EsimActivation, formatEid } from '@domain/esim';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';
import { ActivationCode } from './ActivationCode';

const STATE_TONES: Record<EsimActivation['state'], Tone> = {
  pending: 'warning',
  ready: 'success',
  installed: 'success',
  expired: 'neutral',
};

/** Why there is no code to show. */
function Standing({ state, error, voidReason }: EsimActivation): ReactNode {
  const t = useStrings();
  if (error) return <EmptyState icon={CircleAlert} title={t('refused')} hint={error} />;
  if (voidReason) {
    return <EmptyState icon={Ban} title={t('voided.title')} hint={t(`voided.${voidReason}`)} />;
  }
  const stage = state === 'ready' ? 'pending' : state;
  const icon = { pending: Clock, installed: CircleCheck, expired: TimerOff }[stage];
  return <EmptyState icon={icon} title={t(`${stage}.title`)} hint={t(`${stage}.hint`)} />;
}

interface ActivationStepProps {
  line: Line;
  activation: EsimActivation;
  onOrder: () => void;
}

export function ActivationStep({ line, activation, onOrder }: ActivationStepProps): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const secondsLeft = useSecondsLeft(activation.expiresAt);
  const state = activation.state === 'ready' && secondsLeft === 0 ? 'expired' : activation.state;
  const title = t('name');

  const badge = activation.error ? (
    <OperationBadge state="failed" />
  ) : (
    <Badge label={t(`states.${state}`)} tone={STATE_TONES[state]} />
  );
  const facts = (
    <ListCard aria-live="polite">
      <Fact name={t('state')} value={badge} />
      <Fact name={t('eid.label')} value={formatEid(activation.eid)} />
    </ListCard>
  );
  // A voided order stays pending, and blocks a new one, until the operator settles it.
  const isOrderPending = state === 'pending' || line.pending.includes('esim');
  const orderButton = !isOrderPending && (
    <Button
      variant={state === 'expired' ? 'primary' : 'outline'}
      label={t(state === 'installed' ? `title.${line.simType}` : 'newCode')}
      disabled={!online}
      onPress={onOrder}
    />
  );

  if (state === 'ready' && activation.activationCode) {
    return (
      <LineStep line={line} title={title} width="page">
        <ActivationCode code={activation.activationCode} secondsLeft={secondsLeft}>
          {facts}
          {orderButton}
        </ActivationCode>
      </LineStep>
    );
  }
  const footer = (
    <>
      {(state !== 'expired' || isOrderPending) && <BackToLine line={line} />}
      {orderButton}
    </>
  );
  return (
    // The key resets the scroll offset left by the longer code screen.
    <LineStep key={state} line={line} title={title} footer={footer}>
      <Standing {...activation} state={state} />
      {activation.voidReason && isOrderPending && <Notice text={t('voided.stillPending')} />}
      {facts}
    </LineStep>
  );
}
