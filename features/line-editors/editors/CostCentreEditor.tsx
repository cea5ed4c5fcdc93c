import { zodResolver } from '@hookform/resolvers/zod';
import countBy from 'lodash/countBy';
import { type ReactNode, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/form';
import { ChipChoice } from '@/components/ui';
import type { Line } from '@domain/line';
import { costCentreSchema } from '@domain/notes';
import { foldText } from '@domain/text';

import { ChangedMeanwhile } from '../components/ChangedMeanwhile';
import { EditorSheet, useEditor } from '../components/EditorSheet';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';

const MAX_SUGGESTIONS = 8;

const formSchema = z.object({ costCentre: costCentreSchema });

function costCentresByUse(lines: Line[]): string[] {
  return Object.entries(countBy(lines.flatMap((line) => line.costCentre ?? [])))
    .sort(([, a], [, b]) => b - a)
    .map(([name]) => name);
}

export function CostCentreEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const editor = useEditor('costCentre', props);
  const { line, book } = props;
  const { control, setValue, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { costCentre: line?.costCentre ?? '' },
  });
  const submit = handleSubmit((notes) =>
    editor.submit({ type: 'notes', notes, seen: line && { costCentre: line.costCentre } }),
  );

  const typed = useWatch({ control, name: 'costCentre' }) ?? '';
  const sought = formState.isDirty ? foldText(typed) : '';
  const suggestions = useMemo(() => costCentresByUse(book.all), [book])
    .filter((name) => foldText(name).includes(sought))
    .slice(0, MAX_SUGGESTIONS);

  return (
    <EditorSheet editor={editor} dirty={formState.isDirty} onSubmit={submit}>
      {line && <ChangedMeanwhile value={line.costCentre} saving={editor.flow.task.busy} />}
      <FormField
        control={control}
        name="costCentre"
        label={t('costCentre.field')}
        hint={t('costCentre.hint')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {suggestions.length > 0 && (
        <ChipChoice
          label={t('costCentre.existing')}
          options={suggestions.map((name) => ({ value: name, label: name }))}
          value={typed}
          onChange={(name) =>
            setValue('costCentre', name, { shouldDirty: true, shouldValidate: true })
          }
        />
      )}
    </EditorSheet>
  );
}
