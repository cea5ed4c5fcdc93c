import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';

import { FormField, useField } from '@/components/form';
import { ConfirmActions, TaskButton } from '@/components/status';
import { Button, Sheet, Text } from '@/components/ui';
import { useWrite } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { savedDetailsSchema, type SavedReport } from '@domain/report';

import { editSavedReport } from '../api';
import { useStrings } from '../locales';
import { MonthlySwitch } from './MonthlySwitch';

interface SavedSheetProps {
  saved: SavedReport;
  onClose: () => void;
}

/** Renames a saved report, switches its monthly run, or deletes it. */
export function SavedSheet({ saved, onClose }: SavedSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const savedReportId = saved.id;
  const [deleting, setDeleting] = useState(false);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(savedDetailsSchema),
    defaultValues: { name: saved.name, monthly: saved.nextMonth !== null },
  });
  const monthly = useField(control, 'monthly');
  const saving = useWrite(editSavedReport, onClose);
  const deletion = useWrite(editSavedReport, onClose);
  const save = handleSubmit((edit) => saving.run({ ...edit, action: 'update', savedReportId }));

  if (deleting) {
    return (
      <Sheet
        title={t('saved.removeQuestion')}
        subtitle={saved.name}
        onClose={() => setDeleting(false)}
        footer={
          <ConfirmActions
            destructive
            task={deletion}
            confirmLabel={t('remove.action')}
            onConfirm={() => deletion.run({ action: 'delete', savedReportId })}
            onCancel={() => setDeleting(false)}
          />
        }
      >
        <Text color="muted">{t('saved.removeEffect')}</Text>
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('saved.one')}
      dirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <TaskButton task={saving} label={common('save')} onPress={save} />
          <Button
            variant="quiet"
            icon={Trash}
            label={t('remove.action')}
            onPress={() => setDeleting(true)}
          />
        </>
      }
    >
      <FormField control={control} name="name" label={t('saved.name')} onSubmitEditing={save} />
      <MonthlySwitch {...monthly} />
    </Sheet>
  );
}
