import type { ReactNode } from 'react';

import { TaskStatus } from '@/components/status';
import { Button, Column, Notice, Text } from '@/components/ui';
import { EDITOR_ICONS, ReviewSheet, useEditFlow } from '@/features/line-editors';
import { useOnline } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';
import type { BlockId } from '@domain/catalogue';
import { CHANGE_NAMES } from '@domain/change-wording';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';

interface Step {
  name: 'extras' | 'rest';
  blocks: BlockId[];
  start: 'send' | 'review';
}

/** One tap blocks the costly extras. Leaving someone without a phone is confirmed first. */
const STEPS: Step[] = [
  { name: 'extras', blocks: ['internationalCalls', 'roaming', 'premiumSms'], start: 'send' },
  { name: 'rest', blocks: ['outgoingCalls', 'data'], start: 'review' },
];

function BlockAction({ line, book, catalogue, step }: OpenLine & { step: Step }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const online = useOnline();
  const flow = useEditFlow({
    book,
    line,
    lineIds: [line.id],
    onSent() {
      flow.withdraw();
      showToast(t('overLimit.sent'), 'neutral');
    },
  });

  function requestBlocks(): void {
    const services = Object.fromEntries(step.blocks.map((id) => [id, true]));
    flow[step.start]({ type: 'block', services });
  }

  return (
    <>
      {online && !flow.proposal && <TaskStatus task={flow.task} />}
      <Button
        small
        variant="danger"
        icon={EDITOR_ICONS.block}
        label={t(`overLimit.${step.name}.action`)}
        busy={flow.task.busy}
        disabled={!online}
        onPress={requestBlocks}
      />
      <Text variant="caption" color="muted" align="center">
        {t(`overLimit.${step.name}.covers`)}
      </Text>
      <ReviewSheet title={format.pick(CHANGE_NAMES.block)} flow={flow} catalogue={catalogue} />
    </>
  );
}

export function OverLimit(open: OpenLine): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { line } = open;
  const excess = line.monthSpend - (line.monthlyLimit ?? 0);
  const step = STEPS.find(({ blocks }) => blocks.some((id) => !line.serviceIds.includes(id)));
  // Unmounting also drops the idempotency key of a request whose response was lost.
  const canBlock = line.status === 'active' && !line.pending.includes('block');

  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        title={
          excess > 0 ? t('overLimit.by', { amount: format.money(excess) }) : t('overLimit.reached')
        }
        text={t('overLimit.warnsOnly')}
      />
      {step && canBlock && <BlockAction {...open} step={step} />}
    </Column>
  );
}
