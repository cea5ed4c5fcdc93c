import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField, PUNCTUATED_NUMBER_KEYBOARD } from '@/components/form';
import { TaskButton } from '@/components/status';
import { Sheet, Text } from '@/components/ui';
import { useOnline, useWrite } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { type Account, formatAccountNumber } from '@domain/account';
import { typedMoneySchema } from '@domain/money';

import { saveThreshold } from '../api';
import { useStrings } from '../locales';

const formSchema = z.object({ threshold: typedMoneySchema });

interface ThresholdSheetProps {
  account: Account;
  onClose: () => void;
}

export function ThresholdSheet({ account, onClose }: ThresholdSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const online = useOnline();
  const stored = account.lowBalanceThreshold;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { threshold: stored === null ? '' : format.amount(stored) },
  });
  const save = useWrite(saveThreshold, (_, { threshold }) => {
    showToast(t(threshold === null ? 'threshold.removed' : 'threshold.saved'));
    onClose();
  });
  const submit = (): void =>
    void handleSubmit(({ threshold }) => save.run({ accountId: account.id, threshold }))();

  return (
    <Sheet
      title={t('threshold.title')}
      subtitle={t('account', { number: formatAccountNumber(account.accountNumber) })}
      dirty={formState.isDirty}
      footer={<TaskButton task={save} label={common('save')} onPress={submit} />}
      onClose={onClose}
    >
      <Text color="muted">{t('threshold.lead')}</Text>
      <FormField
        control={control}
        name="threshold"
        label={t('threshold.field')}
        hint={t('threshold.hint')}
        keyboardType={PUNCTUATED_NUMBER_KEYBOARD}
        onSubmitEditing={online ? submit : undefined}
      />
    </Sheet>
  );
}
