import { useProfile } from '@/context/session';
import {
  createPagedResource,
  createResource,
  type Loadable,
  type PagedLoadable,
  usePaged,
  useResource,
} from '@/lib/data';
import type { DocumentDetail, DocumentSummary } from '@domain/document';

import { type DocumentFilter, fetchDocument, fetchDocuments } from './api';

const topics = ['documents'];

const ownList = createPagedResource({ topics, fetchPage: fetchDocuments });
const managedList = createPagedResource({ topics: 'everyBeat', fetchPage: fetchDocuments });
const detail = createResource({ topics, fetch: fetchDocument });

export function useDocuments(filter: DocumentFilter): PagedLoadable<DocumentSummary> {
  return usePaged((useProfile().role === 'manager' ? managedList : ownList)(filter));
}

export const useDocument = (id: string): Loadable<DocumentDetail> => useResource(detail(id));
