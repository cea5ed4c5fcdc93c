import Smartphone from 'lucide-react-native/icons/smartphone';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Columns, Divider, EmptyState } from '@/components/ui';
import {
  monthOrLatest,
  type MonthSpend,
  shortfallOf,
  SpendChart,
  TotalBalance,
} from '@/features/accounts';
import { useLayout } from '@/lib/layout';
import { colors, space } from '@/lib/theme';
import type { Account } from '@domain/account';
import type { Day } from '@domain/kyiv-time';

import { useStrings } from '../locales';
import { Breakdown } from './Breakdown';
import { NeedsAttention } from './NeedsAttention';
import { StatusCounts } from './StatusCounts';
import { Tiles } from './Tiles';

const CARD_OVERLAP = 40;

interface Parts {
  balance: ReactNode;
  chart: ReactNode;
  attention: ReactNode;
}

function PhoneLayout({ balance, chart, attention }: Parts): ReactNode {
  const { gutter } = useLayout();
  return (
    <Column gap="lg">
      <View style={[styles.navy, { marginHorizontal: -gutter, paddingHorizontal: gutter }]}>
        {balance}
      </View>
      <Card gap="sm" style={styles.summary}>
        {chart}
        <Divider />
        <StatusCounts />
      </Card>
      <Tiles />
      {attention}
    </Column>
  );
}

function WideLayout({ balance, chart, attention }: Parts): ReactNode {
  return (
    <>
      <Columns shares={[3, 2]}>
        <>
          {balance}
          <Card style={styles.filling}>{chart}</Card>
        </>
        <>
          <Card style={styles.counts}>
            <StatusCounts />
          </Card>
          {attention}
        </>
      </Columns>
      <Tiles />
    </>
  );
}

interface DashboardProps {
  accounts: Account[];
  months: MonthSpend[];
}

export function Dashboard({ accounts, months }: DashboardProps): ReactNode {
  const t = useStrings();
  const Layout = useLayout().wide ? WideLayout : PhoneLayout;
  const [month, setMonth] = useState<Day>();
  const selected = monthOrLatest(months, month);
  const isNew = accounts.every((account) => account.lineCount === 0 && !shortfallOf(account));

  return (
    <Column gap="xl">
      <Layout
        balance={<TotalBalance accounts={accounts} />}
        chart={
          <SpendChart months={months} selected={selected} onSelect={setMonth} wideHeight={150} />
        }
        attention={
          isNew ? (
            <Card style={styles.filling}>
              <EmptyState
                icon={Smartphone}
                title={t('noNumbers.title')}
                hint={t('noNumbers.hint')}
              />
            </Card>
          ) : (
            <NeedsAttention accounts={accounts} />
          )
        }
      />
      {months.some(({ categories }) => categories.length > 0) && <Breakdown spend={selected} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Carries on from the top bar, and scrolls away under it.
  navy: {
    marginTop: -space.lg,
    marginBottom: -(CARD_OVERLAP + space.lg),
    paddingBottom: CARD_OVERLAP + space.lg,
    backgroundColor: colors.navy,
  },
  summary: { paddingTop: space.lg, paddingBottom: space.md },
  counts: { paddingVertical: space.xl },
  filling: { flexGrow: 1, justifyContent: 'center' },
});
