import { lazy, type ReactNode, Suspense } from 'react';

import { Countdown } from '@/components/status';
import {
  Card,
  Columns,
  CopyFact,
  Divider,
  ListCard,
  Notice,
  Section,
  Skeleton,
} from '@/components/ui';
import { splitActivationCode } from '@domain/esim';

import { useStrings } from '../locales';

const QR_CODE_SIZE = 248;

function QrCodeUnavailable(): ReactNode {
  const t = useStrings();
  return <Notice text={t('code.pictureUnavailable')} />;
}

// On the web this is a separate download, and the text code must stay usable if it fails.
const QrCode = lazy(() => import('./QrCode').catch(() => ({ default: QrCodeUnavailable })));

interface ActivationCodeProps {
  code: string;
  secondsLeft: number;
  children: ReactNode;
}

export function ActivationCode({ code, secondsLeft, children }: ActivationCodeProps): ReactNode {
  const t = useStrings();
  const { address, matchingId } = splitActivationCode(code);
  return (
    <Columns shares={[2, 3]}>
      <>
        <Card>
          <Suspense fallback={<Skeleton height={QR_CODE_SIZE} />}>
            <QrCode code={code} size={QR_CODE_SIZE} />
          </Suspense>
          <Divider />
          <Countdown label={t('code.timeLeft')} seconds={secondsLeft} />
        </Card>
        <Notice tone="warning" title={t('oldSimStops')} text={t('code.secret')} />
      </>
      <>
        <Section title={t('code.manual')}>
          <ListCard>
            <CopyFact name={t('code.whole')} value={code} />
            <CopyFact name={t('code.address')} value={address} />
            <CopyFact name={t('code.matchingId')} value={matchingId} />
          </ListCard>
        </Section>
        {children}
      </>
    </Columns>
  );
}
