import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { PeriodChip } from '@/components/form';
import { Loaded, ShowMore } from '@/components/status';
import {
  ChipChoice,
  ChipStrip,
  EmptyState,
  ListCard,
  Money,
  Panel,
  Row,
  Section,
  Text,
} from '@/components/ui';
import { together } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';
import type { Account } from '@domain/account';
import { type TransactionType, transactionTypeSchema } from '@domain/ledger';

import type { Totals, Transaction } from '../api';
import { useStrings } from '../locales';
import { useStatementFilter } from '../statement-filter';
import { useTotals, useTransactions } from '../store';
import { TransactionRow } from './TransactionRow';
import { TransactionSheet } from './TransactionSheet';

const TYPES = transactionTypeSchema.options;

function TotalPanels({ totals, types }: { totals: Totals; types: TransactionType[] }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  return (
    <Row wrap>
      {types.map((type) => (
        <Panel key={type} gap="xs" style={styles.total}>
          <Text variant="caption" color="navy">
            {t(`transactions.${type}`)} · {format.count(totals[type].count)}
          </Text>
          <Money color="navy" amount={totals[type].amount} />
        </Panel>
      ))}
    </Row>
  );
}

export function Transactions({ account }: { account: Account }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const { period, type, earliest, setPeriod, setType } = useStatementFilter();
  const query = { accountId: account.id, ...period, type };
  const list = useTransactions(query);
  const statement = together({ page: list, totals: useTotals(query) });
  const [open, setOpen] = useState<Transaction | null>(null);

  return (
    <Section title={t('transactions.title')}>
      <ChipStrip>
        <PeriodChip value={period} earliest={earliest} onChange={setPeriod} />
        <ChipChoice
          label={t('transactions.type')}
          options={[
            { value: null, label: common('all') },
            ...TYPES.map((value) => ({ value, label: t(`transactions.${value}`) })),
          ]}
          value={type}
          onChange={setType}
        />
      </ChipStrip>
      <Loaded from={statement}>
        {({ page, totals }) =>
          page.rows.length > 0 ? (
            <>
              <TotalPanels totals={totals} types={type ? [type] : TYPES} />
              {period.to > (account.billedThrough ?? '') && (
                <Text variant="caption" color="muted">
                  {t('transactions.provisional')}
                </Text>
              )}
              <ListCard>
                {page.rows.map((row) => (
                  <TransactionRow key={row.id} transaction={row} onOpen={setOpen} />
                ))}
              </ListCard>
              <ShowMore list={list} />
            </>
          ) : (
            <EmptyState
              icon={ReceiptText}
              title={t('transactions.emptyTitle')}
              hint={t('transactions.emptyHint')}
            />
          )
        }
      </Loaded>
      {open && (
        <TransactionSheet accountId={account.id} transaction={open} onClose={() => setOpen(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  total: { flexGrow: 1, minWidth: '45%' },
});
