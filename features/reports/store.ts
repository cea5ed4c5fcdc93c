import {
  cached,
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';
import type { Report, ReportRequest, SavedReport } from '@domain/report';
import type { ReportPreview } from '@domain/report-table';

import {
  fetchManagedReports,
  fetchPreview,
  fetchReport,
  fetchReports,
  fetchSavedReports,
  type ReportFilter,
  reportPageSchema,
  savedReportsSchema,
} from './api';
import { isNarrowed, NO_FILTER } from './filter';

const topics = ['reports'];

const ownList = createPagedResource({
  topics,
  fetchPage: fetchReports,
  cache: (filter) => (isNarrowed(filter) ? undefined : cached('reports', reportPageSchema)),
});
const managedList = createPagedResource({ topics: 'everyBeat', fetchPage: fetchManagedReports });
const oneReport = createResource({ topics, fetch: fetchReport });
const savedReports = createResource({
  topics,
  fetch: fetchSavedReports,
  cache: () => cached('savedReports', savedReportsSchema),
});
const preview = createResource({ topics: ['lines'], fetch: fetchPreview });

export const useReports = (filter: ReportFilter): PagedLoadable<Report> =>
  usePaged(ownList(filter));

export const useManagedReports = (filter: ReportFilter): PagedLoadable<Report> =>
  usePaged(managedList(filter));

/** The list's row comes first, since that is there at once and offline. */
export function useReport(id: string): Loadable<Report> {
  const fetched = useResource(oneReport(id));
  const listed = useReports(NO_FILTER).data?.rows.find((row) => row.id === id);
  const isGone = fetched.error?.code === 'not_found';
  return { ...fetched, data: isGone ? undefined : (listed ?? fetched.data) };
}

export const useSavedReports = (): Loadable<SavedReport[]> => useResource(savedReports());

export const usePreview = (request: ReportRequest): Loadable<ReportPreview> =>
  useResource(preview(request));
