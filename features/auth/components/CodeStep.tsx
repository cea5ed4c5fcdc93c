import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/form';
import { NavyScreen } from '@/components/shell';
import { TaskStatus } from '@/components/status';
import { Button } from '@/components/ui';
import { serverNow, useSecondsLeft, useTask } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { oneTimeCodeSchema } from '@domain/text';

import { sendCode, verifyCode } from '../api';
import { useStrings } from '../locales';

/** Auth sends one mail a minute to an address. */
const nextResendTime = (): number => serverNow() + 60_000;
const formSchema = z.object({ code: oneTimeCodeSchema });

export function CodeStep({ email, onBack }: { email: string; onBack: () => void }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { code: '' } });
  const [resendAt, setResendAt] = useState(nextResendTime);
  const secondsLeft = useSecondsLeft(resendAt);
  const verifying = useTask((code: string) => verifyCode(email, code));
  const resending = useTask(sendCode, () => {
    setResendAt(nextResendTime());
    verifying.clearError();
    showToast(t('code.resent'));
  });
  const submit = form.handleSubmit(({ code }) => verifying.run(code));
  const isCodeRefused = verifying.error?.code === 'sign_in_code_refused';

  return (
    <NavyScreen
      title={t('code.title')}
      lead={t('code.lead', { email })}
      footer={
        <>
          {!isCodeRefused && <TaskStatus task={verifying} />}
          <TaskStatus task={resending} />
          <Button variant="accent" label={t('signIn')} busy={verifying.busy} onPress={submit} />
          <Button
            small
            variant="onNavy"
            label={
              secondsLeft > 0
                ? t('code.resendIn', { time: format.countdown(secondsLeft) })
                : t('code.resend')
            }
            disabled={secondsLeft > 0}
            busy={resending.busy}
            onPress={() => resending.run(email)}
          />
          <Button small variant="onNavy" label={t('otherEmail')} onPress={onBack} />
        </>
      }
    >
      <FormField
        onNavy
        autoFocus
        control={form.control}
        name="code"
        label={t('code.label')}
        error={isCodeRefused ? t('errors.sign_in_code_refused') : undefined}
        icon={KeyRound}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
    </NavyScreen>
  );
}
