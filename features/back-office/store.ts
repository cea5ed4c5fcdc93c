import { createPagedResource, type PagedLoadable, usePaged } from '@/lib/data';

import {
  fetchQueuedBatches,
  fetchQueuedOperations,
  type QueuedBatch,
  type QueuedOperation,
} from './api';

const batches = createPagedResource<QueuedBatch>({
  topics: 'everyBeat',
  fetchPage: (_, cursor) => fetchQueuedBatches(cursor),
});
const operations = createPagedResource({ topics: 'everyBeat', fetchPage: fetchQueuedOperations });

export const useQueuedBatches = (): PagedLoadable<QueuedBatch> => usePaged(batches());

export const useQueuedOperations = (batchId: string): PagedLoadable<QueuedOperation> =>
  usePaged(operations(batchId));
