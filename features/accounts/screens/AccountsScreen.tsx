import chunk from 'lodash/chunk';
import Wallet from 'lucide-react-native/icons/wallet';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Card, Column, Columns, EmptyState, Skeleton } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import type { Account } from '@domain/account';
import type { Day } from '@domain/kyiv-time';

import { AccountCard } from '../components/AccountCard';
import { TotalBalance } from '../components/BalanceFigure';
import { monthOrLatest, SpendChart } from '../components/SpendChart';
import { useStrings } from '../locales';
import { useAccounts, useMonthlySpend } from '../store';

function CompanySpend(): ReactNode {
  const [month, setMonth] = useState<Day>();
  return (
    <Card>
      <Loaded from={useMonthlySpend()} skeleton={<Skeleton height={200} />}>
        {(months) => (
          <SpendChart
            months={months}
            selected={monthOrLatest(months, month)}
            onSelect={setMonth}
            wideHeight={120}
          />
        )}
      </Loaded>
    </Card>
  );
}

function AccountGrid({ accounts }: { accounts: Account[] }): ReactNode {
  const cards = accounts.map((account) => <AccountCard key={account.id} account={account} />);
  if (!useLayout().wide) return <Column gap="md">{cards}</Column>;
  return (
    <Columns shares={[5, 8]}>
      <>
        <TotalBalance accounts={accounts} />
        <CompanySpend />
      </>
      <>
        {chunk(cards, 2).map((pair, index) => (
          <Columns key={index}>{pair}</Columns>
        ))}
      </>
    </Columns>
  );
}

export function AccountsScreen(): ReactNode {
  const t = useStrings();
  const accounts = useAccounts();
  const listed = accounts.data?.length ? accounts.data : undefined;
  return (
    <Screen
      inMoreMenu
      title={t('title')}
      width="full"
      hero={listed && <TotalBalance accounts={listed} />}
    >
      <Loaded from={accounts}>
        {(all) =>
          all.length > 0 ? (
            <AccountGrid accounts={all} />
          ) : (
            <EmptyState icon={Wallet} title={t('empty.title')} hint={t('empty.hint')} />
          )
        }
      </Loaded>
    </Screen>
  );
}
