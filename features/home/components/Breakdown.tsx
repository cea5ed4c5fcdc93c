import type { ReactNode } from 'react';

import { Loaded } from '@/components/status';
import { Columns, Section, Skeleton, Text } from '@/components/ui';
import type { MonthSpend } from '@/features/accounts';
import { lineName } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { CATEGORY_NAMES } from '@domain/ledger';

import { useStrings } from '../locales';
import { useSpenders } from '../store';
import { ShareChart } from './ShareChart';

/** One month's charges by category, by cost centre and by line. */
export function Breakdown({ spend }: { spend: MonthSpend }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const month = (
    <Text variant="caption" color="muted" align="right">
      {format.date(spend.month, 'monthYear')}
    </Text>
  );
  return (
    <Section title={t('breakdown.title')} action={month}>
      <Loaded from={useSpenders(spend.month)} skeleton={<Skeleton height={332} />}>
        {({ costCentres, lines }) => (
          <Columns>
            <ShareChart
              title={t('breakdown.categories')}
              shares={spend.categories.map(({ category, amount }) => ({
                name: format.pick(CATEGORY_NAMES[category]),
                amount,
              }))}
            />
            <ShareChart
              title={t('breakdown.costCentres')}
              shares={costCentres.map(({ name, amount }) => ({
                name: name ?? t('breakdown.noCostCentre'),
                amount,
              }))}
            />
            <ShareChart
              title={t('breakdown.lines')}
              shares={lines.map((line) => ({
                name: lineName(line),
                amount: line.amount,
                href: line.closed ? undefined : `/numbers/${line.id}`,
              }))}
            />
          </Columns>
        )}
      </Loaded>
    </Section>
  );
}
