import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { Button, Divided, Fact, Sheet } from '@/components/ui';
import { useLines } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { FACT_NAMES } from '@domain/change-wording';
import { kyivDay } from '@domain/kyiv-time';
import { CATEGORY_NAMES } from '@domain/ledger';
import { formatPhone } from '@domain/phone';

import type { Transaction } from '../api';
import { useStrings } from '../locales';
import { Movement } from './TransactionRow';

const CHARGE_PARTS = ['net', 'vat', 'levy'] as const;

type NamedValue = [name: string, value: string | null];

function getDisputeHref(accountId: string, charge: Transaction): Href {
  const { amount, postedAt, description, msisdn } = charge;
  return {
    pathname: '/requests/new',
    params: {
      type: 'accountAction',
      kind: 'dispute',
      account: accountId,
      amount,
      date: kyivDay(postedAt),
      description: msisdn ? `${description}, ${formatPhone(msisdn)}` : description,
    },
  };
}

interface TransactionSheetProps {
  accountId: string;
  transaction: Transaction;
  onClose: () => void;
}

export function TransactionSheet({
  accountId,
  transaction,
  onClose,
}: TransactionSheetProps): ReactNode {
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

  // A charge with a negative amount is a refund.
  const isDisputable = transaction.type === 'charge' && transaction.amount > 0;
  const actions = (
    <>
      {openLine && (
        <Button
          variant="outline"
          label={t('transaction.openNumber')}
          href={`/numbers/${openLine.id}`}
          onPress={onClose}
        />
      )}
      {isDisputable && (
        <Button
          variant="quiet"
          label={t('transaction.dispute')}
          href={getDisputeHref(accountId, transaction)}
          onPress={onClose}
        />
      )}
    </>
  );

  return (
    <Sheet
      title={transaction.description}
      onClose={onClose}
      footer={(openLine ?? isDisputable) && actions}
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
