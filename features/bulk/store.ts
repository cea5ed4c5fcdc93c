import { useCatalogue } from '@/features/catalogue';
import { type LineBook, useLines } from '@/features/lines';
import {
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  together,
  usePaged,
  useQuickPulse,
  useResource,
} from '@/lib/data';
import type { Catalogue } from '@domain/catalogue';

import {
  type BatchProgress,
  type BatchRequest,
  fetchBatchProgress,
  fetchBatchRequest,
  fetchBatchResults,
  type LineResult,
  type ResultsQuery,
} from './api';

const requests = createResource({ topics: [], fetch: fetchBatchRequest });
const progresses = createResource({ topics: ['lines'], fetch: fetchBatchProgress });
const results = createPagedResource({ topics: ['lines'], fetchPage: fetchBatchResults });

export interface Batch {
  request: BatchRequest;
  progress: BatchProgress;
  book: LineBook;
  catalogue: Catalogue;
}

export function useBatch(batchId: string): Loadable<Batch> {
  const progress = useResource(progresses(batchId));
  useQuickPulse(Boolean(progress.data?.counts.pending));
  return together({
    request: useResource(requests(batchId)),
    progress,
    book: useLines(),
    catalogue: useCatalogue(),
  });
}

export function useBatchResults(query: ResultsQuery): PagedLoadable<LineResult> {
  return usePaged(results(query));
}
