import sumBy from 'lodash/sumBy';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { NavyGround } from '@/components/shell';
import { Balance, Column, Text } from '@/components/ui';
import { useLayout } from '@/lib/layout';
import { radius, space } from '@/lib/theme';
import type { Account } from '@domain/account';
import type { Kopecks } from '@domain/money';

import { useStrings } from '../locales';

/** From ten million hryvnias, the largest type no longer fits a small phone. */
const LONG_AMOUNT: Kopecks = 1_000_000_000;

interface BalanceFigureProps {
  label: string;
  amount: Kopecks;
}

/** A screen's main balance: on the navy of a phone's top bar, or a navy card of its own when wide. */
export function BalanceFigure({ label, amount }: BalanceFigureProps): ReactNode {
  const figure = (
    <Column>
      <Text variant="caption" color="onNavyMuted">
        {label}
      </Text>
      <Balance
        onNavy
        variant={Math.abs(amount) < LONG_AMOUNT ? 'display' : 'title'}
        amount={amount}
      />
    </Column>
  );
  return useLayout().wide ? <NavyGround style={styles.card}>{figure}</NavyGround> : figure;
}

export function TotalBalance({ accounts }: { accounts: Account[] }): ReactNode {
  const t = useStrings();
  return (
    <BalanceFigure
      label={t('totalBalance', { count: accounts.length })}
      amount={sumBy(accounts, (account) => account.balance)}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, borderRadius: radius.card, overflow: 'hidden' },
});
