import { type ReactNode, useState } from 'react';

import { Loaded, ShowMore } from '@/components/status';
import { ChipChoice, ListCard, Section } from '@/components/ui';
import { ResultRow } from '@/features/line-editors';
import { lineName } from '@/features/lines';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import { type OperationState, operationStateSchema } from '@domain/change';
import { OPERATION_STATE_NAMES } from '@domain/change-wording';
import { formatPhone } from '@domain/phone';

import type { BatchProgress } from '../api';
import { useStrings } from '../locales';
import { useBatchResults } from '../store';

interface BatchResultsProps extends Pick<BatchProgress, 'counts'> {
  batchId: string;
}

export function BatchResults({ batchId, counts }: BatchResultsProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const [chosen, setChosen] = useState<OperationState | null>(null);
  const states = operationStateSchema.options.filter((it) => counts[it] > 0);
  const state = states.find((it) => it === chosen) ?? null;
  const results = useBatchResults({ batchId, state });

  const options = states.map((value) => ({
    value,
    label: `${format.pick(OPERATION_STATE_NAMES[value])} ${format.count(counts[value])}`,
  }));

  return (
    <Section title={t('results')}>
      {options.length > 1 && (
        <ChipChoice
          label={t('results')}
          options={[{ value: null, label: common('all') }, ...options]}
          value={state}
          onChange={setChosen}
        />
      )}
      <Loaded from={results}>
        {({ rows }) => (
          <ListCard>
            {rows.map(({ line, ...result }) => (
              <ResultRow
                key={line.id}
                title={lineName(line)}
                note={line.label === null ? undefined : formatPhone(line.msisdn)}
                result={result}
                href={line.closed ? undefined : `/numbers/${line.id}`}
              />
            ))}
          </ListCard>
        )}
      </Loaded>
      <ShowMore list={results} />
    </Section>
  );
}
