import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';
import { type Account, accountSchema } from '@domain/account';

export const accountsSchema = z.array(accountSchema);

export const fetchAccounts = (): Promise<Account[]> => rpc('list_accounts', {}, accountsSchema);
