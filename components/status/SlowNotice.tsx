import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useSlow } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';

import { Button, Column, Panel, Row, Text } from '../ui';

export function SlowNotice({
  waiting,
  onRetry,
}: {
  waiting: boolean;
  onRetry: () => void;
}): ReactNode {
  const t = useCommonStrings();
  if (!useSlow(waiting)) return null;
  return (
    <Panel role="status" style={styles.panel}>
      <Row gap="md">
        <ActivityIndicator aria-hidden color={colors.navy} />
        <Column grow>
          <Text variant="caption" color="navy">
            {t('slow')}
          </Text>
        </Column>
        <Button small variant="quiet" label={t('retry')} onPress={onRetry} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.xs, paddingRight: space.xs },
});
