import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/form';
import { Notice } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { typedMoneySchema } from '@domain/money';
import { monthlyLimitSchema } from '@domain/notes';

import { ChangedMeanwhile } from '../components/ChangedMeanwhile';
import { EditorSheet, useEditor } from '../components/EditorSheet';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';

const formSchema = z.object({ monthlyLimit: typedMoneySchema.pipe(monthlyLimitSchema) });

export function LimitEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const editor = useEditor('monthlyLimit', props);
  const { line } = props;
  const held = line?.monthlyLimit ? format.amount(line.monthlyLimit) : null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { monthlyLimit: held ?? '' },
  });
  const submit = handleSubmit((notes) =>
    editor.submit({ type: 'notes', notes, seen: line && { monthlyLimit: line.monthlyLimit } }),
  );

  return (
    <EditorSheet editor={editor} dirty={formState.isDirty} onSubmit={submit}>
      <ChangedMeanwhile value={held} saving={editor.flow.task.busy} />
      <FormField
        control={control}
        name="monthlyLimit"
        label={t('limit.field')}
        hint={t(line ? 'limit.hint' : 'limit.bulkHint')}
        inputMode="decimal"
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Notice text={t('limit.warnsOnly')} />
    </EditorSheet>
  );
}
