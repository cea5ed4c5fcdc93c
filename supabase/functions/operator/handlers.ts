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

export const HANDLERS: Handlers = {
  feedTariffs: ({ rows }) => callDatabase('feed_tariffs', { p_rows: rows }),
  feedServices: ({ rows }) => callDatabase('feed_services', { p_rows: rows }),
  feedCompanies: ({ rows }) => callDatabase('feed_companies', { p_rows: rows }),
  feedAccounts: ({ rows }) => callDatabase('feed_accounts', { p_rows: rows }),
  feedLines: ({ rows }) => callDatabase('feed_lines', { p_rows: rows }),
  feedTransactions: ({ rows }) => callDatabase('feed_transactions', { p_rows: rows }),
  feedOffers: ({ rows }) => callDatabase('feed_offers', { p_rows: rows }),
  feedGoldenNumbers: ({ rows }) => callDatabase('feed_golden_numbers', { p_rows: rows }),
  registerCoordinator: (person) => register({ ...person, role: 'coordinator' }),
  revokeCoordinator: ({ email }) => revoke(email, 'coordinator'),
  registerStaff: register,
  revokeStaff: ({ email }) => revoke(email, 'staff'),
  listOperations: (query) => callDatabase('pending_operations', { p_query: query }),
  settleOperations: ({ rows }) => callDatabase('settle_operations', { p_results: rows }),
  listEsims: (query) => callDatabase('list_esim_activations', { p_query: query }),
  reportEsimInstalled: ({ id, iccid }) =>
    callDatabase('report_esim_installed', { p_id: id, p_iccid: iccid }),
};
