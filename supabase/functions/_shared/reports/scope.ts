import type { CatalogueNames } from '../domain/catalogue.ts';
import type { Day } from '../domain/kyiv-time.ts';
import type { LedgerCategory } from '../domain/ledger.ts';
import type { Kopecks } from '../domain/money.ts';
import type { Report } from '../domain/report.ts';

export interface Sums {
  net: Kopecks;
  vat: Kopecks;
  levy: Kopecks;
  amount: Kopecks;
  /** Ledger rows. */
  count: number;
}

export interface LedgerSums extends Sums {
  /** An index into the scope's accounts. */
  account: number;
  month: Day;
  category: LedgerCategory;
}

type Request = 'type' | 'period' | 'coverage' | 'format' | 'language' | 'options';

/** What private.report_scope fixes when a report is queued. */
export interface Scope extends Pick<
  Report,
  Request | 'author' | 'companyName' | 'createdAt' | 'provisional'
> {
  /** Handed back to each query. */
  filter: unknown;
  taxCode: string;
  accounts: { accountNumber: string; creditLimit: Kopecks; opening: Kopecks; closing: Kopecks }[];
  /** The period by account, month and category, from the ledger's running totals. */
  ledger: LedgerSums[];
  /** The part of the charges that belongs to no line. */
  accountLevel: Sums;
  catalogue: CatalogueNames;
}

export function sumOf<Item>(items: Item[], value: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + value(item), 0);
}

export function addUp(parts: Sums[], less?: Sums): Sums {
  const sum = (key: keyof Sums): number => sumOf(parts, (part) => part[key]) - (less?.[key] ?? 0);
  return {
    net: sum('net'),
    vat: sum('vat'),
    levy: sum('levy'),
    amount: sum('amount'),
    count: sum('count'),
  };
}

/** Merges the entries that agree in `keys`, in the order in which each first appears. */
export function addUpBy<Entry extends Sums, Key extends keyof Entry>(
  entries: Entry[],
  ...keys: Key[]
): (Sums & Pick<Entry, Key>)[] {
  const groups = new Map<string, Entry>();
  for (const entry of entries) {
    const id = JSON.stringify(keys.map((key) => entry[key]));
    const group = groups.get(id);
    groups.set(id, group ? { ...entry, ...addUp([group, entry]) } : entry);
  }
  return [...groups.values()];
}

export const chargesIn = (ledger: LedgerSums[]): LedgerSums[] =>
  ledger.filter(({ category }) => category !== 'payment');

export const topUpsIn = (ledger: LedgerSums[]): LedgerSums[] =>
  ledger.filter(({ category }) => category === 'payment');
