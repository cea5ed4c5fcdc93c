import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCodeSvg from 'react-native-qrcode-svg';

import { Text } from '@/components/ui';
import { colors } from '@/lib/theme';

import { useStrings } from '../locales';

/** Import this lazily: a static import puts the QR library in the web build's entry bundle. */
export default function QrCode({ code, size }: { code: string; size: number }): ReactNode {
  const t = useStrings();
  return (
    <>
      <View accessible role="img" aria-label={t('code.picture')} style={styles.image}>
        <QRCodeSvg
          value={code}
          size={size}
          quietZone={24}
          color={colors.navy}
          backgroundColor={colors.card}
        />
      </View>
      <Text color="muted" align="center">
        {t('code.scan')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  image: { alignSelf: 'center' },
});
