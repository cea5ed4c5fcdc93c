import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type ColorName, radius, space } from '@/lib/theme';

import { type Glyph, Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  subtitle?: ReactNode;
  icon?: Glyph;
  iconColor?: ColorName;
  /** Shown at the end: short text, a badge or an amount. */
  value?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  accessory?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  iconColor,
  value,
  accessory,
  style,
  ...props
}: ListRowProps): ReactNode {
  const pressable = Boolean(props.onPress ?? props.href);
  const content = (
    <>
      {icon && <Icon glyph={icon} color={iconColor} />}
      <View style={styles.words}>
        <Text variant="strong" color="navy">
          {title}
        </Text>
        {typeof subtitle === 'string' ? (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </View>
      {typeof value === 'string' ? (
        <Text variant="caption" color="muted" align="right" numberOfLines={2} style={styles.value}>
          {value}
        </Text>
      ) : (
        value
      )}
      {accessory ?? (pressable && <Icon glyph={ChevronRight} size={18} color="accent" />)}
    </>
  );
  return pressable ? (
    <Touchable feedback="tint" {...props} style={[styles.row, style]}>
      {content}
    </Touchable>
  ) : (
    <View style={[styles.row, style]}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.sm + 2,
    // The tint reaches a little past the text, which stays in line with the dividers.
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.bar,
  },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { maxWidth: '42%', flexShrink: 4 },
});
