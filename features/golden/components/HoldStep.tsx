import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactNode } from 'react';

import { Countdown, OfflineNotice, TaskStatus } from '@/components/status';
import { Button, Card, Divider, ListCard, Notice } from '@/components/ui';
import { LineGroup } from '@/features/bulk';
import { LineStep, PriceSummary, useLines } from '@/features/lines';
import { useOnline, useSecondsLeft } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { FREE } from '@domain/change';
import type { GoldenHold } from '@domain/golden';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';
import type { Moves } from '../use-moves';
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
  moves: Moves;
}

function HoldTime({ hold, moves }: Omit<HoldStepProps, 'line'>): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const seconds = useSecondsLeft(hold.reservedUntil);
  if (seconds > 0) return <Countdown label={t('hold.timeLeft')} seconds={seconds} />;
  return (
    <>
      <Notice tone="warning" icon={TimerOff} text={t('hold.over')} />
      <Button
        label={t('hold.renew')}
        busy={moves.underWay?.to === 'reserve'}
        disabled={!online}
        onPress={() => moves.run({ to: 'reserve', msisdn: hold.msisdn })}
      />
    </>
  );
}

/** Confirm stays open when the time is up, since only the server's clock decides. */
export function HoldStep({ line, hold, moves }: HoldStepProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const online = useOnline();
  const { msisdn, oneTimeFee } = hold;
  const shownPrice = { ...FREE, oneTimeFee };
  const hasExpired = moves.error?.code === 'golden_not_reserved';
  const footer = (
    <>
      {online ? <TaskStatus task={moves} /> : <OfflineNotice />}
      <Button
        label={common('confirm')}
        busy={moves.underWay?.to === 'confirm'}
        disabled={!online || hasExpired}
        onPress={() => moves.run({ to: 'confirm', msisdn, shownPrice })}
      />
      <Button
        variant="quiet"
        label={t('hold.release')}
        busy={moves.underWay?.to === 'release'}
        disabled={!online}
        onPress={() => moves.run({ to: 'release', msisdn })}
      />
    </>
  );
  return (
    <LineStep line={line} title={t('title')} footer={footer}>
      <Card>
        <NumberPlate number={hold} />
        <Divider />
        <HoldTime hold={hold} moves={moves} />
      </Card>
      <Forwarders to={line} />
      {!hasExpired && (
        <Notice tone="warning" text={t('hold.effect', { number: formatPhone(line.msisdn) })} />
      )}
      <PriceSummary price={shownPrice} />
    </LineStep>
  );
}
