import { router, useLocalSearchParams } from 'expo-router';
import { z } from 'zod';

import { useToday } from '@/lib/data';
import { operationStateSchema } from '@domain/change';
import { periodSchema, presetPeriod } from '@domain/period';

import { type ActivityFilter, ENTRY_KINDS } from './api';

const PARAMS = ['from', 'to', 'kind', 'person', 'result', 'line'] as const;
type Param = (typeof PARAMS)[number];

/** The filter in the address, without whatever in it makes no sense. */
export function useActivityFilter(): { filter: ActivityFilter; narrowed: boolean } {
  const params = useLocalSearchParams();
  const today = useToday();
  const listed = (name: Param): string[] =>
    String(params[name] ?? '')
      .split(',')
      .filter(Boolean);
  return {
    narrowed: PARAMS.some((name) => params[name]),
    filter: {
      ...(periodSchema.safeParse(params).data ?? presetPeriod('last12Months', today)),
      kinds: ENTRY_KINDS.filter((kind) => listed('kind').includes(kind)),
      people: listed('person'),
      results: operationStateSchema.options.filter((state) => listed('result').includes(state)),
      lineId: z.guid().safeParse(params.line).data ?? null,
    },
  };
}

export function setFilter(name: Param, values: string[]): void {
  router.setParams({ [name]: values.join() || undefined });
}

export function clearFilters(): void {
  router.setParams(Object.fromEntries(PARAMS.map((name) => [name, undefined])));
}
