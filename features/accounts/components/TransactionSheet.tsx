import type { ReactNode } from 'react';

import { Button, Divided, Fact, Sheet } from '@/components/ui';
import { useLines } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { FACT_NAMES } from '@domain/change-wording';
import { CATEGORY_NAMES } from '@domain/ledger';
import { formatPhone } from '@domain/phone';

import type { Transaction } from '../api';
import { useStrings } from '../locales';
import { Movement } from './TransactionRow';

const CHARGE_PARTS = ['net', 'vat', 'levy'] as const;

type NamedValue = [name: string, value: string | null];

interface TransactionSheetProps {
  transaction: Transaction;
  onClose: () => void;
}

export function TransactionSheet({ transaction, onClose }: TransactionSheetProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { lineId, msisdn, usedAt, quantity, unit } = transaction;
  const openLine = useLines().data?.byId.get(lineId ?? '');
  const parts = transaction.type === 'charge' ? CHARGE_PARTS : [];

  const facts: NamedValue[] = [
    [t('transaction.postedAt'), format.moment(transaction.postedAt)],
    [t('transaction.usedAt'), usedAt && format.moment(usedAt)],
    [t('transaction.category'), format.pick(CATEGORY_NAMES[transaction.category])],
    [format.pick(FACT_NAMES.msisdn), msisdn && formatPhone(msisdn)],
    [format.pick(FACT_NAMES.label), transaction.label],
    [format.pick(FACT_NAMES.costCentre), transaction.costCentre],
    [
      t('transaction.quantity'),
      quantity === null ? null : `${quantity.toLocaleString(format.language)} ${unit ?? ''}`,
    ],
    ...parts.map((part): NamedValue => [t(`transaction.${part}`), format.money(transaction[part])]),
    [t('transaction.paymentDocument'), transaction.paymentDocument],
    [t('transaction.payer'), transaction.payer],
    [t('topUp.purpose'), transaction.purpose],
  ];

  return (
    <Sheet
      title={transaction.description}
      onClose={onClose}
      footer={
        openLine && (
          <Button
            variant="outline"
            label={t('transaction.openNumber')}
            href={`/numbers/${openLine.id}`}
            onPress={onClose}
          />
        )
      }
    >
      <Movement variant="title" transaction={transaction} />
      <Divided>
        {facts.map(([name, value]) =>
          value ? <Fact key={name} name={name} value={value} /> : null,
        )}
      </Divided>
    </Sheet>
  );
}
