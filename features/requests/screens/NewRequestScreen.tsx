import { router, useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { FormField, Labelled, useField } from '@/components/form';
import { Screen } from '@/components/shell';
import { Card, ChipChoice, Column, Columns, Notice } from '@/components/ui';
import { useCoordinator } from '@/context/session';
import { FilesField, SendButton } from '@/features/attachments';
import { useWrite } from '@/lib/data';
import { useLayout } from '@/lib/layout';
import { showToast } from '@/lib/toast';
import { FILE_KINDS } from '@domain/attachment';
import {
  actionKindSchema,
  fieldsOf,
  MAX_ATTACHMENTS,
  type RequestSubject,
  requestTypeSchema,
} from '@domain/request';

import { writeRequest } from '../api';
import { RequestField } from '../components/RequestField';
import { TypeChoice } from '../components/TypeChoice';
import { useDraftForm } from '../drafts';
import { useStrings } from '../locales';
import { useFieldLabel } from '../naming';
import { getDraftName, type Prefill, prefillSchema, useInitialValues } from '../prefill';
import { type FilledRequestForm, resolverFor, restoredFormSchema } from '../request-form';

const paramsSchema = z.object({
  type: requestTypeSchema.optional().catch(undefined),
  kind: actionKindSchema.default('newLine').catch('newLine'),
  /** Set once `type` or `kind` is changed in the form, so that it keeps its draft. */
  draft: z.string().optional().catch(undefined),
});

interface NewRequestProps extends z.infer<typeof paramsSchema> {
  draft: string;
  prefill: Prefill;
}

function NewRequest({ draft, prefill, ...params }: NewRequestProps): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const { company } = useCoordinator();
  const { type = 'ownerChange', kind } = params;
  const subject: RequestSubject = { type, kind: type === 'accountAction' ? kind : null };
  const hasForm = wide || params.type !== undefined;
  const labelOf = useFieldLabel(subject);

  const { form, sendOnce, discard } = useDraftForm({
    name: draft,
    blank: useInitialValues(prefill),
    restoredSchema: restoredFormSchema,
    resolver: resolverFor(subject),
  });
  const files = useField(form.control, 'attachments');
  const navigation = useNavigation();
  const sending = useWrite(
    (request: FilledRequestForm & RequestSubject, newKey) =>
      sendOnce(newKey, (key) => writeRequest('fileRequest', company.id, { ...request, key })),
    (id) => {
      discard();
      showToast(t('form.sent'));
      if (navigation.isFocused()) router.replace(`/requests/${id}`);
    },
  );

  const Body = wide ? Card : Column;
  const send = (
    <SendButton
      task={sending}
      label={t('form.send')}
      onPress={form.handleSubmit(
        (filled) => sending.run({ ...filled, ...subject }),
        () => showToast(t('form.incomplete'), 'danger'),
      )}
    />
  );

  return (
    <Screen
      title={t('new')}
      back="/requests"
      width={wide ? 'page' : 'form'}
      footer={!wide && hasForm && send}
    >
      {company.manager === null && <Notice tone="warning" text={t('form.noManager')} />}
      <Columns shares={[2, 3]}>
        <TypeChoice
          value={hasForm ? type : undefined}
          onChange={(chosen) => router.setParams({ type: chosen, draft })}
        />
        {hasForm && (
          <Body gap="lg">
            {subject.kind && (
              <Labelled label={t('form.action')}>
                <ChipChoice
                  label={t('form.action')}
                  options={actionKindSchema.options.map((value) => ({
                    value,
                    label: t(`kinds.${value}`),
                  }))}
                  value={kind}
                  onChange={(chosen) => router.setParams({ kind: chosen, draft })}
                />
              </Labelled>
            )}
            {fieldsOf(subject).map((name) => (
              <RequestField key={name} control={form.control} name={name} label={labelOf(name)} />
            ))}
            <FormField
              multiline
              control={form.control}
              name="description"
              label={t('form.description')}
              hint={t(`descriptionHints.${type === 'accountAction' ? kind : type}`)}
            />
            <FilesField
              {...files}
              kinds={FILE_KINDS}
              max={MAX_ATTACHMENTS}
              disabled={sending.busy}
            />
            {wide && send}
          </Body>
        )}
      </Columns>
    </Screen>
  );
}

export function NewRequestScreen(): ReactNode {
  const params = useLocalSearchParams();
  const prefill = prefillSchema.parse(params);
  const { type, kind, draft = getDraftName(prefill, type, kind) } = paramsSchema.parse(params);
  return <NewRequest key={draft} type={type} kind={kind} draft={draft} prefill={prefill} />;
}
