import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { useCommonStrings } from '@/lib/i18n';

import { IconButton } from '../ui';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = TextFieldProps & Required<Pick<TextFieldProps, 'value' | 'onChangeText'>>;

export function SearchField(props: SearchFieldProps): ReactNode {
  const t = useCommonStrings();
  const clear = (
    <IconButton
      icon={X}
      size={20}
      label={t('clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <TextField
      round
      hideLabel
      role="searchbox"
      icon={Search}
      accessory={props.value ? clear : undefined}
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      {...props}
    />
  );
}
