import { z } from 'zod';

import { invoke, rpc } from '@/lib/backend/calls';
import { type Page, pageSchema } from '@/lib/data';
import { type Account, accountSchema } from '@domain/account';
import type { ThresholdRequest } from '@domain/balance-threshold';
import { ledgerCategorySchema, type TransactionType, transactionTypeSchema } from '@domain/ledger';
import type { Period } from '@domain/period';

export const accountsSchema = z.array(accountSchema);

export const fetchAccounts = (): Promise<Account[]> => rpc('list_accounts', {}, accountsSchema);

export const monthlySpendSchema = z.array(
  z.object({
    month: z.string(),
    amount: z.int(),
    categories: z.array(z.object({ category: ledgerCategorySchema, amount: z.int() })),
  }),
);
export type MonthSpend = z.infer<typeof monthlySpendSchema>[number];

export function fetchMonthlySpend(accountId: string | null): Promise<MonthSpend[]> {
  return rpc('monthly_spend', { p_account_id: accountId }, monthlySpendSchema);
}

const optionalText = z.string().nullable();

const transactionSchema = z.object({
  id: z.int(),
  type: transactionTypeSchema,
  category: ledgerCategorySchema,
  amount: z.int(),
  net: z.int(),
  vat: z.int(),
  levy: z.int(),
  description: z.string(),
  quantity: z.number().nullable(),
  unit: optionalText,
  postedAt: z.string(),
  usedAt: optionalText,
  paymentDocument: optionalText,
  payer: optionalText,
  purpose: optionalText,
  lineId: optionalText,
  msisdn: optionalText,
  label: optionalText,
  costCentre: optionalText,
});
export type Transaction = z.infer<typeof transactionSchema>;
export const transactionPageSchema = pageSchema(transactionSchema);

export interface Statement extends Period {
  accountId: string;
}

export interface TransactionQuery extends Statement {
  /** Null for both. */
  type: TransactionType | null;
}

const statementArgs = ({ accountId, from, to }: Statement): object => ({
  p_account_id: accountId,
  p_from: from,
  p_to: to,
});

export function fetchTransactions(
  query: TransactionQuery,
  cursor: unknown,
): Promise<Page<Transaction>> {
  const args = { ...statementArgs(query), p_type: query.type, p_cursor: cursor };
  return rpc('account_transactions', args, transactionPageSchema);
}

export const totalsSchema = z.record(
  transactionTypeSchema,
  z.object({ amount: z.int(), count: z.int() }),
);
export type Totals = z.infer<typeof totalsSchema>;

export function fetchTotals(statement: Statement): Promise<Totals> {
  return rpc('account_totals', statementArgs(statement), totalsSchema);
}

export function saveThreshold(request: ThresholdRequest, key: string): Promise<unknown> {
  return invoke('setBalanceThreshold', { ...request, key }, z.unknown());
}
