import type { ReactNode } from 'react';

import { TaskButton } from '@/components/status';

import { useStrings } from '../locales';
import type { ReportForm } from './use-report-form';

export function SubmitButton({ sending, periodMistyped, submit }: ReportForm): ReactNode {
  const t = useStrings();
  return (
    <TaskButton
      task={sending}
      label={t('form.submit')}
      disabled={periodMistyped}
      onPress={submit}
    />
  );
}
