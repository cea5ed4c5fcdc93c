import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Text } from '@/components/ui';
import { colors, space } from '@/lib/theme';
import type { Language } from '@domain/language';
import { type Cell, formatCell, isNumeric, type ReportPreview } from '@domain/report-table';

import { useStrings } from '../locales';

const LETTER_WIDTH = 8.4;
const FIGURE_WIDTH = 7.4;

const longest = (texts: string[]): number => Math.max(...texts.map((text) => text.length));
const isNegative = (cell: Cell | undefined): boolean => typeof cell === 'number' && cell < 0;
const wordsOf = (texts: string[]): string[] => texts.flatMap((text) => text.split(' '));

/** Prose wraps between words, at the width that it has in the file. Figures never wrap. */
function widthOf({ name, kind, width }: ReportPreview['columns'][number], cells: string[]): number {
  const header = longest(wordsOf([name])) * LETTER_WIDTH;
  if (kind !== 'text') return Math.max(header, (longest(cells) + 1) * FIGURE_WIDTH);
  return Math.max(header, Math.min(longest(cells), width) * LETTER_WIDTH);
}

interface PreviewTableProps extends Pick<ReportPreview, 'columns' | 'rows'> {
  language: Language;
}

/** The first rows, which scroll sideways where they do not fit. */
export function PreviewTable({ columns, rows, language }: PreviewTableProps): ReactNode {
  const t = useStrings();
  const { fontScale } = useWindowDimensions();
  const laidOut = columns.map((column, index) => {
    const cells = rows.map((row) => formatCell(column.kind, row[index] ?? null, language));
    const width = widthOf(column, cells) * fontScale;
    const align = isNumeric(column.kind) ? ('right' as const) : undefined;
    return { name: column.name, cells, align, style: { width, flexGrow: width } };
  });

  return (
    <ScrollView horizontal tabIndex={0} style={styles.scroller} contentContainerStyle={styles.fill}>
      <View role="table" aria-label={t('preview.firstRows')} style={styles.fill}>
        <View role="row" style={[styles.row, styles.head]}>
          {laidOut.map(({ name, align, style }, column) => (
            <View key={column} role="columnheader" style={style}>
              <Text variant="label" color="navy" align={align}>
                {name}
              </Text>
            </View>
          ))}
        </View>
        {rows.map((row, rowIndex) => (
          <View key={rowIndex} role="row" style={styles.row}>
            {laidOut.map(({ cells, align, style }, column) => (
              <View key={column} role="cell" style={style}>
                <Text
                  variant="caption"
                  color={isNegative(row[column]) ? 'danger' : 'text'}
                  align={align}
                  figures={Boolean(align)}
                  numberOfLines={2}
                >
                  {cells[rowIndex]}
                </Text>
              </View>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0 },
  fill: { flexGrow: 1 },
  row: {
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: 2,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  head: { borderBottomColor: colors.navy },
});
