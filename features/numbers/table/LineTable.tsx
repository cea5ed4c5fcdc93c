import FunnelX from 'lucide-react-native/icons/funnel-x';
import { type ReactNode, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, type TextInput, useWindowDimensions, View } from 'react-native';

import { ChipStrip, Column, IconButton, Row } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { colors, radius, shadows, space } from '@/lib/theme';
import { useStableCallback } from '@/lib/use-stable-callback';
import type { Line } from '@domain/line';

import { FilterChips } from '../components/FilterChips';
import { NoMatch } from '../components/NoMatch';
import { SearchBox } from '../components/SearchBox';
import { useStrings } from '../locales';
import { type Results, useTopOnNewView } from '../results';
import { setSelected, useSelection } from '../selection';
import { EVERY_LINE, FILTERS } from '../view';
import { layOutTable, type TableLayout } from './columns';
import { focusById } from './page-keys';
import { RowViewport, type RowViewportHandle } from './RowViewport';
import { TableHead } from './TableHead';
import { rowId, TableRow } from './TableRow';
import { TABLE_ID, useCursor } from './use-cursor';
import { useRoom } from './use-room';
import { useTableKeys } from './use-table-keys';

const HEAD_ID = `${TABLE_ID}-head`;
const ONE_LINE_OF_TOOLS = 760;

const focusTable = (): void => focusById(TABLE_ID);

/** How the table stands to the detail beside it and to other screens. */
export interface TablePlace {
  /** False while another screen is in front. */
  active: boolean;
  openId: string | undefined;
  onOpen: (line: Line) => void;
  onClose: () => void;
}

function useTableLayout(besideDetail: boolean): TableLayout {
  const { fontScale } = useWindowDimensions();
  const language = useLanguage();
  const room = useRoom(besideDetail);
  return useMemo(() => layOutTable(room, fontScale, language), [room, fontScale, language]);
}

/** The lines on a wide screen, under their search and filters. */
export function LineTable({
  active,
  openId,
  onOpen,
  onClose,
  ...results
}: Results & TablePlace): ReactNode {
  const { contract, names, view, changeView, matches, notices } = results;
  const t = useStrings();
  const isOpen = openId !== undefined;
  const layout = useTableLayout(isOpen);
  // Judged as if the detail were open, so that opening it does not push the rows down.
  const toolsFit = useRoom(true) >= ONE_LINE_OF_TOOLS;
  const selection = useSelection();
  const search = useRef<TextInput>(null);
  const list = useRef<RowViewportHandle>(null);
  const cursor = useCursor({ lines: matches, view, list });
  const [focused, setFocused] = useState(false);

  useTopOnNewView(list, view);
  // The focus would go with the detail when it closes.
  useEffect(() => (isOpen ? focusTable : undefined), [isOpen]);
  useTableKeys({
    active,
    cursor,
    onSearch: () => search.current?.focus(),
    onSelectAll: () => setSelected(contract.book.complete ? matches : [], true),
    onOpen,
    onClose: isOpen ? onClose : undefined,
  });

  const openLine = useStableCallback((line: Line) => {
    cursor.pointAt(line);
    onOpen(line);
  });
  const ringedId = focused && cursor.byKeyboard ? cursor.line?.id : undefined;
  const renderRow = (line: Line, index: number): ReactNode => (
    <TableRow
      line={line}
      index={index}
      layout={layout}
      names={names}
      selected={selection.has(line.id)}
      open={line.id === openId}
      ringed={line.id === ringedId}
      onOpen={openLine}
      onSelect={cursor.select}
    />
  );

  return (
    <Column grow gap="md">
      <Row wrap style={styles.tools}>
        <SearchBox
          ref={search}
          value={view.q}
          onChange={changeView}
          onLeave={focusTable}
          placeholder={t(isOpen ? 'search.short' : 'search.long')}
          style={toolsFit ? styles.searchBeside : styles.searchAbove}
        />
        <ChipStrip>
          <FilterChips contract={contract} view={view} onChange={changeView} />
          {FILTERS.some((name) => view[name].length > 0) && (
            <IconButton
              label={t('reset')}
              icon={FunnelX}
              size={20}
              onPress={() => changeView(EVERY_LINE)}
            />
          )}
        </ChipStrip>
      </Row>
      {notices}
      <View style={styles.card}>
        <TableHead id={HEAD_ID} columns={layout.columns} {...results} />
        {matches.length === 0 && <NoMatch {...results} />}
        <RowViewport
          ref={list}
          id={TABLE_ID}
          role="grid"
          aria-label={t('title')}
          aria-multiselectable
          aria-owns={HEAD_ID}
          aria-rowcount={matches.length + 1}
          aria-activedescendant={ringedId && rowId(ringedId)}
          tabIndex={0}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          lines={matches}
          rowHeight={layout.rowHeight}
          renderRow={renderRow}
        />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({
  tools: { rowGap: space.xs },
  searchBeside: { flexGrow: 1, flexBasis: 180 },
  searchAbove: { width: '100%' },
  card: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
