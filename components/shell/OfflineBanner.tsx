import { useValue } from '@legendapp/state/react';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { lastUpdated$, useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { space, tones } from '@/lib/theme';

import { Icon, Row, Text } from '../ui';

export function OfflineBanner(): ReactNode {
  const t = useCommonStrings();
  const format = useFormat();
  const { gutter } = useLayout();
  const online = useOnline();
  const updatedAt = useValue(() => (online ? null : lastUpdated$.get()));
  if (online) return null;
  return (
    <Row role="status" gap="md" style={[styles.banner, { paddingHorizontal: gutter }]}>
      <Icon glyph={WifiOff} size={16} color="warning" />
      <Text variant="label" color="warning">
        {updatedAt ? t('offline.banner', { time: format.recent(updatedAt) }) : t('offline.title')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingVertical: space.sm + 2, backgroundColor: tones.warning.ground },
});
