import { formatAccountNumber } from '../../domain/account.ts';
import { type Cell, formatMonth } from '../../domain/report-table.ts';
import { REPORT_NAMES } from '../../domain/report-wording.ts';
import {
  accountNumberAt,
  AGREES_WITH,
  COLUMNS,
  count,
  figuresOf,
  longestBars,
  money,
  text,
} from '../columns.ts';
import { type Definition, listed, type Table, worded } from '../definition.ts';
import { addUp, addUpBy, topUpsIn } from '../scope.ts';

type Row = [postedAt: Cell, account: number, ...rest: Cell[]];

export const payments: Definition = (context) => {
  const { language } = context;
  const topUps = topUpsIn(context.ledger);
  const paid = addUp(topUps);
  const amount = { ...money({ en: 'Amount', uk: 'Сума' }), total: paid.amount };
  const subtotals = [{ ...count(REPORT_NAMES.payments), total: paid.count }, amount];

  const accounts = addUpBy(topUps, 'account').map((sums) => ({
    ...sums,
    number: accountNumberAt(context, sums.account),
  }));
  const months = addUpBy(topUps, 'month').sort((a, b) => a.month.localeCompare(b.month));

  const byAccount: Table = {
    name: { en: 'By account', uk: 'За рахунками' },
    columns: [COLUMNS.account, ...subtotals],
    ...listed(accounts.map((sums) => [sums.number, sums.count, sums.amount])),
  };
  const byMonth: Table = {
    name: { en: 'By month', uk: 'За місяцями' },
    columns: [COLUMNS.month, ...subtotals],
    ...listed(months.map((sums) => [sums.month, sums.count, sums.amount])),
  };
  const all: Table = {
    name: { en: 'All payments', uk: 'Усі платежі' },
    columns: [
      COLUMNS.date,
      COLUMNS.account,
      text({ en: 'Payment document', uk: 'Платіжний документ' }, 12),
      text({ en: 'Payer', uk: 'Платник' }, 22),
      { ...text({ en: 'Purpose', uk: 'Призначення' }, 34), only: 'files' },
      amount,
    ],
    rowCount: paid.count,
    read: worded(context.query<Row>('payments'), ([postedAt, account, ...rest]) => [
      postedAt,
      accountNumberAt(context, account),
      ...rest,
    ]),
  };

  const monthBars = months.map((sums) => ({
    name: formatMonth(sums.month, language),
    values: [sums.amount],
  }));
  const accountBars = accounts.map((sums) => ({
    name: formatAccountNumber(sums.number),
    values: [sums.amount],
  }));

  return {
    figures: figuresOf(subtotals),
    chart: {
      name: { en: 'Paid in', uk: 'Сплачено' },
      kind: 'money',
      bars: months.length > 1 ? monthBars : longestBars(accountBars, language),
    },
    tables: [byAccount, byMonth, all],
    previewed: all,
    empty: paid.count === 0,
    agreement: AGREES_WITH.balances,
  };
};
