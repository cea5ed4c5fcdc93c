import type { ReactNode } from 'react';

import { Column, Money, ProgressBar, Row, Skeleton, Text } from '@/components/ui';
import { isOverLimit } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { CATEGORY_NAMES } from '@domain/ledger';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';
import { Tile } from './Surfaces';

const NEAR_LIMIT = 0.8;

function Charges({ detail }: Pick<OpenLine, 'detail'>): ReactNode {
  const t = useStrings();
  const format = useFormat();
  // A failure is shown once, in the chart's place.
  if (!detail.data) return !detail.error && <Skeleton height={20} />;
  if (detail.data.charges.length === 0) return <Text color="muted">{t('spend.none')}</Text>;
  return detail.data.charges.map(({ category, amount }) => (
    <Row key={category} spread>
      <Text>{format.pick(CATEGORY_NAMES[category])}</Text>
      <Column>
        <Money bare amount={amount} />
      </Column>
    </Row>
  ));
}

export function MonthSpend({ line, detail }: OpenLine): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { monthSpend, monthlyLimit } = line;
  const share = monthlyLimit ? monthSpend / monthlyLimit : 0;
  const belowLimit = share >= NEAR_LIMIT ? 'warning' : 'navy';
  return (
    <Tile>
      <Column gap="xs">
        <Row spread wrap>
          <Text variant="label" color="navy">
            {t('spend.title')}
          </Text>
          {monthlyLimit !== null && (
            <Text variant="caption" color="muted">
              {t('spend.limit', { limit: format.money(monthlyLimit) })}
            </Text>
          )}
        </Row>
        <Money variant="title" amount={monthSpend} />
      </Column>
      {monthlyLimit !== null && (
        <ProgressBar
          label={t('spend.used')}
          share={share}
          color={isOverLimit(line) ? 'danger' : belowLimit}
        />
      )}
      <Charges detail={detail} />
    </Tile>
  );
}
