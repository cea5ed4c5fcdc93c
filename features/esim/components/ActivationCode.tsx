import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Countdown } from '@/components/status';
import { Card, Columns, CopyFact, Divider, ListCard, Notice, Section, Text } from '@/components/ui';
import { colors } from '@/lib/theme';
import { splitActivationCode } from '@domain/esim';

import { useStrings } from '../locales';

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
          <View accessible role="img" aria-label={t('code.picture')} style={styles.picture}>
            <QRCode
              value={code}
              size={248}
              quietZone={24}
              color={colors.navy}
              backgroundColor={colors.card}
            />
          </View>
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
