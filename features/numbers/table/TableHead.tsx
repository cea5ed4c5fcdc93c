import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import { useLanguage } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { currencyName } from '@domain/money';

import { SelectAll } from '../components/SelectAll';
import { useStrings } from '../locales';
import type { Results } from '../results';
import type { ChangeView } from '../use-view';
import { sortBy } from '../view';
import { type TableColumn, TICK_WIDTH } from './columns';

interface ColumnHeaderProps {
  column: TableColumn;
  /** Undefined unless the table is sorted by this column. */
  direction: 'ascending' | 'descending' | undefined;
  changeView: ChangeView;
}

const ColumnHeader = memo(function ColumnHeader({
  column: { key, width },
  direction,
  changeView,
}: ColumnHeaderProps): ReactNode {
  const title = useStrings()(`columns.${key}`);
  const currency = currencyName(useLanguage());
  const nextSort = direction ? { key, descending: direction === 'ascending' } : sortBy(key);
  return (
    <View role="columnheader" aria-sort={direction} style={{ width }}>
      <Touchable
        feedback="tint"
        onPress={() => changeView({ sort: nextSort })}
        style={[styles.sorter, key === 'spend' && styles.fromEnd]}
      >
        <Text
          variant="label"
          color="navy"
          numberOfLines={2}
          align={key === 'spend' ? 'right' : undefined}
        >
          {key === 'spend' ? `${title}, ${currency}` : title}
        </Text>
        {direction && (
          <Icon glyph={direction === 'descending' ? ArrowDown : ArrowUp} size={14} color="accent" />
        )}
      </Touchable>
    </View>
  );
});

interface TableHeadProps extends Results {
  id: string;
  columns: TableColumn[];
}

export function TableHead({
  id,
  columns,
  contract,
  matches,
  view,
  changeView,
}: TableHeadProps): ReactNode {
  const direction = view.sort.descending ? 'descending' : 'ascending';
  return (
    <View id={id} role="row" aria-rowindex={1} style={styles.head}>
      <View role="cell">
        <SelectAll
          hideLabel
          lines={matches}
          complete={contract.book.complete}
          style={styles.tick}
        />
      </View>
      {columns.map((column) => (
        <ColumnHeader
          key={column.key}
          column={column}
          direction={column.key === view.sort.key ? direction : undefined}
          changeView={changeView}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderBottomColor: colors.navy,
  },
  tick: {
    width: TICK_WIDTH,
    justifyContent: 'center',
    borderRadius: radius.panel,
    outlineOffset: -2,
  },
  sorter: {
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    // The tint reaches a little past the text, which stays in line with its column.
    marginHorizontal: -space.xs,
    paddingHorizontal: space.xs,
    borderRadius: radius.bar,
    outlineOffset: -2,
  },
  fromEnd: { flexDirection: 'row-reverse' },
});
