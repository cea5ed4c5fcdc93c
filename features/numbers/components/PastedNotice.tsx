import { type ReactNode, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Panel, Row, Sheet, Text } from '@/components/ui';
import { type LineBook, listedNumbers, unknownNumbers } from '@/features/lines';
import { useCommonStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';
import { countSelected, selectOnly, useSelection } from '../selection';

const UNKNOWN_IN_PLACE = 5;

interface PastedNoticeProps {
  search: string;
  book: LineBook;
  matches: Line[];
}

/** What became of a list of numbers in the search field. */
export function PastedNotice({ search, book, matches }: PastedNoticeProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const selection = useSelection();
  const [listing, setListing] = useState(false);
  const entries = useMemo(() => listedNumbers(search), [search]);
  const unknown = useMemo(
    () => (entries.length > 0 ? unknownNumbers(book.all, entries) : []),
    [book.all, entries],
  );
  // Until every line is here, a number that is missing may yet come.
  if (entries.length === 0 || !book.complete) return null;

  const isSelectionExact =
    selection.size === matches.length && countSelected(matches, selection) === matches.length;
  const found = entries.length - unknown.length;
  const cut = unknown.length > UNKNOWN_IN_PLACE;
  const numbers = unknown.slice(0, UNKNOWN_IN_PLACE).join(', ') + (cut ? '…' : '');
  return (
    <Panel style={styles.panel}>
      <Row wrap>
        <Column role="status" gap="xs" style={styles.words}>
          <Text variant="strong" color="navy">
            {t('pasted.found', { found, total: entries.length })}
          </Text>
          {unknown.length > 0 && (
            <Text selectable variant="caption" color="danger" numberOfLines={4}>
              {t('pasted.unknown', { numbers })}
            </Text>
          )}
          {matches.length < found && (
            <Text variant="caption" color="muted">
              {t('pasted.filtered', { hidden: found - matches.length })}
            </Text>
          )}
        </Column>
        {matches.length > 0 && !isSelectionExact && (
          <Button small label={t('pasted.select')} onPress={() => selectOnly(matches)} />
        )}
        {cut && (
          <Button
            small
            variant="outline"
            label={t('pasted.showUnknown', { total: unknown.length })}
            onPress={() => setListing(true)}
          />
        )}
      </Row>
      {listing && (
        <Sheet
          title={t('pasted.unknownTitle')}
          subtitle={common('numbers', { count: unknown.length })}
          onClose={() => setListing(false)}
        >
          <Text selectable variant="large">
            {unknown.join('\n')}
          </Text>
        </Sheet>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 240 },
});
