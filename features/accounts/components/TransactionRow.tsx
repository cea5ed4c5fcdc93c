import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, ListRow, Money, Text } from '@/components/ui';
import { lineFullName } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import type { TextVariant } from '@/lib/theme';
import { CATEGORY_NAMES } from '@domain/ledger';

import type { Transaction } from '../api';

interface MovementProps {
  transaction: Transaction;
  variant?: TextVariant;
}

/** What a transaction did to the balance. */
export function Movement({ transaction, variant = 'strong' }: MovementProps): ReactNode {
  const amount = transaction.type === 'topup' ? transaction.amount : -transaction.amount;
  return <Money signed variant={variant} color={amount > 0 ? 'success' : 'text'} amount={amount} />;
}

interface TransactionRowProps {
  transaction: Transaction;
  onOpen: (transaction: Transaction) => void;
}

export const TransactionRow = memo(function TransactionRow({
  transaction,
  onOpen,
}: TransactionRowProps): ReactNode {
  const format = useFormat();
  const { wide } = useLayout();
  const { msisdn, label, category } = transaction;
  return (
    <ListRow
      title={transaction.description}
      subtitle={msisdn ? lineFullName({ msisdn, label }) : format.pick(CATEGORY_NAMES[category])}
      value={
        <Column style={styles.figures}>
          <Movement transaction={transaction} />
          <Text variant="caption" color="muted">
            {format.moment(transaction.postedAt)}
          </Text>
        </Column>
      }
      accessory={wide ? undefined : false}
      onPress={() => onOpen(transaction)}
    />
  );
});

const styles = StyleSheet.create({
  figures: { alignItems: 'flex-end', gap: 2 },
});
