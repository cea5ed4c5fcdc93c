import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text } from '@/components/ui';
import { lineName, StatusBadge } from '@/features/lines';
import type { Format } from '@/lib/i18n';
import { type ColorName, space } from '@/lib/theme';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import type { TableColumn } from './columns';
import { PendingMark, Spend } from '../components/LineMarks';
import type { Names } from '../sort';

interface RowData {
  line: Line;
  names: Names;
  format: Format;
  /** The label has no column and is shown above the number. */
  stacked: boolean;
}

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

/** The Text is the cell itself, which saves a View in most columns of every row. */
function renderTextCell(
  { key, width }: TableColumn,
  text: string | null,
  color: ColorName = 'muted',
): ReactNode {
  return (
    <Text
      key={key}
      role="cell"
      color={color}
      numberOfLines={1}
      style={[styles.textCell, { width }]}
    >
      {text ?? '—'}
    </Text>
  );
}

function renderViewCell({ key, width }: TableColumn, children: ReactNode): ReactNode {
  return (
    <View
      key={key}
      role="cell"
      style={[styles.viewCell, key === 'spend' && styles.lastCell, { width }]}
    >
      {children}
    </View>
  );
}

function renderLabel(line: Line): ReactNode {
  return (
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
  );
}

export function renderCell(
  column: TableColumn,
  { line, names, format, stacked }: RowData,
): ReactNode {
  switch (column.key) {
    case 'number':
      if (stacked) return renderViewCell(column, <LabelOverNumber line={line} />);
      return renderTextCell(column, formatPhone(line.msisdn), 'text');
    case 'label':
      return renderViewCell(column, renderLabel(line));
    case 'costCentre':
      return renderTextCell(column, line.costCentre);
    case 'tariff':
      return renderTextCell(column, names.tariff(line.tariffId));
    case 'account':
      return renderTextCell(column, names.account(line.accountId));
    case 'lastUsed':
      if (line.lastUsedAt === null) return renderTextCell(column, null);
      return renderTextCell(column, format.date(line.lastUsedAt, 'numericDate'));
    case 'status':
      return renderViewCell(column, <StatusBadge status={line.status} />);
    case 'spend':
      return renderViewCell(column, <Spend bare line={line} />);
  }
}

const styles = StyleSheet.create({
  textCell: { flexShrink: 0, alignSelf: 'center', paddingRight: space.sm },
  viewCell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
  lastCell: { justifyContent: 'flex-end', paddingRight: 0 },
});
