import { memo, type ReactNode } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';

import { CheckMark } from '@/components/form';
import { Column, Row, Text, Touchable } from '@/components/ui';
import { lineFullName, lineName, StatusBadge } from '@/features/lines';
import { type Format, useFormat } from '@/lib/i18n';
import { colors, space } from '@/lib/theme';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { PendingMark, Spend } from '../components/LineMarks';
import { useStrings } from '../locales';
import type { Names } from '../sort';
import type { SortKey } from '../view';
import { type TableLayout, TICK_WIDTH } from './columns';

export const rowId = (lineId: string): string => `line-${lineId}`;

const withShift = ({ nativeEvent }: GestureResponderEvent): boolean =>
  'shiftKey' in nativeEvent && nativeEvent.shiftKey === true;

const plain = (text: string | null): ReactNode => (
  <Text color="muted" numberOfLines={1}>
    {text ?? '—'}
  </Text>
);

const CELLS: Record<SortKey, (line: Line, names: Names, format: Format) => ReactNode> = {
  number: (line) => <Text numberOfLines={1}>{formatPhone(line.msisdn)}</Text>,
  label: (line) => (
    <>
      <Text
        variant={line.label ? 'strong' : 'body'}
        color={line.label ? 'text' : 'muted'}
        numberOfLines={1}
      >
        {line.label ?? '—'}
      </Text>
      <PendingMark line={line} />
    </>
  ),
  costCentre: (line) => plain(line.costCentre),
  tariff: (line, names) => plain(names.tariff(line.tariffId)),
  account: (line, names) => plain(names.account(line.accountId)),
  lastUsed: ({ lastUsedAt }, _, format) =>
    plain(lastUsedAt === null ? null : format.date(lastUsedAt, 'numericDate')),
  status: (line) => <StatusBadge status={line.status} />,
  spend: (line) => <Spend bare line={line} />,
};

function LabelOverNumber({ line }: { line: Line }): ReactNode {
  return (
    <Column grow>
      <Row gap="xs">
        <Text variant="strong" numberOfLines={1}>
          {lineName(line)}
        </Text>
        <PendingMark line={line} />
      </Row>
      {line.label !== null && (
        <Text variant="caption" color="muted" numberOfLines={1}>
          {formatPhone(line.msisdn)}
        </Text>
      )}
    </Column>
  );
}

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
  onSelect: (line: Line, selected: boolean, asRange: boolean) => void;
}

export const TableRow = memo(function TableRow(props: TableRowProps): ReactNode {
  const { line, index, layout, names, selected, open, ringed, onOpen, onSelect } = props;
  const t = useStrings();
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
      onPress={(event) => (withShift(event) ? onSelect(line, true, true) : onOpen(line))}
      style={[
        styles.row,
        { height: layout.rowHeight },
        selected && styles.selected,
        ringed && styles.ringed,
      ]}
    >
      <View role="cell">
        <Touchable
          role="checkbox"
          aria-label={t('select.line', { name: lineFullName(line) })}
          aria-checked={selected}
          tabIndex={-1}
          onPress={(event) => onSelect(line, !selected, withShift(event))}
          style={[styles.tick, open && styles.open]}
        >
          <CheckMark checked={selected} />
        </Touchable>
      </View>
      {layout.columns.map(({ key, width }) => (
        <View
          key={key}
          role="cell"
          style={[styles.cell, key === 'spend' && styles.last, { width }]}
        >
          {key === 'number' && layout.stacked ? (
            <LabelOverNumber line={line} />
          ) : (
            CELLS[key](line, names, format)
          )}
        </View>
      ))}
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
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
  last: { justifyContent: 'flex-end', paddingRight: 0 },
});
