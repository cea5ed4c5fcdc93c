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
import type { Line } from '@domain/line';

import { fetchLineDetail, fetchLineHistory, type HistoryEntry, type LineDetail } from './api';

const details = createResource({ topics: ['lines'], fetch: fetchLineDetail });
const histories = createPagedResource({ topics: ['lines'], fetchPage: fetchLineHistory });

export interface OpenLine {
  line: Line;
  book: LineBook;
  catalogue: Catalogue;
  /** Comes from the server after the rest, which is on the device. */
  detail: Loadable<LineDetail>;
}

/** Only the server says "not found": the device's copy may not have a new line yet. */
export function useOpenLine(lineId: string): Loadable<OpenLine> {
  const stored = together({ book: useLines(), catalogue: useCatalogue() });
  const detail = useResource(details(lineId));
  const line = stored.data?.book.byId.get(lineId);
  useQuickPulse(Boolean(line?.pending.length));
  return {
    data: stored.data && line && { ...stored.data, line, detail },
    error: detail.error ?? stored.error,
    reload: () => Promise.all([stored.reload(), detail.reload()]),
  };
}

export function useLineHistory(lineId: string): PagedLoadable<HistoryEntry> {
  return usePaged(histories(lineId));
}
