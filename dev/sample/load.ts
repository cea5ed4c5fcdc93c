import chunk from 'lodash/chunk';
import once from 'lodash/once';

import { type Day, kyivDay, monthOf } from '@domain/kyiv-time';
import type { AccountRow, LineRow, TransactionRow } from '@domain/operator/feeds';
import { shiftDays, shiftMonths } from '@domain/period';

import { SERVICES, TARIFFS } from './catalogue';
import { operator } from '../backend/operator';

const FEED_ROWS = 2000;

export const feedCatalogue = once(async (): Promise<void> => {
  await operator('feedTariffs', { rows: TARIFFS });
  await operator('feedServices', { rows: SERVICES });
});

export async function feedLines(lines: LineRow[]): Promise<void> {
  for (const rows of chunk(lines, FEED_ROWS)) await operator('feedLines', { rows });
}

export async function feedLedger(ledger: TransactionRow[]): Promise<void> {
  for (const rows of chunk(ledger, FEED_ROWS)) await operator('feedTransactions', { rows });
}

/** The last `count` Kyiv months, ending with this one. */
export function recentMonths(count: number): Day[] {
  const thisMonth = monthOf(kyivDay(Date.now()));
  return Array.from({ length: count }, (_, index) => shiftMonths(thisMonth, index + 1 - count));
}

/** An account billed to the end of last month, with details for a top-up. */
export function sampleAccount(companyRef: string, accountNumber: string): AccountRow {
  return {
    accountNumber,
    companyRef,
    billedThrough: shiftDays(monthOf(kyivDay(Date.now())), -1),
    bankDetails: {
      recipient: 'ПрАТ «Лінія Мобайл»',
      taxCode: '00032945',
      iban: 'UA903052992990004149123456789',
      bank: 'АТ «Приклад Банк»',
      purpose: `Оплата послуг звʼязку, о/р ${accountNumber}`,
    },
  };
}
