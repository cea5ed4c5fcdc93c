import { observable } from '@legendapp/state';
import { router } from 'expo-router';

import { owner$ } from '@/lib/data';

import type { ReportFilter } from './api';

export const NO_FILTER: ReportFilter = { types: [], states: [], companyIds: [] };

export const isNarrowed = (filter: ReportFilter): boolean =>
  Object.values(filter).some((values) => values.length > 0);

// Outside the screen, since the list and an open report are two routes that show the same list.
export const filter$ = observable<ReportFilter>(NO_FILTER);
owner$.onChange(() => filter$.set(NO_FILTER));

/** Goes to the whole list, where a report that has just been queued stands first. */
export function showLatestReports(): void {
  filter$.set(NO_FILTER);
  router.dismissTo('/reports');
}
