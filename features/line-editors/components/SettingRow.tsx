import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SwitchRow } from '@/components/form';
import { ChipChoice, Column, ListRow } from '@/components/ui';
import { space } from '@/lib/theme';

import { useStrings } from '../locales';
import { type Setting, settingOf, settingSchema } from '../setting';

interface SettingRowProps {
  title: string;
  subtitle?: ReactNode;
  /** Whose words "on" and "off" take. */
  type?: 'service' | 'block';
  bulk: boolean;
  /** It can no longer be turned on. */
  offOnly?: boolean;
  value: Setting;
  onChange: (setting: Setting) => void;
}

/** A switch for one line, and on, off or leave for many. */
export function SettingRow({
  type = 'service',
  bulk,
  offOnly,
  value,
  onChange,
  ...row
}: SettingRowProps): ReactNode {
  const t = useStrings();
  if (!bulk) {
    return (
      <SwitchRow {...row} checked={value === 'on'} onChange={(on) => onChange(settingOf(on))} />
    );
  }
  const options = settingSchema.options
    .filter((setting) => !offOnly || setting !== 'on')
    .map((setting) => ({
      value: setting,
      label: setting === 'leave' ? t('leave') : t(`${type}.${setting}`),
    }));
  return (
    <Column style={styles.setting}>
      <ListRow {...row} style={styles.name} />
      <ChipChoice label={row.title} options={options} value={value} onChange={onChange} />
    </Column>
  );
}

const styles = StyleSheet.create({
  setting: { paddingBottom: space.sm },
  name: { minHeight: 0, paddingBottom: space.xs },
});
