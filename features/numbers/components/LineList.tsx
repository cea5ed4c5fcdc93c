import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { type ReactNode, useMemo, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { usePullToRefresh } from '@/components/shell';
import { Chip, ChipStrip, Column, Row, Text } from '@/components/ui';
import { useCommonStrings } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import type { Line } from '@domain/line';

import { FLAGS } from '../filter';
import { useStrings } from '../locales';
import { type Results, useTopOnNewView } from '../results';
import { useSelection } from '../selection';
import { EVERY_LINE, isNarrowed } from '../view';
import { FilterChips } from './FilterChips';
import { ITEM_HEIGHT, LineItem } from './LineItem';
import { NoMatch } from './NoMatch';
import { SearchBox } from './SearchBox';
import { SelectAll } from './SelectAll';
import { SortButton } from './SortButton';

const getLineKey = (line: Line): string => line.id;

/** The lines on a phone, under their search and filters. */
export function LineList({ selecting, ...results }: Results & { selecting: boolean }): ReactNode {
  const { contract, names, view, changeView, matches, notices } = results;
  const t = useStrings();
  const common = useCommonStrings();
  const { gutter } = useLayout();
  const pull = usePullToRefresh();
  const selection = useSelection();
  const list = useRef<LegendListRef>(null);
  useTopOnNewView(list, view);
  const rowInputs = useMemo(
    () => [names, selecting, selection, gutter],
    [names, selecting, selection, gutter],
  );

  const { all, complete } = contract.book;
  const narrowed = isNarrowed(view);
  // The flags are named here, since their chip is the last and starts off the screen.
  const summary = [
    t('matching', { matches: matches.length, total: all.length }),
    ...FLAGS.filter((flag) => view.flag.includes(flag)).map((flag) => t(`flags.${flag}`)),
  ];
  return (
    <Column grow gap="xs">
      <Row>
        <SearchBox
          value={view.q}
          onChange={changeView}
          placeholder={t('search.short')}
          style={styles.fill}
        />
        <SortButton sort={view.sort} onChange={(sort) => changeView({ sort })} />
      </Row>
      <ChipStrip>
        <Chip
          label={complete ? t('all', { total: all.length }) : common('all')}
          selected={!narrowed}
          onPress={() => changeView(EVERY_LINE)}
        />
        <FilterChips contract={contract} view={view} onChange={changeView} />
      </ChipStrip>
      {selecting && <SelectAll lines={matches} complete={complete} />}
      <Column grow style={{ marginHorizontal: -gutter }}>
        <LegendList
          ref={list}
          {...pull}
          recycleItems
          data={matches}
          extraData={rowInputs}
          keyExtractor={getLineKey}
          estimatedItemSize={ITEM_HEIGHT}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          style={styles.fill}
          ListHeaderComponent={
            <Column gap="sm" style={{ paddingHorizontal: gutter }}>
              {notices}
              {narrowed && complete && matches.length > 0 && (
                <Text role="status" variant="label" color="navy">
                  {summary.join(' · ')}
                </Text>
              )}
            </Column>
          }
          ListEmptyComponent={<NoMatch {...results} />}
          renderItem={({ item }) => (
            <LineItem
              line={item}
              tariff={names.tariff(item.tariffId)}
              selected={selecting ? selection.has(item.id) : undefined}
              gutter={gutter}
            />
          )}
        />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
