import { memo, type ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/form';
import { Touchable } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { colors } from '@/lib/theme';
import type { Line } from '@domain/line';

import { useStrings } from '../locales';
import type { Names } from '../sort';
import { renderCell } from './cells';
import { type TableLayout, TICK_WIDTH } from './columns';

export const rowId = (lineId: string): string => `line-${lineId}`;

const withShift = ({ nativeEvent }: GestureResponderEvent): boolean =>
  'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;

interface TableRowProps {
  line: Line;
  index: number;
  layout: TableLayout;
  names: Names;
  selected: boolean;
  /** Its detail is beside the table. */
  open: boolean;
  /** The keyboard is on it. */
  ringed: boolean;
  onOpen: (line: Line) => void;
  onSelect: (index: number, selected: boolean, asRange: boolean) => void;
}

// It does not take the line, so it skips rendering when a search or sort puts another in its row.
const CheckboxCell = memo(function CheckboxCell({
  index,
  selected,
  open,
  onSelect,
}: Pick<TableRowProps, 'index' | 'selected' | 'open' | 'onSelect'>): ReactNode {
  const t = useStrings();
  return (
    <View role="cell">
      <Touchable
        role="checkbox"
        aria-label={t('select.line')}
        aria-checked={selected}
        tabIndex={-1}
        onPress={(event) => onSelect(index, !selected, withShift(event))}
        style={[styles.tick, open && styles.open]}
      >
        <CheckMark checked={selected} />
      </Touchable>
    </View>
  );
});

export const TableRow = memo(function TableRow(props: TableRowProps): ReactNode {
  const { line, index, layout, names, selected, open, ringed, onOpen, onSelect } = props;
  const format = useFormat();
  return (
    <Touchable
      id={rowId(line.id)}
      role="row"
      // The headings are row 1.
      aria-rowindex={index + 2}
      aria-selected={selected}
      aria-current={open}
      tabIndex={-1}
      feedback="tint"
      onPress={(event) => (withShift(event) ? onSelect(index, true, true) : onOpen(line))}
      style={[
        styles.row,
        { height: layout.rowHeight },
        selected && styles.selected,
        ringed && styles.ringed,
      ]}
    >
      <CheckboxCell index={index} selected={selected} open={open} onSelect={onSelect} />
      {layout.columns.map((column) =>
        renderCell(column, { line, names, format, stacked: layout.stacked }),
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    // Or a shift-click would select the text between two rows.
    userSelect: 'none',
  },
  selected: { backgroundColor: colors.tint },
  ringed: { boxShadow: `inset 0 0 0 2px ${colors.navy}` },
  tick: { flex: 1, width: TICK_WIDTH, alignItems: 'center', justifyContent: 'center' },
  open: { boxShadow: `inset 4px 0 0 ${colors.accent}` },
});
