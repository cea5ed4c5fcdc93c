import { useValue } from '@legendapp/state/react';
import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radius, shadows, sizes, space, tones } from '@/lib/theme';
import { toast$ } from '@/lib/toast';

import { Icon, Row, Text, TONE_ICONS } from '../ui';

/** At the top, clear of the tab bar and the pinned action. */
export function ToastHost(): ReactNode {
  const toast = useValue(toast$);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // iOS has no live regions.
    if (toast && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.text);
  }, [toast]);

  return (
    <View role="status" aria-live="polite" style={[styles.host, { top: insets.top + space.sm }]}>
      {toast && (
        <Row gap="md" style={styles.toast}>
          <Icon glyph={TONE_ICONS[toast.tone]} color={tones[toast.tone].ink} />
          <Text weight="medium">{toast.text}</Text>
        </Row>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    minHeight: sizes.touch,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.raised,
  },
});
