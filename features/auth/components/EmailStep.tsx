import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/form';
import { NavyScreen } from '@/components/shell';
import { TaskStatus } from '@/components/status';
import { Button, Notice } from '@/components/ui';
import { useTask } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { emailSchema } from '@domain/text';

import { sendCode } from '../api';
import { useStrings } from '../locales';
import { LanguageSwitch } from './LanguageSwitch';

const formSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  email: string;
  sessionExpired: boolean;
  onSent: (email: string) => void;
}

export function EmailStep({ email, sessionExpired, onSent }: EmailStepProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const form = useForm({ resolver: zodResolver(formSchema), defaultValues: { email } });
  const sending = useTask(sendCode, (_, address) => onSent(address));
  const submit = form.handleSubmit((values) => sending.run(values.email));
  // After a lost response or a resend limit, an earlier code may already be in the mailbox.
  const showCodeStep = form.handleSubmit((values) => onSent(values.email));

  if (sending.error?.code === 'not_registered') {
    return (
      <NavyScreen
        title={t('unknown.title')}
        lead={t('unknown.lead', { email: form.getValues('email').trim() })}
        footer={<Button variant="accent" label={t('otherEmail')} onPress={sending.clearError} />}
      />
    );
  }
  return (
    <NavyScreen
      title="Liniya"
      lead={t('tagline')}
      footer={
        <>
          <TaskStatus task={sending} />
          <Button variant="accent" label={t('sendCode')} busy={sending.busy} onPress={submit} />
          {sending.error && (
            <Button small variant="onNavy" label={t('enterCode')} onPress={showCodeStep} />
          )}
          <LanguageSwitch />
        </>
      }
    >
      {sessionExpired && <Notice tone="warning" text={format.error('unauthorized')} />}
      <FormField
        onNavy
        control={form.control}
        name="email"
        label={t('email')}
        hint={t('emailHint')}
        placeholder="name@company.ua"
        icon={Mail}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
    </NavyScreen>
  );
}
