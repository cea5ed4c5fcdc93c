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

export function OverLimit({ line, book, catalogue }: OpenLine): ReactNode {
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
  const excess = line.monthSpend - (line.monthlyLimit ?? 0);
  const step = STEPS.find(({ blocks }) => blocks.some((id) => !line.serviceIds.includes(id)));

  function block({ blocks, start }: Step): void {
    flow[start]({ type: 'block', services: Object.fromEntries(blocks.map((id) => [id, true])) });
  }

  return (
    <Column gap="sm">
      <Notice
        tone="danger"
        title={
          excess > 0 ? t('overLimit.by', { amount: format.money(excess) }) : t('overLimit.reached')
        }
        text={t('overLimit.warnsOnly')}
      />
      {step && line.status === 'active' && (
        <>
          {online && !flow.proposal && <TaskStatus task={flow.task} />}
          <Button
            small
            variant="danger"
            icon={EDITOR_ICONS.block}
            label={t(`overLimit.${step.name}.action`)}
            busy={flow.task.busy}
            disabled={!online}
            onPress={() => block(step)}
          />
          <Text variant="caption" color="muted" align="center">
            {t(`overLimit.${step.name}.covers`)}
          </Text>
        </>
      )}
      {/* Opens only if the operator charges for a block. */}
      <ReviewSheet title={format.pick(CHANGE_NAMES.block)} flow={flow} catalogue={catalogue} />
    </Column>
  );
}
