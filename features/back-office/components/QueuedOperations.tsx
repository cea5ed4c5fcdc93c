import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';

import { Loaded, ShowMore } from '@/components/status';
import { Divided, IconButton, ListRow, Row, SkeletonRows } from '@/components/ui';
import { ChangeFacts, lineFullName } from '@/features/lines';
import { useOnline } from '@/lib/data';
import { formatPhone } from '@domain/phone';

import type { QueuedBatch } from '../api';
import { useStrings } from '../locales';
import { useQueuedOperations } from '../store';
import type { Verdict } from './SettleSheet';

const VERDICTS = [
  { state: 'failed', icon: X, color: 'danger' },
  { state: 'done', icon: Check, color: 'success' },
] as const;

export interface QueuedBatchProps {
  batch: QueuedBatch;
  onSettle: (verdict: Verdict) => void;
}

/** A batch's pending lines, to be settled one by one. */
export function QueuedOperations({ batch, onSettle }: QueuedBatchProps): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const list = useQueuedOperations(batch.id);
  return (
    <>
      <Loaded from={list} skeleton={<SkeletonRows count={2} />}>
        {({ rows }) => (
          <Divided>
            {rows.map((operation) => (
              <ListRow
                key={operation.id}
                title={lineFullName(operation.line)}
                subtitle={<ChangeFacts before={operation.before} after={operation.after} />}
                accessory={
                  <Row gap="xs">
                    {VERDICTS.map(({ state, ...look }) => (
                      <IconButton
                        key={state}
                        {...look}
                        label={`${t(`changes.${state}.one`)}: ${formatPhone(operation.line.msisdn)}`}
                        disabled={!online}
                        onPress={() => onSettle({ state, batch, operation })}
                      />
                    ))}
                  </Row>
                }
              />
            ))}
          </Divided>
        )}
      </Loaded>
      <ShowMore list={list} />
    </>
  );
}
