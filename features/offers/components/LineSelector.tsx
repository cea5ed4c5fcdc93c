import { LegendList } from '@legendapp/list/react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckRow, SearchField } from '@/components/form';
import { Column, Divider, EmptyState } from '@/components/ui';
import { lineName, searchLines } from '@/features/lines';
import { useFormat } from '@/lib/i18n';
import { space } from '@/lib/theme';
import type { Catalogue } from '@domain/catalogue';
import type { Line } from '@domain/line';
import { formatPhone } from '@domain/phone';

import { useStrings } from '../locales';

interface LineSelectorProps {
  lines: Line[];
  catalogue: Catalogue;
  selected: ReadonlySet<string>;
  onChange: (selected: ReadonlySet<string>) => void;
}

export function LineSelector({
  lines,
  catalogue,
  selected,
  onChange,
}: LineSelectorProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [text, setText] = useState('');
  const search = useDeferredValue(text);
  const matches = useMemo(() => searchLines(lines, search), [lines, search]);
  const rowInputs = useMemo(() => [selected, catalogue, format], [selected, catalogue, format]);

  function tick(some: Line[], ticked: boolean): void {
    const next = new Set(selected);
    for (const { id } of some) next[ticked ? 'add' : 'delete'](id);
    onChange(next);
  }

  function renderLine({ item: line }: { item: Line }): ReactNode {
    const tariff = catalogue.tariffs.find(({ id }) => id === line.tariffId);
    const details = [line.label && formatPhone(line.msisdn), tariff && format.pick(tariff.name)];
    return (
      <View style={styles.row}>
        <Divider />
        <CheckRow
          title={lineName(line)}
          subtitle={details.filter(Boolean).join(' · ')}
          checked={selected.has(line.id)}
          onChange={(ticked) => tick([line], ticked)}
        />
      </View>
    );
  }

  return (
    <Column grow gap="xs">
      <SearchField label={t('select.search')} value={text} onChangeText={setText} />
      {matches.length === 0 ? (
        <EmptyState icon={SearchX} title={t('select.noMatch')} hint={t('select.noMatchHint')} />
      ) : (
        <>
          <CheckRow
            title={t('select.all', { total: matches.length })}
            checked={matches.every(({ id }) => selected.has(id))}
            onChange={(ticked) => tick(matches, ticked)}
          />
          <View style={styles.bleed}>
            <LegendList
              key={search}
              recycleItems
              data={matches}
              extraData={rowInputs}
              keyExtractor={(line) => line.id}
              estimatedItemSize={59}
              keyboardShouldPersistTaps="handled"
              renderItem={renderLine}
              style={styles.list}
            />
          </View>
        </>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // A row's tint reaches past its text, and the list would cut it off.
  bleed: { flex: 1, marginHorizontal: -space.sm },
  list: { flex: 1 },
  row: { paddingHorizontal: space.sm },
});
