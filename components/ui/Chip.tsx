import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '@/lib/layout';
import { colors, radius, sizes, space } from '@/lib/theme';

import { type Glyph, Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: Glyph;
}

export function Chip({ label, selected, icon, ...props }: ChipProps): ReactNode {
  const ink = selected ? 'onNavy' : 'navy';
  return (
    <Touchable {...props} style={styles.target}>
      <View style={[styles.chip, selected && styles.selected]}>
        <Text variant="caption" color={ink} numberOfLines={1}>
          {label}
        </Text>
        {icon && <Icon glyph={icon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls to the screen's edge on a phone, and wraps when wide. */
export function ChipStrip({ children }: { children: ReactNode }): ReactNode {
  const { wide, gutter } = useLayout();
  if (wide)
    return (
      <Row wrap style={styles.wrapped}>
        {children}
      </Row>
    );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.strip, { marginHorizontal: -gutter }]}
      contentContainerStyle={{ gap: space.sm, paddingHorizontal: gutter }}
    >
      {children}
    </ScrollView>
  );
}

interface ChipChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

/** One of a few short options. */
export function ChipChoice<Value>({
  label,
  options,
  value,
  onChange,
}: ChipChoiceProps<Value>): ReactNode {
  return (
    <Row wrap role="radiogroup" aria-label={label} style={styles.wrapped}>
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          aria-checked={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touch,
    maxWidth: 280,
    justifyContent: 'center',
    borderRadius: radius.chip,
  },
  chip: {
    minHeight: 36,
    minWidth: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.md + 2,
    borderRadius: radius.chip,
    borderWidth: 1,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.navy },
  strip: { flexGrow: 0, flexShrink: 0 },
  wrapped: { rowGap: 0, flexShrink: 1 },
});
