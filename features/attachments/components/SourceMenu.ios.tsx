import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { ActionSheetIOS, Linking } from 'react-native';

import { useCommonStrings, useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';
import { SOURCE_NAMES, type SourceMenuProps } from '../sources';

/**
 * A system action sheet, not a Modal. expo-image-picker resolves before its view controller is
 * dismissed, and a Modal that unmounts under it can stay presented and block all touches.
 */
export function SourceMenu({ error, onSelect, onClose }: SourceMenuProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();

  const showActionSheet = useEffectEvent(() => {
    const actions = SOURCE_NAMES.map((source) => ({
      label: t(error && source === 'files' ? 'fileInstead' : `sources.${source}`),
      onPress: () => onSelect(source),
    }));
    if (error?.status === 403) {
      actions.push({
        label: t('openSettings'),
        onPress: () => void Linking.openSettings().finally(onClose),
      });
    }
    actions.push({ label: common('cancel'), onPress: onClose });
    ActionSheetIOS.showActionSheetWithOptions(
      {
        message: error ? format.error(error) : undefined,
        options: actions.map((action) => action.label),
        cancelButtonIndex: actions.length - 1,
      },
      (index) => actions[index]?.onPress(),
    );
  });

  useEffect(() => showActionSheet(), []);
  useEffect(() => {
    if (error) showActionSheet();
  }, [error]);

  return null;
}
