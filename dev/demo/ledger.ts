import sumBy from 'lodash/sumBy';

import type { DemoCompany } from './cast';
import { CONTRACTS, demoLines } from './companies';
import { operator } from '../backend/operator';
import { sampleMonth } from '../sample/ledger';
import { feedLedger, recentMonths, sampleAccount } from '../sample/load';

const MONTHS = 14;

/** Posts what the company was charged and paid after `since`, or its whole history. */
export async function loadLedger(company: DemoCompany, since?: Date): Promise<void> {
  const { ref, name, language } = company;
  const plan = { seed: ref, lines: demoLines(company), payer: name, language };
  const ledger = recentMonths(MONTHS)
    .flatMap((month) => sampleMonth(plan, month))
    .filter((row) => !since || new Date(row.postedAt) > since);

  await operator('feedAccounts', {
    rows: CONTRACTS[ref].accounts.map(({ accountNumber, balance }) => {
      const own = ledger.filter((row) => row.accountNumber === accountNumber);
      const movement = sumBy(own, (row) => (row.type === 'topup' ? row.amount : -row.amount));
      return {
        ...sampleAccount(ref, accountNumber),
        openingBalance: since ? undefined : balance - movement,
      };
    }),
  });
  await feedLedger(ledger);
}
