import type { AccountRow, LineRow } from '@domain/operator/feeds';

import { DEMO_COLLEAGUE, DEMO_COMPANIES, DEMO_STAFF, type DemoCompany } from './cast';
import { operator } from '../backend/operator';
import { sampleLines } from '../sample/lines';
import { feedCatalogue, feedLines, sampleAccount } from '../sample/load';

interface Contract {
  firstNumber: number;
  lineCount: number;
  /** `share` is an account's part of the lines, and `balance` what it holds when first loaded. */
  accounts: (Pick<AccountRow, 'accountNumber' | 'name' | 'creditLimit'> & {
    share: number;
    balance: number;
  })[];
}

export const CONTRACTS: Record<DemoCompany['ref'], Contract> = {
  'demo-dnipro-freight': {
    firstNumber: 380_672_140_100,
    lineCount: 800,
    accounts: [
      {
        accountNumber: '29500412',
        name: 'Head office',
        creditLimit: 3_000_000,
        share: 4,
        balance: 6_184_055,
      },
      {
        accountNumber: '29500413',
        name: 'Long-haul fleet',
        creditLimit: 5_000_000,
        share: 6,
        balance: 7_420_310,
      },
      {
        accountNumber: '29500414',
        name: 'City couriers',
        creditLimit: 2_000_000,
        share: 4,
        balance: 2_895_470,
      },
      {
        accountNumber: '29500415',
        name: 'Warehouses',
        creditLimit: 1_000_000,
        share: 3,
        balance: 1_648_226,
      },
      {
        accountNumber: '29500416',
        name: 'Kyiv branch',
        creditLimit: 1_000_000,
        share: 2,
        balance: 412_650,
      },
      {
        accountNumber: '29500417',
        name: 'Odesa branch',
        creditLimit: 500_000,
        share: 1,
        balance: -128_656,
      },
    ],
  },
  'demo-lviv-roastery': {
    firstNumber: 380_663_710_240,
    lineCount: 12,
    accounts: [{ accountNumber: '31200958', creditLimit: 100_000, share: 1, balance: 342_180 }],
  },
  'demo-podil-studio': {
    firstNumber: 0,
    lineCount: 0,
    accounts: [{ accountNumber: '33400071', share: 1, balance: 0 }],
  },
};

export function demoLines({ ref, language }: DemoCompany): LineRow[] {
  const { firstNumber, lineCount, accounts } = CONTRACTS[ref];
  return sampleLines({
    companyRef: ref,
    seed: ref,
    msisdns: Array.from({ length: lineCount }, (_, index) => `+${firstNumber + index}`),
    accountNumbers: accounts.flatMap(({ accountNumber, share }) =>
      Array<string>(share).fill(accountNumber),
    ),
    openedAt: '2023-04-03T09:00:00Z',
    language,
  });
}

export async function loadCompanies(): Promise<void> {
  await feedCatalogue();
  for (const person of Object.values(DEMO_STAFF)) await operator('registerStaff', person);

  for (const company of Object.values(DEMO_COMPANIES)) {
    const { coordinator, language, ...row } = company;
    await operator('feedCompanies', { rows: [{ ...row, managerEmail: DEMO_STAFF.manager.email }] });
    await operator('registerCoordinator', { ...coordinator, language, companyRef: row.ref });
    await operator('feedAccounts', {
      rows: CONTRACTS[row.ref].accounts.map(({ accountNumber, name, creditLimit }) => ({
        ...sampleAccount(row.ref, accountNumber),
        name,
        creditLimit,
      })),
    });
    await feedLines(demoLines(company));
  }
  await operator('registerCoordinator', {
    ...DEMO_COLLEAGUE,
    language: 'en',
    companyRef: DEMO_COMPANIES.large.ref,
  });
}
