import debounce from 'lodash/debounce';
import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { StyleSheet, type TextInput } from 'react-native';

import { SearchField } from '@/components/form';
import { useLayout } from '@/lib/layout';

import { useStrings } from '../locales';

const DEBOUNCE_MS = 80;

interface SearchBoxProps {
  ref?: Ref<TextInput>;
  value: string;
  onChange: (text: string) => void;
  /** A key has asked to go on from the field to the results. */
  onLeave?: () => void;
}

export function SearchBox({ ref, value, onChange, onLeave }: SearchBoxProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  /** What has been typed and not yet searched for. */
  const [draft, setDraft] = useState<string | null>(null);
  const [afterPause] = useState(() => debounce((work: () => void) => work(), DEBOUNCE_MS));
  useEffect(() => () => afterPause.cancel(), [afterPause]);
  const text = draft ?? value;

  function type(typed: string): void {
    setDraft(typed);
    afterPause(() => {
      onChange(typed);
      setDraft(null);
    });
  }

  function leave(): void {
    afterPause.flush();
    onLeave?.();
  }

  return (
    <SearchField
      ref={ref}
      label={t('search.label')}
      placeholder={t(wide ? 'search.long' : 'search.short')}
      value={text}
      onChangeText={type}
      onSubmitEditing={leave}
      onKeyPress={(event) => {
        const { key } = event.nativeEvent;
        if (key !== 'Escape' && key !== 'ArrowDown') return;
        event.preventDefault();
        if (key === 'Escape' && text) type('');
        else leave();
      }}
      style={wide ? styles.wide : styles.phone}
    />
  );
}

const styles = StyleSheet.create({
  phone: { flex: 1 },
  wide: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
