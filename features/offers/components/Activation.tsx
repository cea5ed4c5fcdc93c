import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useMemo, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { TaskButton } from '@/components/status';
import { ChipChoice, Column, EmptyState } from '@/components/ui';
import { Reach, SkippedLines } from '@/features/bulk';
import { ReviewSheet, useEditFlow } from '@/features/line-editors';
import type { LineBook } from '@/features/lines';
import { space } from '@/lib/theme';
import type { ChangePreview } from '@domain/change';

import { useStrings } from '../locales';
import { LineSelector } from './LineSelector';
import { OfferConditions } from './OfferConditions';
import { OfferPrice } from './OfferPrice';
import type { OfferProps } from './OfferPrice';

interface ActivationProps extends OfferProps, Pick<ChangePreview, 'skipped'> {
  book: LineBook;
}

/** Choosing among the lines that may take an offer, and confirming what it comes to. */
export function Activation({ offer, catalogue, book, skipped }: ActivationProps): ReactNode {
  const t = useStrings();
  const eligible = useMemo(() => {
    const leftOut = new Set(Object.values(skipped).flat());
    return book.all.filter(({ id }) => !leftOut.has(id));
  }, [book, skipped]);
  const otherCount = book.all.length - eligible.length;
  const [showOthers, setShowOthers] = useState(eligible.length === 0 && otherCount > 0);
  const [selected, setSelected] = useState<ReadonlySet<string>>(new Set());
  const lineIds = eligible.map(({ id }) => id).filter((id) => selected.has(id));

  const flow = useEditFlow({
    book,
    lineIds,
    onSent(batchId) {
      flow.withdraw();
      router.dismissTo('/offers');
      router.push(`/activity/${batchId}`);
    },
  });

  return (
    <Column grow gap="sm" style={styles.activation}>
      <ChipChoice
        label={t('select.show')}
        value={showOthers}
        onChange={setShowOthers}
        options={[
          { value: false, label: t('select.eligible', { total: eligible.length }) },
          { value: true, label: t('select.others', { total: otherCount }) },
        ]}
      />
      {showOthers ? (
        <ScrollView tabIndex={0} style={styles.others} contentContainerStyle={styles.reasons}>
          <SkippedLines skipped={skipped} />
          {otherCount === 0 && (
            <EmptyState
              icon={CircleCheck}
              title={t('select.noOthers')}
              hint={t('select.noOthersHint')}
            />
          )}
        </ScrollView>
      ) : (
        <LineSelector
          lines={eligible}
          catalogue={catalogue}
          selected={selected}
          onChange={setSelected}
        />
      )}
      <TaskButton
        // While the sheet is open, the task is the sheet's to show.
        task={flow.proposal ? { ...flow.task, busy: false, error: null } : flow.task}
        label={t(lineIds.length > 0 ? 'select.review' : 'select.none', { count: lineIds.length })}
        disabled={lineIds.length === 0}
        onPress={() => flow.review({ type: 'offer', offerId: offer.id, title: offer.title })}
      />
      <ReviewSheet
        title={t('select.confirm')}
        flow={flow}
        catalogue={catalogue}
        renderReach={(proposal) => (
          <>
            <Reach proposal={proposal} />
            <OfferPrice offer={offer} catalogue={catalogue} />
            <OfferConditions offer={offer} catalogue={catalogue} />
          </>
        )}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  activation: { paddingBottom: space.md },
  others: { flex: 1, marginHorizontal: -space.sm },
  reasons: { paddingHorizontal: space.sm },
});
