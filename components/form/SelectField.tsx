import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useCommonStrings } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { foldText } from '@domain/text';

import { Column, Divided, Icon, Sheet, Text, Touchable } from '../ui';
import { RadioRow } from './Choice';
import type { FilterOption } from './FilterChip';
import { SearchField } from './SearchField';

const SEARCH_FROM = 12;

interface LabelledProps {
  label: string;
  error?: string;
}

/** A field's label and error, around a control that names itself to screen readers. */
export function Labelled({
  label,
  error,
  children,
}: LabelledProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap="xs">
      <Text aria-hidden variant="label" color="navy">
        {label}
      </Text>
      {children}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
    </Column>
  );
}

interface SelectButtonProps extends LabelledProps {
  /** What is chosen, in words. */
  text: string | undefined;
  onPress: () => void;
}

/** Looks like a field, and opens a sheet to choose in. */
export function SelectButton({ label, error, text, onPress }: SelectButtonProps): ReactNode {
  const t = useCommonStrings();
  return (
    <Labelled label={label} error={error}>
      <Touchable
        feedback="tint"
        aria-label={text ? `${label}: ${text}` : label}
        onPress={onPress}
        style={[styles.frame, Boolean(error) && styles.invalid]}
      >
        <Text variant="large" color={text ? 'text' : 'placeholder'} numberOfLines={2}>
          {text ?? t('choose')}
        </Text>
        <Icon glyph={ChevronDown} />
      </Touchable>
    </Labelled>
  );
}

interface SelectFieldProps<Value extends string> extends LabelledProps {
  options: FilterOption<Value>[];
  value: string | undefined;
  onChange: (value: Value) => void;
}

/** One of more or longer options than chips can hold. */
export function SelectField<Value extends string>({
  options,
  value,
  onChange,
  ...field
}: SelectFieldProps<Value>): ReactNode {
  const t = useCommonStrings();
  const [open, setOpen] = useState(false);
  const [search, setSearch] = useState('');
  const chosen = options.find((option) => option.value === value);
  const isSearchable = options.length >= SEARCH_FROM;
  return (
    <>
      <SelectButton {...field} text={chosen?.label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={field.label} fullHeight={isSearchable} onClose={() => setOpen(false)}>
          {isSearchable && (
            <SearchField label={t('find')} value={search} onChangeText={setSearch} />
          )}
          <Column role="radiogroup" aria-label={field.label}>
            <Divided>
              {options
                .filter(({ label, note = '' }) =>
                  foldText(`${label} ${note}`).includes(foldText(search)),
                )
                .map((option) => (
                  <RadioRow
                    key={option.value}
                    title={option.label}
                    value={option.note}
                    checked={option === chosen}
                    onChange={() => {
                      onChange(option.value);
                      setOpen(false);
                    }}
                  />
                ))}
            </Divided>
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.muted,
    borderRadius: radius.input,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
});
