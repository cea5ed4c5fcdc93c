import { charge } from '@/dev/fixtures/ledger';
import { feedLedger } from '@/dev/sample/load';

import { managedCompany } from './managed-company';

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * One account with a balance of -500.00 and four lines: "Driver" is 100.00 over its limit,
 * "Spare 1" and "Spare 2" are unused and cost 450.00 a month, and "Reception" is in use.
 */
export async function createSpendingCompany() {
  const lastUsedAt = new Date(Date.now() - 45 * DAY_MS).toISOString();
  const managed = await managedCompany({
    accounts: [{ openingBalance: 10_000 }],
    lines: [
      { label: 'Driver', monthlyLimit: 50_000 },
      { label: 'Spare 1', lastUsedAt },
      { label: 'Spare 2', lastUsedAt, tariffId: 'pro' },
      { label: 'Reception', lastUsedAt: new Date().toISOString() },
    ],
  });
  await feedLedger([charge(managed.company.lines[0], 60_000)]);
  return managed;
}
