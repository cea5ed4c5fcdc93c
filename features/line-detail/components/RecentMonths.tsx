import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';

import { Loaded } from '@/components/status';
import {
  Button,
  Card,
  Column,
  Money,
  MonthChart,
  Row,
  Section,
  Skeleton,
  Text,
} from '@/components/ui';
import { useToday } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { type Day, monthOf } from '@domain/kyiv-time';
import { getMonthPeriod } from '@domain/period';
import { REPORT_NAMES } from '@domain/report-wording';

import type { LineDetail } from '../api';
import { useStrings } from '../locales';
import type { OpenLine } from '../store';

interface ChartProps extends Pick<LineDetail, 'months'> {
  selectedMonth: Day | undefined;
  onSelect: (month: Day) => void;
}

function Chart({ months, selectedMonth, onSelect }: ChartProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const shown = months.find(({ month }) => month === selectedMonth) ?? months.at(-1);
  if (!shown || months.every(({ amount }) => amount === 0)) {
    return <Text color="muted">{t('months.none')}</Text>;
  }
  return (
    <>
      <Row spread wrap>
        <Text color="muted">{format.date(shown.month, 'monthYear')}</Text>
        <Money amount={shown.amount} />
      </Row>
      <MonthChart
        label={t('months.title')}
        months={months}
        selected={shown.month}
        onSelect={onSelect}
      />
    </>
  );
}

export function RecentMonths({ line, detail }: OpenLine): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const today = useToday();
  const [selectedMonth, setSelectedMonth] = useState<Day>();
  const { from, to } = getMonthPeriod(selectedMonth ?? monthOf(today), today);
  const Ground = useLayout().wide ? Column : Card;
  return (
    <Section title={t('months.title')}>
      <Ground gap="md">
        <Loaded from={detail} skeleton={<Skeleton height={116} />}>
          {({ months }) => (
            <Chart months={months} selectedMonth={selectedMonth} onSelect={setSelectedMonth} />
          )}
        </Loaded>
        <Button
          small
          variant="outline"
          icon={ReceiptText}
          label={format.pick(REPORT_NAMES.itemisedBill)}
          href={`/reports/new?type=itemisedBill&line=${line.id}&from=${from}&to=${to}`}
        />
      </Ground>
    </Section>
  );
}
