import { z } from 'zod';

export const SEARCH_DEBOUNCE_MS = 80;

export const FILTERS = ['status', 'tariff', 'account', 'costCentre', 'flag'] as const;
export type Filter = (typeof FILTERS)[number];

export const SORT_KEYS = [
  'number',
  'label',
  'costCentre',
  'tariff',
  'account',
  'lastUsed',
  'status',
  'spend',
] as const;
export type SortKey = (typeof SORT_KEYS)[number];

export interface Sort {
  key: SortKey;
  descending: boolean;
}

/** Which lines are shown, and in what order. A filter with no values lets every line through. */
export interface NumbersView extends Record<Filter, string[]> {
  q: string;
  sort: Sort;
}

export type AddressParams = Record<string, string | undefined>;

export const EVERY_LINE: Omit<NumbersView, 'sort'> = {
  q: '',
  status: [],
  tariff: [],
  account: [],
  costCentre: [],
  flag: [],
};

/** A cost centre's name as an item of a comma-separated list, in which "none" means none. */
export function costCentreId(name: string | null): string {
  if (name === null) return 'none';
  return name.replace(/[~,%]|^n(?=one$)/g, (mark) => `~${mark.charCodeAt(0).toString(16)}`);
}

// People edit addresses, so what makes no sense in one is left out and never an error.
const textSchema = z.string().catch('');
const listSchema = textSchema.transform((text) => text.split(',').filter(Boolean));
const viewSchema = z.object({
  q: textSchema,
  status: listSchema,
  tariff: listSchema,
  account: listSchema,
  costCentre: listSchema,
  flag: listSchema,
  sort: textSchema.transform((text): Sort => {
    const key = SORT_KEYS.find((it) => it === text.replace(/^-/, ''));
    return { key: key ?? 'number', descending: text === `-${key}` };
  }),
});

export const parseView = (params: object): NumbersView => viewSchema.parse(params);

/** What is at its default is undefined, which takes it out of the address. */
export function viewParams(view: NumbersView): AddressParams {
  const sort = `${view.sort.descending ? '-' : ''}${view.sort.key}`;
  return {
    q: view.q || undefined,
    ...Object.fromEntries(FILTERS.map((name) => [name, view[name].join() || undefined])),
    sort: sort === 'number' ? undefined : sort,
  };
}

export function isNarrowed(view: NumbersView): boolean {
  return view.q.trim() !== '' || FILTERS.some((name) => view[name].length > 0);
}

/** People who sort by spend are looking for the highest. */
export const sortBy = (key: SortKey): Sort => ({ key, descending: key === 'spend' });
