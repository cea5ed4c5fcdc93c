import { zodResolver } from '@hookform/resolvers/zod';
import KeyRound from 'lucide-react-native/icons/key-round';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormField } from '@/components/form';
import { Countdown, TaskButton, TaskStatus } from '@/components/status';
import { Button, Notice, Sheet, Text } from '@/components/ui';
import { useCoordinator } from '@/context/session';
import { useOnline, useSecondsLeft, useWrite } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { type DocumentDetail, signConfirmationSchema } from '@domain/document';

import { confirmSign, requestSignCode } from '../api';
import { useStrings } from '../locales';

interface SignSheetProps {
  document: DocumentDetail;
  onClose: () => void;
}

/** Its step follows from the server's state, so leaving the app to read the mail loses nothing. */
export function SignSheet({ document, onClose }: SignSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const { email, company } = useCoordinator();
  const { signing } = document;
  const codeSeconds = useSecondsLeft(signing.codeExpiresAt);
  const resendSeconds = useSecondsLeft(signing.resendAt);

  const form = useForm({
    resolver: zodResolver(signConfirmationSchema),
    defaultValues: { documentId: document.id, code: '' },
  });
  const confirming = useWrite(confirmSign, () => showToast(t('sign.done')));
  const [wasCodeRequested, setWasCodeRequested] = useState(false);
  const mailing = useWrite(requestSignCode, () => {
    setWasCodeRequested(true);
    form.reset();
    confirming.clearError();
  });
  const mail = (): void => mailing.run(document.id);
  const submit = form.handleSubmit((confirmation) => confirming.run(confirmation));
  const sheet = { title: t('sign.title'), subtitle: document.title, onClose };

  if (codeSeconds === 0) {
    const isExpired = signing.codeExpiresAt !== null || confirming.error !== null;
    // A retry succeeds while the first call is still sending, and that call can yet withdraw the code.
    const isWithdrawn = wasCodeRequested && !isExpired && !mailing.busy && !mailing.error;
    return (
      <Sheet
        {...sheet}
        footer={<TaskButton task={mailing} label={t('sign.send')} onPress={mail} />}
      >
        {isExpired && <Notice tone="warning" text={t('errors.sign_code_expired')} />}
        {isWithdrawn && <Notice tone="danger" text={t('errors.sign_code_not_sent')} />}
        <Text color="muted">{t('sign.lead', { email, company: company.name })}</Text>
        <Text variant="caption" color="muted">
          {t('sign.nature')}
        </Text>
      </Sheet>
    );
  }

  const isCodeWrong = confirming.error?.code === 'sign_code_wrong';
  const attemptsLeft = t('sign.attempts', { count: signing.attemptsLeft });
  const resendLabel =
    resendSeconds > 0
      ? t('sign.resendIn', { time: format.countdown(resendSeconds) })
      : t('sign.resend');
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <TaskStatus task={mailing} />
          <TaskButton
            task={isCodeWrong ? { ...confirming, error: null } : confirming}
            label={t('sign.confirm')}
            onPress={submit}
          />
          <Button
            small
            variant="quiet"
            label={resendLabel}
            disabled={resendSeconds > 0 || !online}
            busy={mailing.busy}
            onPress={mail}
          />
        </>
      }
    >
      <Text color="muted">{t('sign.sent', { email })}</Text>
      <FormField
        autoFocus
        control={form.control}
        name="code"
        label={t('sign.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        icon={KeyRound}
        hint={attemptsLeft}
        error={isCodeWrong ? `${t('errors.sign_code_wrong')} ${attemptsLeft}.` : undefined}
        onSubmitEditing={submit}
      />
      <Countdown label={t('sign.validFor')} seconds={codeSeconds} />
    </Sheet>
  );
}
