import SearchX from 'lucide-react-native/icons/search-x';
import type { Dispatch, ReactNode, SetStateAction } from 'react';

import { Loaded } from '@/components/status';
import { EmptyState, Skeleton, SkeletonRows } from '@/components/ui';
import { type EditorKind, LineEditor } from '@/features/line-editors';
import { isOverLimit } from '@/features/lines';
import { LineOffers } from '@/features/offers';
import type { Loadable } from '@/lib/data';

import { useStrings } from '../locales';
import type { OpenLine } from '../store';
import { useAnnounceDone } from '../use-announce-done';
import { Allowances } from './Allowances';
import { DetailsSection } from './DetailsSection';
import { HistorySheet } from './HistorySheet';
import { LineNotices } from './LineNotices';
import { ManageSection } from './ManageSection';
import { MonthSpend } from './MonthSpend';
import { OverLimit } from './OverLimit';
import { RecentMonths } from './RecentMonths';
import { RequestsSection } from './RequestsSection';

export type OpenSheet = EditorKind | 'history' | null;

interface SheetState {
  sheet: OpenSheet;
  onSheet: Dispatch<SetStateAction<OpenSheet>>;
}

function Sections({ sheet, onSheet, ...open }: OpenLine & SheetState): ReactNode {
  const { line, book, catalogue, detail } = open;
  // A slow save can end after its sheet has given way to another.
  const close = (): void => onSheet((current) => (current === sheet ? null : current));
  useAnnounceDone(detail.data?.operations);
  return (
    <>
      <LineNotices {...open} />
      <MonthSpend {...open} />
      {isOverLimit(line) && <OverLimit {...open} />}
      <ManageSection {...open} onEdit={onSheet} />
      <LineOffers line={line} />
      <Allowances {...open} />
      <RecentMonths {...open} />
      <DetailsSection {...open} onEdit={onSheet} />
      <RequestsSection line={line} />

      {sheet === 'history' && <HistorySheet line={line} onClose={close} />}
      {sheet && sheet !== 'history' && (
        <LineEditor
          kind={sheet}
          line={line}
          lineIds={[line.id]}
          book={book}
          catalogue={catalogue}
          onSent={close}
          onClose={close}
        />
      )}
    </>
  );
}

/** The body of Number detail, which the phone's screen and the side panel share. */
export function LineSections({
  from,
  ...sheetState
}: SheetState & { from: Loadable<OpenLine> }): ReactNode {
  const t = useStrings();
  if (!from.data && from.error?.code === 'not_found') {
    return <EmptyState icon={SearchX} title={t('notFound')} hint={t('notFoundHint')} />;
  }
  const skeleton = (
    <>
      <Skeleton height={140} />
      <SkeletonRows />
    </>
  );
  return (
    <Loaded from={from} skeleton={skeleton}>
      {(open) => <Sections {...open} {...sheetState} />}
    </Loaded>
  );
}
