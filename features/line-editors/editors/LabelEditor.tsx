import { zodResolver } from '@hookform/resolvers/zod';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormField } from '@/components/form';
import { OfflineNotice, TaskStatus } from '@/components/status';
import { Column, IconButton } from '@/components/ui';
import type { LineBook } from '@/features/lines';
import { useOnline } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import { colors, sizes } from '@/lib/theme';
import type { Line } from '@domain/line';
import { labelSchema } from '@domain/notes';

import { ChangedMeanwhile } from '../components/ChangedMeanwhile';
import { labelDrafts } from '../label-drafts';
import { useStrings } from '../locales';
import { useEditFlow } from '../use-edit-flow';

const formSchema = z.object({ label: labelSchema });

interface LabelEditorProps {
  line: Line;
  book: LineBook;
  onNavy: boolean;
  onClose: () => void;
}

/** Stands in for the line's name while it is edited. */
export function LabelEditor({ line, book, onNavy, onClose }: LabelEditorProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const online = useOnline();
  const [draft] = useState(() => labelDrafts.get(line.id));

  function close(): void {
    labelDrafts.delete(line.id);
    onClose();
  }

  const { task, send } = useEditFlow({ book, line, lineIds: [line.id], onSent: close });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    mode: 'onChange',
    defaultValues: { label: draft ?? line.label ?? '' },
  });
  const submit = handleSubmit((notes) => {
    if (online) send({ type: 'notes', notes, seen: { label: line.label } });
  });

  return (
    <Column gap="sm">
      <FormField
        autoFocus={draft === undefined}
        control={control}
        name="label"
        onNavy={onNavy}
        label={t('label.field')}
        placeholder={t('label.placeholder')}
        autoComplete="off"
        enterKeyHint="done"
        onChangeText={(text) => labelDrafts.set(line.id, text)}
        onSubmitEditing={submit}
        onKeyPress={({ nativeEvent }) => nativeEvent.key === 'Escape' && close()}
        accessory={
          <>
            {task.busy ? (
              <ActivityIndicator
                aria-label={common('loading')}
                color={colors.navy}
                style={styles.spinner}
              />
            ) : (
              <IconButton icon={Check} label={common('save')} disabled={!online} onPress={submit} />
            )}
            <IconButton icon={X} label={common('cancel')} onPress={close} />
          </>
        }
      />
      <ChangedMeanwhile value={line.label} saving={task.busy} />
      {online ? <TaskStatus task={task} /> : <OfflineNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({
  spinner: { width: sizes.touch },
});
