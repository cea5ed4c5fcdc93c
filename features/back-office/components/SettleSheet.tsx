import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { FormField } from '@/components/form';
import { ConfirmSheet } from '@/components/status';
import { Panel, Text } from '@/components/ui';
import { ChangeFacts, lineFullName } from '@/features/lines';
import { useWrite } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import { CHANGE_NAMES } from '@domain/change-wording';
import { failureReasonSchema, type Settlement } from '@domain/settlement';

import { type QueuedBatch, type QueuedOperation, settleBatch } from '../api';
import { useStrings } from '../locales';

const failureSchema = z.object({ error: failureReasonSchema });

export interface Verdict {
  state: Settlement['state'];
  batch: QueuedBatch;
  /** Left out for all that is pending in the batch. */
  operation?: QueuedOperation;
}

export function SettleSheet({
  state,
  batch,
  operation,
  onClose,
}: Verdict & { onClose: () => void }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const { line, before, after } = operation ?? batch;
  const count = operation ? 1 : batch.pendingCount;
  const target = { batchId: batch.id, operationId: operation?.id };

  const form = useForm({ resolver: zodResolver(failureSchema), defaultValues: { error: '' } });
  const settle = useWrite(settleBatch, ({ settled }) => {
    const tone = state === 'done' ? 'success' : 'neutral';
    showToast(t(`changes.${state}.toast`, { count: settled }), tone);
    onClose();
  });
  const fail = form.handleSubmit(({ error }) =>
    settle.run({ ...target, result: { state: 'failed', error } }),
  );

  return (
    <ConfirmSheet
      title={t(`changes.${state}.question`, { count })}
      subtitle={`${batch.company} · ${format.pick(CHANGE_NAMES[batch.kind])}`}
      task={settle}
      dirty={form.formState.isDirty}
      destructive={state === 'failed'}
      confirmLabel={t(`changes.${state}.one`)}
      onConfirm={() =>
        state === 'done' ? settle.run({ ...target, result: { state } }) : void fail()
      }
      onClose={onClose}
    >
      <Panel>
        <Text variant="strong" color="navy">
          {line ? lineFullName(line) : common('numbers', { count })}
        </Text>
        <ChangeFacts before={before} after={after} />
      </Panel>
      {state === 'done' ? (
        <Text color="muted">{t('changes.done.hint')}</Text>
      ) : (
        <FormField
          multiline
          control={form.control}
          name="error"
          label={t('changes.reason')}
          hint={t('changes.failed.hint')}
        />
      )}
    </ConfirmSheet>
  );
}
