import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { FormField, useField } from '@/components/form';
import { ChipChoice, Column, Row, Section } from '@/components/ui';
import { type ChosenFile, FilesField, SendButton } from '@/features/attachments';
import { useWrite } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { FILE_KINDS } from '@domain/attachment';
import {
  checkComment,
  checkReply,
  entryTextSchema,
  managerStatusSchema,
  MAX_ATTACHMENTS,
  REQUEST_STATUS_NAMES,
  type ServiceRequest,
} from '@domain/request';

import { writeRequest } from '../api';
import { droppedFilesSchema, useDraftForm } from '../drafts';
import { useStrings } from '../locales';
import { useIsManager } from '../store';

const formSchema = z.object({
  status: managerStatusSchema,
  text: entryTextSchema,
  attachments: z.custom<ChosenFile[]>(),
});
type Entry = z.infer<typeof formSchema>;
const restoredSchema = formSchema.extend({ text: z.string(), attachments: droppedFilesSchema });

const SIDES = {
  coordinator: { write: 'replyToRequest', schema: formSchema.superRefine(checkReply) },
  manager: { write: 'setRequestStatus', schema: formSchema.superRefine(checkComment) },
} as const;

/** Adds to the thread: a coordinator's reply, or a manager's comment and status. */
export function EntryForm({ request }: { request: ServiceRequest }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const side = useIsManager() ? 'manager' : 'coordinator';
  const status = request.status === 'new' ? 'inProgress' : request.status;
  const { form, sendOnce, discard } = useDraftForm<Entry, Entry>({
    name: request.id,
    blank: { status, text: '', attachments: [] },
    restoredSchema,
    resolver: zodResolver(SIDES[side].schema),
  });
  const { control, setValue } = form;
  const statusField = useField(control, 'status');
  const files = useField(control, 'attachments');

  // Skipped on mount, where it would overwrite the status of a restored draft.
  const previousStatus = useRef(status);
  useEffect(() => {
    if (status !== previousStatus.current) setValue('status', status);
    previousStatus.current = status;
  }, [setValue, status]);

  const sending = useWrite(
    (entry: Entry, newKey) =>
      sendOnce(newKey, (key) =>
        writeRequest(SIDES[side].write, request.company.id, {
          ...entry,
          requestId: request.id,
          key,
        }),
      ),
    (_, sent) => {
      discard();
      setValue('status', sent.status);
      showToast(t(`entry.${side}.sent`));
    },
  );

  return (
    <Section title={t(`entry.${side}.title`)}>
      {side === 'manager' && (
        <ChipChoice
          {...statusField}
          label={t('status')}
          options={managerStatusSchema.options.map((value) => ({
            value,
            label: format.pick(REQUEST_STATUS_NAMES[value]),
          }))}
        />
      )}
      <FormField
        multiline
        control={control}
        name="text"
        label={t(`entry.${side}.label`)}
        readOnly={sending.busy}
      />
      <Row wrap gap="md">
        <Column style={styles.action}>
          <FilesField {...files} kinds={FILE_KINDS} max={MAX_ATTACHMENTS} disabled={sending.busy} />
        </Column>
        <Column style={styles.action}>
          <SendButton
            task={sending}
            label={t(`entry.${side}.send`)}
            onPress={form.handleSubmit((entry) => sending.run(entry))}
          />
        </Column>
      </Row>
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1, flexShrink: 1, flexBasis: 260 },
});
