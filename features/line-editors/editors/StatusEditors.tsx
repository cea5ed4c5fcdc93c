import { type ReactNode, useState } from 'react';

import { RadioRow } from '@/components/form';
import { Column, Divided, Notice, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { type SuspendReason, suspendReasonSchema } from '@domain/change';
import { SUSPEND_REASON_NAMES } from '@domain/change-wording';

import { EditorSheet, useEditor } from '../components/EditorSheet';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';

export function SuspendEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const editor = useEditor('suspend', props);
  const [reason, setReason] = useState<SuspendReason>();

  return (
    <EditorSheet
      editor={editor}
      sendLabel={t('names.suspend')}
      onSubmit={() => editor.submit({ type: 'suspend', reason })}
    >
      <Text color="muted">{t('suspend.lead')}</Text>
      <Column role="radiogroup" aria-label={t('suspend.reason')}>
        <Text aria-hidden variant="label" color="navy">
          {t('suspend.reason')}
        </Text>
        <Divided>
          {[undefined, ...suspendReasonSchema.options].map((option) => (
            <RadioRow
              key={option ?? 'none'}
              title={option ? format.pick(SUSPEND_REASON_NAMES[option]) : t('suspend.noReason')}
              checked={option === reason}
              onChange={() => setReason(option)}
            />
          ))}
        </Divided>
      </Column>
    </EditorSheet>
  );
}

export function ResumeEditor(props: EditorProps): ReactNode {
  const t = useStrings();
  const editor = useEditor('resume', props);
  const lost = props.lineIds.filter((id) => {
    const line = props.book.byId.get(id);
    return line?.simLost && line.status === 'suspended';
  });

  return (
    <EditorSheet
      editor={editor}
      sendLabel={t('names.resume')}
      onSubmit={() => editor.submit({ type: 'resume' })}
    >
      <Text color="muted">{t('resume.lead')}</Text>
      {lost.length > 0 && (
        <Notice
          tone="warning"
          title={props.line ? t('resume.lost') : t('resume.lostAmong', { count: lost.length })}
          text={t('resume.lostRisk')}
        />
      )}
    </EditorSheet>
  );
}
