import { z } from 'zod';

import { readHealth } from './health.ts';
import { register, revoke } from './people.ts';
import { callDatabase } from '../_shared/database.ts';
import type {
  CheckedInput,
  EndpointName,
  EndpointOutput,
} from '../_shared/domain/operator/endpoints.ts';

type Handlers = {
  [Name in EndpointName]: (input: CheckedInput<Name>) => Promise<EndpointOutput<Name>>;
};

// A unique key, an exclusion constraint and a deadlock.
const collisionSchema = z.object({
  cause: z.object({ code: z.enum(['23505', '23P01', '40P01']) }),
});

/**
 * Feeds of different companies run side by side, so two can claim one ref or number at once. The
 * loser has stored nothing. Run again, it sees the winner's rows and names its own bad one.
 */
function feed<Outcome>(sqlFunction: string): (input: { rows: object[] }) => Promise<Outcome> {
  return ({ rows }) => {
    const store = (): Promise<Outcome> => callDatabase(sqlFunction, { p_rows: rows });
    return store().catch((error: unknown) => {
      if (!collisionSchema.safeParse(error).success) throw error;
      return store();
    });
  };
}

export const HANDLERS: Handlers = {
  feedTariffs: feed('feed_tariffs'),
  feedServices: feed('feed_services'),
  feedCompanies: feed('feed_companies'),
  feedAccounts: feed('feed_accounts'),
  feedLines: feed('feed_lines'),
  feedTransactions: feed('feed_transactions'),
  feedOffers: feed('feed_offers'),
  feedGoldenNumbers: feed('feed_golden_numbers'),
  registerCoordinator: (person) => register({ ...person, role: 'coordinator' }),
  revokeCoordinator: ({ email }) => revoke(email, 'coordinator'),
  registerStaff: register,
  revokeStaff: ({ email }) => revoke(email, 'staff'),
  listOperations: (query) => callDatabase('pending_operations', { p_query: query }),
  settleOperations: ({ rows }) => callDatabase('settle_operations', { p_results: rows }),
  listEsims: (query) => callDatabase('list_esim_activations', { p_query: query }),
  reportEsimInstalled: ({ id, iccid }) =>
    callDatabase('report_esim_installed', { p_id: id, p_iccid: iccid }),
  readHealth,
};
