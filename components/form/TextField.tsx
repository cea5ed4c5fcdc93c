import { type ReactNode, type Ref, useId, useState } from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  View,
  type ViewStyle,
} from 'react-native';

import { useAnnouncement } from '@/lib/platform/use-announcement';
import { colors, fonts, radius, sizes, space } from '@/lib/theme';

import { Column, type Glyph, Icon, Text } from '../ui';

/** Digits with `.`, `-` and `*`. Android has no `numbers-and-punctuation` keyboard type. */
export const PUNCTUATED_NUMBER_KEYBOARD =
  Platform.OS === 'android' ? 'phone-pad' : 'numbers-and-punctuation';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  ref?: Ref<TextInput>;
  label: string;
  /** Keeps the label for screen readers only. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: Glyph;
  /** A button at the end of the field. */
  accessory?: ReactNode;
  round?: boolean;
  onNavy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  accessory,
  round,
  onNavy,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  useAnnouncement(error);
  const inks = onNavy
    ? ({ label: 'onNavyMuted', hint: 'onNavyMuted', error: 'onNavyDanger' } as const)
    : ({ label: 'navy', hint: 'muted', error: 'danger' } as const);

  return (
    <Column gap="xs" style={style}>
      {!hideLabel && (
        <Text aria-hidden variant="label" color={inks.label}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          round && styles.round,
          focused && styles.focused,
          Boolean(error) && styles.invalid,
          focused && Boolean(error) && styles.invalidFocused,
        ]}
      >
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          // iOS scrolls a multiline input above the keyboard only if the input itself does not scroll.
          scrollEnabled={!input.multiline || Boolean(round)}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={2}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, input.multiline && (round ? styles.growing : styles.paragraph)]}
        />
        {accessory ??
          (icon && (
            <View style={styles.icon}>
              <Icon glyph={icon} />
            </View>
          ))}
      </View>
      {note && (
        <Text
          id={noteId}
          variant="caption"
          role={error ? 'alert' : undefined}
          color={error ? inks.error : inks.hint}
        >
          {note}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  round: { borderRadius: radius.card, paddingLeft: space.sm, paddingRight: 2 },
  focused: { borderColor: colors.navy, boxShadow: `0 0 0 3px ${colors.onNavyMuted}` },
  invalid: { borderColor: colors.danger },
  invalidFocused: { boxShadow: `0 0 0 3px ${colors.onNavyDanger}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    padding: space.md,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
  },
  paragraph: { minHeight: 104, textAlignVertical: 'top' },
  growing: { maxHeight: 134, lineHeight: 22 },
  icon: { paddingRight: space.md },
});
