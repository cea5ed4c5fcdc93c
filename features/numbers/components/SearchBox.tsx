import debounce from 'lodash/debounce';
import { memo, type ReactNode, type Ref, useEffect, useState } from 'react';
import type { StyleProp, TextInput, ViewStyle } from 'react-native';

import { SearchField } from '@/components/form';

import { useStrings } from '../locales';
import type { ChangeView } from '../use-view';
import { SEARCH_DEBOUNCE_MS } from '../view';

interface SearchBoxProps {
  ref?: Ref<TextInput>;
  value: string;
  onChange: ChangeView;
  /** A key has asked to go on from the field to the results. */
  onLeave?: () => void;
  placeholder: string;
  style: StyleProp<ViewStyle>;
}

export const SearchBox = memo(function SearchBox({
  value,
  onChange,
  onLeave,
  ...field
}: SearchBoxProps): ReactNode {
  const t = useStrings();
  /** What has been typed and not yet searched for. */
  const [draft, setDraft] = useState<string | null>(null);
  const [afterPause] = useState(() => debounce((work: () => void) => work(), SEARCH_DEBOUNCE_MS));
  useEffect(() => () => afterPause.cancel(), [afterPause]);
  const text = draft ?? value;

  function type(typed: string): void {
    setDraft(typed);
    afterPause(() => {
      onChange({ q: typed });
      setDraft(null);
    });
  }

  function leave(): void {
    afterPause.flush();
    onLeave?.();
  }

  return (
    <SearchField
      {...field}
      label={t('search.label')}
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
    />
  );
});
