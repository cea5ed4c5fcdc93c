import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { memo, type ReactNode, useState } from 'react';

import { useCommonStrings } from '@/lib/i18n';
import { useStableCallback } from '@/lib/use-stable-callback';
import { foldText } from '@domain/text';

import { Button, Chip, Divided, Sheet } from '../ui';
import { CheckRow } from './Choice';
import { SearchField } from './SearchField';

const SEARCH_FROM = 12;
const MAX_SHOWN = 100;

export interface FilterOption<Value extends string> {
  value: Value;
  label: string;
  /** Beside the label, such as how many match. */
  note?: string;
}

interface FilterProps<Value extends string> {
  label: string;
  options: FilterOption<Value>[];
  /** None ticked means all. */
  values: Value[];
  onChange: (values: Value[]) => void;
}

interface OptionRowProps extends FilterOption<string> {
  checked: boolean;
  onToggle: (value: string, checked: boolean) => void;
}

const OptionRow = memo(function OptionRow({
  value,
  label,
  note,
  checked,
  onToggle,
}: OptionRowProps): ReactNode {
  return (
    <CheckRow
      title={label}
      value={note}
      checked={checked}
      onChange={() => onToggle(value, !checked)}
    />
  );
});

export function FilterSheet<Value extends string>({
  label,
  options,
  values,
  onChange,
  onClose,
}: FilterProps<Value> & { onClose: () => void }): ReactNode {
  const t = useCommonStrings();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= SEARCH_FROM;
  const toggleValue = useStableCallback((value: string, checked: boolean) =>
    onChange(checked ? [...values, value as Value] : values.filter((it) => it !== value)),
  );
  const matching = options.filter((option) => foldText(option.label).includes(foldText(search)));
  return (
    <Sheet
      title={label}
      fullHeight={isSearchable}
      onClose={onClose}
      footer={
        <>
          <Button label={t('done')} onPress={onClose} />
          <Button
            variant="quiet"
            label={t('clear')}
            disabled={values.length === 0}
            onPress={() => onChange([])}
          />
        </>
      }
    >
      {isSearchable && <SearchField label={t('find')} value={search} onChangeText={setSearch} />}
      <Divided>
        {matching.slice(0, MAX_SHOWN).map((option) => (
          <OptionRow
            key={option.value}
            {...option}
            checked={values.includes(option.value)}
            onToggle={toggleValue}
          />
        ))}
      </Divided>
    </Sheet>
  );
}

export function FilterChip<Value extends string>(props: FilterProps<Value>): ReactNode {
  const { label, options, values } = props;
  const [open, setOpen] = useState(false);
  const only = values.length === 1 ? options.find(({ value }) => value === values[0]) : undefined;
  const full = values.length > 0 ? `${label}: ${only?.label ?? values.length}` : label;
  return (
    <>
      <Chip
        label={only?.label ?? full}
        aria-label={full}
        icon={ChevronDown}
        selected={values.length > 0}
        onPress={() => setOpen(true)}
      />
      {open && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
