import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import { SERVICES, TARIFFS } from '@/dev/sample/catalogue';
import { HELD_STATUS_NAMES } from '@domain/change-wording';
import { CATEGORY_NAMES } from '@domain/ledger';
import { SIM_TYPE_NAMES } from '@domain/line';

// What each report should hold, worked out from the rows that were fed. It shares only words with
// the builder: no query, sum or formatter.

const TAXES = ['net', 'vat', 'levy', 'amount'];
const KYIV_CLOCK = new Intl.DateTimeFormat('sv', {
  timeZone: 'Europe/Kyiv',
  dateStyle: 'short',
  timeStyle: 'medium',
});

const clockAt = (at) => KYIV_CLOCK.format(new Date(at));
const dayOf = (at) => clockAt(at).slice(0, 10);
const monthOf = (row) => clockAt(row.postedAt).slice(0, 7);
const sum = (rows, key = 'amount') => sumBy(rows, key);
const movement = (rows) => sum(rows, (row) => (row.type === 'topup' ? row.amount : -row.amount));
const groups = (rows, key) => sortBy(Object.values(groupBy(rows, key)), ([first]) => key(first));
const byAccount = (rows) => groups(rows, (row) => row.accountNumber);
const byCategory = (rows) =>
  groups(rows, (row) => Object.keys(CATEGORY_NAMES).indexOf(row.category));

/** Makers of a cell as a workbook stores it and as a PDF prints it. */
export function cellsIn(language) {
  const text = (value) => ({ stored: value ?? null, printed: value ?? '' });
  const figure = (digits) => {
    const { format } = new Intl.NumberFormat(language, { minimumFractionDigits: digits });
    return (stored) => ({ stored, printed: format(stored).replace('-', '−') });
  };
  const [plain, hryvnias] = [figure(0), figure(2)];
  return {
    text,
    number: (value) => (value === undefined ? text() : plain(value)),
    money: (kopecks) => (kopecks === undefined ? text() : hryvnias(kopecks / 100 + 0)),
    time(at) {
      if (!at) return text();
      const [day, time] = clockAt(at).split(' ');
      const printed = day.split('-').reverse().join('.') + time.slice(0, 5);
      return { stored: new Date(`${day}T${time}Z`), printed };
    },
    month(month) {
      const stored = new Date(month);
      const name = stored.toLocaleString(language, { month: 'long', timeZone: 'UTC' });
      return { stored, printed: name[0].toUpperCase() + name.slice(1) + month.slice(0, 4) };
    },
  };
}

function monthsIn({ from, to }) {
  const months = [];
  for (const at = new Date(from.slice(0, 7)); at <= new Date(to);) {
    months.push(at.toISOString().slice(0, 7));
    at.setUTCMonth(at.getUTCMonth() + 1);
  }
  return months;
}

/** `books` holds a company's accounts, lines and ledger as they were fed. */
export function expectedReport(books, { type, period, format, language, accountIds, options }) {
  const { text, number, money, time, month } = cellsIn(language);
  const say = (en, uk) => text({ en, uk }[language]);
  const nameOf = (entry) => (language === 'uk' && entry.nameUk) || entry.name;

  const accounts = books.accounts.filter(({ id }) => accountIds?.includes(id) ?? true);
  const isCovered = (row) => accounts.some((it) => it.accountNumber === row.accountNumber);
  const ledger = sortBy(books.ledger.filter(isCovered), (row) => Date.parse(row.postedAt));
  const earlier = ledger.filter((row) => dayOf(row.postedAt) < period.from);
  const within = ledger.slice(earlier.length).filter((row) => dayOf(row.postedAt) <= period.to);
  const charges = within.filter((row) => row.type === 'charge');
  const topUps = within.filter((row) => row.type === 'topup');
  const ofAccounts = charges.filter((row) => !row.lineRef);
  const ofLines = charges.filter((row) => row.lineRef);
  const lines = books.lines.map(({ row }) => ({
    ...row,
    tariff: TARIFFS.find(({ id }) => id === row.tariffId),
    addOns: sortBy(SERVICES, 'id').filter(({ id }) => row.services?.includes(id)),
    charges: charges.filter(({ lineRef }) => lineRef === row.ref),
  }));

  const taxes = (rows) => TAXES.map((key) => money(sum(rows, key)));
  const category = (row) => text(CATEGORY_NAMES[row.category][language]);
  const categoryRows = (rows, ...lead) =>
    byCategory(rows).map((group) => [...lead, category(group[0]), ...taxes(group)]);
  const named = (line) => [line.msisdn, line.label, line.costCentre].map(text);

  function balances() {
    const sheets = accounts.map(({ accountNumber, openingBalance = 0, creditLimit = 0 }) => {
      const own = (rows) => rows.filter((row) => row.accountNumber === accountNumber);
      const opening = openingBalance + movement(own(earlier));
      const closing = opening + movement(own(within));
      const sides = [Math.max(0, -closing), Math.max(0, closing)];
      const months = monthsIn(period).map((at) => {
        const during = (rows) => sum(own(rows).filter((row) => monthOf(row) === at));
        const start = opening + movement(own(within).filter((row) => monthOf(row) < at));
        const end = opening + movement(own(within).filter((row) => monthOf(row) <= at));
        const amounts = [start, during(topUps), during(charges), end, creditLimit];
        return [text(accountNumber), month(at), ...amounts.map(money)];
      });
      const amounts = [opening, sum(own(topUps)), sum(own(charges)), closing, ...sides];
      return { row: [text(accountNumber), ...amounts.map(money)], amounts, months };
    });
    const figures = [0, 1, 2, 3, 4, 5].map((at) => money(sum(sheets, (it) => it.amounts[at])));
    const tables = [
      { rows: sheets.map((it) => it.row), total: figures },
      { rows: sheets.flatMap((it) => it.months), total: figures.slice(1, 3), grouped: 1 },
    ];
    return { figures, tables };
  }

  function register() {
    const held = lines.filter(
      (line) => line.charges.length > 0 || (isCovered(line) && dayOf(line.openedAt) <= period.to),
    );
    const statuses = Object.entries(HELD_STATUS_NAMES).flatMap(([status, name]) => {
      const { length } = held.filter((line) => line.status === status);
      return length > 0 ? [[text(name[language]), number(length)]] : [];
    });
    const rows = held.map((line) => [
      ...named(line),
      text(line.accountNumber),
      text(nameOf(line.tariff)),
      money(line.tariff.monthlyFee),
      text(HELD_STATUS_NAMES[line.status][language]),
      text(SIM_TYPE_NAMES[line.simType][language]),
      text(line.iccid),
      text(line.addOns.map(nameOf).join(', ') || null),
      line.services?.includes('roaming') ? say('Roaming', 'Роумінг') : text(),
      money(line.monthlyLimit),
      money(sum(line.charges)),
    ]);
    const tables = [
      { rows: statuses, total: [number(held.length)] },
      { rows, total: [money(sum(ofLines))] },
    ];
    return {
      figures: [number(held.length), ...[ofLines, ofAccounts, charges].map((it) => money(sum(it)))],
      tables: tables.slice(format === 'pdf' ? 0 : 1),
    };
  }

  function itemisedBill() {
    const billed = lines.filter((line) => line.charges.length > 0);
    const unprinted = (cell) => ({ ...cell, printed: '' });
    const noLine = { ...say('Account-level', 'На рівні рахунків'), stored: null };
    const detail = (row, [msisdn, label, costCentre]) => [
      ...[msisdn, label, unprinted(costCentre), time(row.postedAt)],
      ...[unprinted(text(row.accountNumber)), category(row), text(row.description)],
      ...[number(row.quantity), text(row.unit), ...taxes([row])],
      ...[time(row.usedAt), text(row.ref)].map(unprinted),
    ];
    const summary = byAccount(charges).flatMap((rows) =>
      categoryRows(rows, text(rows[0].accountNumber)),
    );
    const own = ofAccounts.map((row) => [
      ...[time(row.postedAt), text(row.accountNumber), category(row), text(row.description)],
      ...taxes([row]),
    ]);
    const numbers = billed.map((line) => [...named(line), ...taxes(line.charges)]);
    const categories = billed.flatMap((line) =>
      categoryRows(line.charges, ...named(line).slice(0, 2)),
    );
    const all = [
      ...billed.flatMap((line) => line.charges.map((row) => detail(row, named(line)))),
      ...ofAccounts.map((row) => detail(row, [text(), noLine, text()])),
    ];
    const tables = [
      { rows: summary, total: taxes(charges), grouped: 1 },
      { rows: own, total: taxes(ofAccounts) },
      { rows: numbers, total: taxes(ofLines) },
      { rows: categories, total: taxes(ofLines), grouped: 2 },
      { rows: all, total: taxes(charges), grouped: 2 },
    ];
    const withDetail = format === 'xlsx' || options?.withDetail;
    return { figures: taxes(charges), tables: tables.slice(0, withDetail ? 5 : 4) };
  }

  function payments() {
    const subtotal = (rows) => [number(rows.length), money(sum(rows))];
    const figures = subtotal(topUps);
    const ofEach = (sets, name) => sets.map((rows) => [name(rows[0]), ...subtotal(rows)]);
    const rows = topUps.map((row) => [
      time(row.postedAt),
      ...[row.accountNumber, row.paymentDocument, row.payer].map(text),
      text(row.purpose ?? row.description),
      money(row.amount),
    ]);
    const tables = [
      { rows: ofEach(byAccount(topUps), (row) => text(row.accountNumber)), total: figures },
      { rows: ofEach(groups(topUps, monthOf), (row) => month(monthOf(row))), total: figures },
      { rows, total: figures.slice(1) },
    ];
    return { figures, tables };
  }

  function costAllocation() {
    const centreOf = (row) => lines.find((line) => line.ref === row.lineRef)?.costCentre;
    const names = [...new Set(charges.flatMap((row) => centreOf(row) ?? []))];
    const centres = [...names.sort(new Intl.Collator(language).compare), undefined].map((name) => ({
      name: name ? text(name) : say('Unassigned', 'Не розподілено'),
      rows: charges.filter((row) => centreOf(row) === name),
    }));
    const total = taxes(charges);
    const tables = [
      { rows: centres.map(({ name, rows }) => [name, ...taxes(rows)]), total },
      { rows: centres.flatMap(({ name, rows }) => categoryRows(rows, name)), total, grouped: 1 },
    ];
    return { figures: total, tables };
  }

  function unusedNumbers() {
    const unused = lines
      .filter((line) => isCovered(line) && line.status === 'active')
      .filter((line) => line.lastUsedAt && dayOf(line.lastUsedAt) < period.from);
    const fees = (held) => {
      const monthly = held.flatMap((line) => line.addOns).filter((it) => it.feePeriod === 'month');
      const [tariffs, addOns] = [sum(held, 'tariff.monthlyFee'), sum(monthly, 'fee')];
      return [tariffs, addOns, tariffs + addOns].map(money);
    };
    const rows = unused.map((line) => [
      ...[...named(line), text(line.accountNumber), text(nameOf(line.tariff))],
      ...[time(line.lastUsedAt), ...fees([line])],
    ]);
    const total = fees(unused);
    return { figures: [number(unused.length), ...total], tables: [{ rows, total }] };
  }

  return { balances, register, itemisedBill, payments, costAllocation, unusedNumbers }[type]();
}
