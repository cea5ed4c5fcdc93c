import {
  cached,
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  serverNow,
  usePaged,
  useResource,
} from '@/lib/data';
import type { Account } from '@domain/account';
import { kyivDay } from '@domain/kyiv-time';
import { presetOf } from '@domain/period';

import {
  accountsSchema,
  fetchAccounts,
  fetchMonthlySpend,
  fetchTotals,
  fetchTransactions,
  monthlySpendSchema,
  type MonthSpend,
  type Statement,
  type Totals,
  totalsSchema,
  type Transaction,
  transactionPageSchema,
  type TransactionQuery,
} from './api';

const MAX_OFFLINE_TRANSACTIONS = 100;

/** Only what an account opens on is kept offline. */
const isThisMonth = (statement: Statement): boolean =>
  presetOf(statement, kyivDay(serverNow())) === 'thisMonth';

const accounts = createResource({
  topics: ['lines'],
  fetch: fetchAccounts,
  cache: () => cached('accounts', accountsSchema),
});

const monthlySpend = createResource<MonthSpend[], string | null>({
  topics: ['lines'],
  fetch: fetchMonthlySpend,
  cache: (accountId) => cached(`monthlySpend.${accountId ?? 'all'}`, monthlySpendSchema),
});

const totals = createResource<Totals, Statement>({
  topics: ['lines'],
  fetch: fetchTotals,
  cache: (query) =>
    isThisMonth(query)
      ? cached(`totals.${query.accountId}.${query.from}`, totalsSchema)
      : undefined,
});

const transactions = createPagedResource<Transaction, TransactionQuery>({
  topics: ['lines'],
  fetchPage: fetchTransactions,
  cache(query) {
    if (query.type || !isThisMonth(query)) return undefined;
    const copy = cached(`transactions.${query.accountId}.${query.from}`, transactionPageSchema);
    return {
      ...copy,
      write: async (list) => list.rows.length <= MAX_OFFLINE_TRANSACTIONS && copy.write(list),
    };
  },
});

export const useAccounts = (): Loadable<Account[]> => useResource(accounts());

/** The last six months, oldest first, of one account or of the whole company. */
export const useMonthlySpend = (accountId: string | null = null): Loadable<MonthSpend[]> =>
  useResource(monthlySpend(accountId));

export const useTotals = ({ accountId, from, to }: Statement): Loadable<Totals> =>
  useResource(totals({ accountId, from, to }));

export const useTransactions = (query: TransactionQuery): PagedLoadable<Transaction> =>
  usePaged(transactions(query));
