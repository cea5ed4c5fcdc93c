import { formatAccountNumber } from '../../domain/account.ts';
import { type Day, monthOf } from '../../domain/kyiv-time.ts';
import { type Period, shiftMonths } from '../../domain/period.ts';
import { formatMonth } from '../../domain/report-table.ts';
import { COLUMNS, figuresOf, longestBars, money } from '../columns.ts';
import { type Column, type Definition, listed, type Table } from '../definition.ts';
import { addUp, chargesIn, type LedgerSums, sumOf, topUpsIn } from '../scope.ts';

const OPENING = money({ en: 'Opening', uk: 'На початок' });
const TOP_UPS = money({ en: 'Top-ups', uk: 'Поповнення' });
const CHARGES = money({ en: 'Charges', uk: 'Нарахування' });
const CLOSING = money({ en: 'Closing', uk: 'На кінець' });
const DEBTS = money({ en: 'Debts', uk: 'Борг' });
const ADVANCES = money({ en: 'Advances', uk: 'Аванс' });
const CREDIT_LIMIT: Column = {
  ...money({ en: 'Credit limit', uk: 'Кредитний ліміт' }),
  only: 'files',
};

function monthsOf({ from, to }: Period): Day[] {
  const months = [];
  for (let month = monthOf(from); month <= to; month = shiftMonths(month, 1)) months.push(month);
  return months;
}

const movementsIn = (ledger: LedgerSums[]): [topUps: number, charges: number] => [
  addUp(topUpsIn(ledger)).amount,
  addUp(chargesIn(ledger)).amount,
];

const inMonth = (ledger: LedgerSums[], month: Day): LedgerSums[] =>
  ledger.filter((sums) => sums.month === month);

export const balances: Definition = ({ accounts, ledger, period, language }) => {
  const months = monthsOf(period);
  const ledgers = Map.groupBy(ledger, (sums) => sums.account);
  const books = accounts.map((account, index) => ({ ...account, own: ledgers.get(index) ?? [] }));

  const [toppedUp, charged] = movementsIn(ledger);
  const movements = [
    { ...TOP_UPS, total: toppedUp },
    { ...CHARGES, total: charged },
  ];
  // The rows work each closing out from its opening. These totals come from the balances instead.
  const closing = { ...CLOSING, total: sumOf(accounts, (account) => account.closing) };
  const totals = [
    { ...OPENING, total: sumOf(accounts, (account) => account.opening) },
    ...movements,
    closing,
    { ...DEBTS, total: sumOf(accounts, (account) => Math.max(0, -account.closing)) },
    { ...ADVANCES, total: sumOf(accounts, (account) => Math.max(0, account.closing)) },
  ];

  const byAccount: Table = {
    name: { en: 'By account', uk: 'За рахунками' },
    columns: [COLUMNS.account, ...totals],
    ...listed(
      books.map(({ accountNumber, opening, own }) => {
        const [topUps, charges] = movementsIn(own);
        const left = opening + topUps - charges;
        const [debt, advance] = [Math.max(0, -left), Math.max(0, left)];
        return [accountNumber, opening, topUps, charges, left, debt, advance];
      }),
    ),
  };

  const byMonth: Table = {
    name: { en: 'By account and month', uk: 'За рахунками й місяцями' },
    columns: [COLUMNS.account, COLUMNS.month, OPENING, ...movements, CLOSING, CREDIT_LIMIT],
    grouped: 1,
    ...listed(
      books.flatMap(({ accountNumber, opening: balance, creditLimit, own }) =>
        months.map((month) => {
          const [topUps, charges] = movementsIn(inMonth(own, month));
          const opening = balance;
          balance += topUps - charges;
          return [accountNumber, month, opening, topUps, charges, balance, creditLimit];
        }),
      ),
    ),
  };

  const monthBars = months.map((month) => ({
    name: formatMonth(month, language),
    values: movementsIn(inMonth(ledger, month)),
  }));
  const accountBars = books.map(({ accountNumber, own }) => ({
    name: formatAccountNumber(accountNumber),
    values: movementsIn(own),
  }));

  return {
    figures: figuresOf(totals, closing),
    chart: {
      name: { en: 'Top-ups and charges', uk: 'Поповнення й нарахування' },
      kind: 'money',
      series: [TOP_UPS.name, CHARGES.name],
      bars: months.length > 1 ? monthBars : longestBars(accountBars, language),
    },
    tables: [byAccount, byMonth],
    previewed: byMonth,
    empty: ledger.length === 0,
    agreement: {
      en: 'Opening + top-ups − charges = closing',
      uk: 'На початок + поповнення − нарахування = на кінець',
    },
  };
};
