import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet } from 'react-native';

import { Icon, type ListRowProps } from '@/components/ui';

/** The props that disable a row, if there is a reason to. */
export function lockedRow(reason: string | undefined): Partial<ListRowProps> {
  if (reason === undefined) return {};
  return {
    disabled: true,
    accessibilityHint: reason,
    iconColor: 'placeholder',
    accessory: <Icon glyph={Lock} size={18} color="placeholder" />,
    style: styles.locked,
  };
}

const styles = StyleSheet.create({
  // Any fainter, and the row's value would be too hard to read.
  locked: { opacity: 0.8 },
});
