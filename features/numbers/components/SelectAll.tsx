import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { CheckMark } from '@/components/form';
import { Text, Touchable } from '@/components/ui';
import { sizes, space } from '@/lib/theme';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';
import { countSelected, setSelected, useSelection } from '../selection';

interface SelectAllProps {
  lines: Line[];
  /** "All" would be only some while the first sync is still bringing lines. */
  complete: boolean;
  hideLabel?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Ticks every line that matches, drawn or not. */
export function SelectAll({ lines, complete, hideLabel, style }: SelectAllProps): ReactNode {
  const label = useStrings()('select.all', { total: lines.length });
  const selected = countSelected(lines, useSelection());
  const checked = selected > 0 && (selected === lines.length || 'mixed');
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={!complete || lines.length === 0}
      onPress={() => setSelected(lines, checked !== true)}
      style={[styles.control, style]}
    >
      <CheckMark checked={checked} />
      {!hideLabel && (
        <Text variant="strong" color="navy">
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: { minHeight: sizes.touch, flexDirection: 'row', alignItems: 'center', gap: space.md },
});
