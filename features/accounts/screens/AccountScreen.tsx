import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { Button, Card, Columns, EmptyState, Skeleton } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { type Account, formatAccountNumber } from '@domain/account';
import { monthOf } from '@domain/kyiv-time';

import { AccountTerms } from '../components/AccountTerms';
import { BalanceFigure } from '../components/BalanceFigure';
import { monthOrLatest, SpendChart } from '../components/SpendChart';
import { Transactions } from '../components/Transactions';
import { useStrings } from '../locales';
import { useStatementFilter } from '../statement-filter';
import { useAccounts, useMonthlySpend } from '../store';

/** A month's bar lists that month's transactions. */
function AccountSpend({ account }: { account: Account }): ReactNode {
  const { period, showMonth } = useStatementFilter();
  return (
    <Card>
      <Loaded from={useMonthlySpend(account.id)} skeleton={<Skeleton height={120} />}>
        {(months) => (
          <SpendChart
            months={months}
            selected={monthOrLatest(months, monthOf(period.to))}
            onSelect={showMonth}
            wideHeight={96}
          />
        )}
      </Loaded>
    </Card>
  );
}

export function AccountScreen(): ReactNode {
  const t = useStrings();
  const { wide } = useLayout();
  const { id } = useLocalSearchParams<{ id: string }>();
  const accounts = useAccounts();
  const account = accounts.data?.find((it) => it.id === id);

  if (!account) {
    return (
      <Screen title={t('title')} back="/accounts">
        <Loaded from={accounts}>
          {() => (
            <EmptyState
              icon={SearchX}
              title={t('missing.title')}
              hint={t('missing.hint')}
              action={
                <Button small variant="outline" label={t('missing.action')} href="/accounts" />
              }
            />
          )}
        </Loaded>
      </Screen>
    );
  }

  const balance = (
    <BalanceFigure
      label={[t('balance'), account.name].filter(Boolean).join(' · ')}
      amount={account.balance}
    />
  );
  return (
    <Screen
      title={t('account', { number: formatAccountNumber(account.accountNumber) })}
      back="/accounts"
      width="full"
      hero={balance}
    >
      <Columns shares={[4, 7]}>
        <>
          {wide && balance}
          <AccountSpend account={account} />
          <AccountTerms account={account} />
        </>
        <Transactions account={account} />
      </Columns>
    </Screen>
  );
}
