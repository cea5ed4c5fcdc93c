import type { ReactNode } from 'react';

import { FormField, SwitchRow, useField } from '@/components/form';
import { Column } from '@/components/ui';

import { MonthlySwitch } from '../components/MonthlySwitch';
import { useStrings } from '../locales';
import type { FieldsProps } from './use-report-form';

export function KeepFields({ control }: FieldsProps): ReactNode {
  const t = useStrings();
  const keep = useField(control, 'keep');
  const monthly = useField(control, 'monthly');
  return (
    <Column gap="xs">
      <SwitchRow
        title={t('saved.keep')}
        subtitle={t('saved.keepHint')}
        checked={keep.value}
        onChange={keep.onChange}
      />
      {keep.value && (
        <>
          <FormField autoFocus control={control} name="name" label={t('saved.name')} />
          <MonthlySwitch {...monthly} />
        </>
      )}
    </Column>
  );
}
