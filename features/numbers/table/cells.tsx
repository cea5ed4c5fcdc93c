import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { Column, Row, Text, type TextProps } from '@/components/ui';
import { isOverLimit, lineName, StatusBadge } from '@/features/lines';
import type { Format } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import type { TableColumn } from './columns';
import { PendingMark, Spend } from '../components/LineMarks';
import type { Names } from '../sort';

const LABEL_PROPS = { variant: 'strong', color: 'text' } as const;
const NO_LABEL_PROPS = { variant: 'body', color: 'muted' } as const;
const AMOUNT_PROPS = { variant: 'strong', color: 'text', align: 'right', figures: true } as const;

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

interface CellProps {
  width: number;
}

// Cells are memoized: most columns have few values, so a reused row keeps many of its cells.

/** The Text is the cell itself, which saves a View in most columns of every row. */
const TextCell = memo(function TextCell({
  width,
  text,
  color = 'muted',
  style,
  ...props
}: CellProps & TextProps & { text: string | null }): ReactNode {
  return (
    <Text
      {...props}
      role="cell"
      color={color}
      numberOfLines={1}
      style={[styles.textCell, style, { width }]}
    >
      {text ?? '—'}
    </Text>
  );
});

function ViewCell({ width, style, children }: CellProps & ViewProps): ReactNode {
  return (
    <View role="cell" style={[styles.viewCell, style, { width }]}>
      {children}
    </View>
  );
}

const StatusCell = memo(function StatusCell({
  width,
  status,
}: CellProps & Pick<Line, 'status'>): ReactNode {
  return (
    <ViewCell width={width}>
      <StatusBadge status={status} />
    </ViewCell>
  );
});

function LabelCell({ width, line }: CellProps & { line: Line }): ReactNode {
  const textProps = line.label ? LABEL_PROPS : NO_LABEL_PROPS;
  if (line.pending.length === 0) return <TextCell {...textProps} width={width} text={line.label} />;
  return (
    <ViewCell width={width}>
      <Text {...textProps} numberOfLines={1}>
        {line.label ?? '—'}
      </Text>
      <PendingMark line={line} />
    </ViewCell>
  );
}

export function renderCell(
  { key, width }: TableColumn,
  { line, names, format, stacked }: RowData,
): ReactNode {
  switch (key) {
    case 'number':
      return stacked ? (
        <ViewCell key={key} width={width}>
          <LabelOverNumber line={line} />
        </ViewCell>
      ) : (
        <TextCell key={key} width={width} text={formatPhone(line.msisdn)} color="text" />
      );
    case 'label':
      return <LabelCell key={key} width={width} line={line} />;
    case 'costCentre':
      return <TextCell key={key} width={width} text={line.costCentre} />;
    case 'tariff':
      return <TextCell key={key} width={width} text={names.tariff(line.tariffId)} />;
    case 'account':
      return <TextCell key={key} width={width} text={names.account(line.accountId)} />;
    case 'lastUsed': {
      const text = line.lastUsedAt === null ? null : format.date(line.lastUsedAt, 'numericDate');
      return <TextCell key={key} width={width} text={text} />;
    }
    case 'status':
      return <StatusCell key={key} width={width} status={line.status} />;
    case 'spend':
      return isOverLimit(line) ? (
        <ViewCell key={key} width={width} style={styles.lastCell}>
          <Spend bare line={line} />
        </ViewCell>
      ) : (
        <TextCell
          key={key}
          {...AMOUNT_PROPS}
          width={width}
          text={format.amount(line.monthSpend)}
          style={styles.lastCell}
        />
      );
  }
}

const styles = StyleSheet.create({
  textCell: { flexShrink: 0, alignSelf: 'center', paddingRight: space.sm },
  viewCell: { flexDirection: 'row', alignItems: 'center', gap: space.xs, paddingRight: space.sm },
  lastCell: { justifyContent: 'flex-end', paddingRight: 0 },
});
