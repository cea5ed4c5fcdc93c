import type { ReactNode } from 'react';

import { type FieldProps, SwitchRow } from '@/components/form';

import { useStrings } from '../locales';

export function MonthlySwitch({ value, onChange }: FieldProps<boolean>): ReactNode {
  const t = useStrings();
  return (
    <SwitchRow
      title={t('saved.monthly')}
      subtitle={t('saved.monthlyHint')}
      checked={value}
      onChange={onChange}
    />
  );
}
