import { cached, createResource, type Loadable, useResource } from '@/lib/data';
import type { Account } from '@domain/account';

import { accountsSchema, fetchAccounts } from './api';

const accounts = createResource({
  topics: ['lines'],
  fetch: fetchAccounts,
  cache: () => cached('accounts', accountsSchema),
});

export const useAccounts = (): Loadable<Account[]> => useResource(accounts());
