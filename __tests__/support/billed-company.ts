import { charge, topUp } from '@/dev/fixtures/ledger';
import { feedLedger } from '@/dev/sample/load';

import { managedCompany } from './managed-company';

/** A request for March 2026, the month that billedCompany has a ledger for. */
export const forMarch = (type, format = 'pdf') => ({
  type,
  format,
  language: 'en',
  period: { from: '2026-03-01', to: '2026-03-31' },
});

/** Two accounts with a line each: charges of 255.00 and 127.50, and a top-up of 300.00. */
export async function billedCompany() {
  const managed = await managedCompany({
    accounts: [{ name: 'Office' }, { name: 'Fleet' }],
    lines: [{ label: 'Reception' }, { label: 'Курʼєр', account: 1 }],
  });
  const { accounts, lines } = managed.company;
  const inMarch = { postedAt: '2026-03-10T10:00:00Z' };
  await feedLedger([
    charge(lines[0], 25_500, inMarch),
    charge(lines[1], 12_750, inMarch),
    topUp(accounts[0], 30_000, inMarch),
  ]);
  return managed;
}
