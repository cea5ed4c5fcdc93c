import { lazy, type ReactNode, Suspense } from 'react';
import { StyleSheet, View } from 'react-native';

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
  Text,
} from '@/components/ui';
import { colors } from '@/lib/theme';
import { splitActivationCode } from '@domain/esim';

import { useStrings } from '../locales';

const QRCode = lazy(() => import('react-native-qrcode-svg'));
const QR_CODE_SIZE = 248;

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
            <View accessible role="img" aria-label={t('code.picture')} style={styles.picture}>
              <QRCode
                value={code}
                size={QR_CODE_SIZE}
                quietZone={24}
                color={colors.navy}
                backgroundColor={colors.card}
              />
            </View>
          </Suspense>
          <Text color="muted" align="center">
            {t('code.scan')}
          </Text>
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

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
