import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { DateField, FormField, typedDaySchema, useField } from '@/components/form';
import { Card } from '@/components/ui';
import { type ChosenFile, FilesField, SendButton } from '@/features/attachments';
import { CompanyField } from '@/features/companies';
import { serverNow, useToday, useWrite } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { newDocumentSchema } from '@domain/document';
import { kyivDay } from '@domain/kyiv-time';
import { shiftDays } from '@domain/period';

import { issueDocument } from '../api';
import { useStrings } from '../locales';

const USUAL_DAYS_TO_SIGN = 14;

const formSchema = newDocumentSchema.extend({
  signBy: typedDaySchema.refine((day) => day >= kyivDay(serverNow()), 'sign_by_passed'),
  file: z.custom<ChosenFile | null>().pipe(z.custom<ChosenFile>(Boolean, 'document_file_required')),
});

export function IssueForm(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      companyId: '',
      title: '',
      signBy: format.date(shiftDays(today, USUAL_DAYS_TO_SIGN), 'numericDate'),
      file: null,
    },
  });
  const file = useField(control, 'file');
  const issuing = useWrite(issueDocument, () => {
    reset();
    showToast(t('issue.done'));
  });

  return (
    <Card gap="lg">
      <CompanyField {...useField(control, 'companyId')} />
      <FormField control={control} name="title" label={t('issue.name')} />
      <DateField {...useField(control, 'signBy')} label={t('signBy')} earliest={today} />
      <FilesField
        kinds={['pdf']}
        max={1}
        value={file.value ? [file.value] : []}
        error={file.error}
        disabled={issuing.busy}
        onChange={([chosen = null]) => file.onChange(chosen)}
      />
      <SendButton
        task={issuing}
        label={t('issue.send')}
        onPress={handleSubmit((document) => issuing.run(document))}
      />
    </Card>
  );
}
