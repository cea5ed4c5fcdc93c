import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Column, Icon, ListRow, type ListRowProps, Text } from '@/components/ui';
import { lineFullName, useLines } from '@/features/lines';
import { useCommonStrings } from '@/lib/i18n';
import { space } from '@/lib/theme';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 100;

interface LineGroupProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'iconColor'> {
  lineIds: string[];
}

/** A count of lines that opens into their names. */
export function LineGroup({ lineIds, ...row }: LineGroupProps): ReactNode {
  const common = useCommonStrings();
  const book = useLines().data;
  const [shown, setShown] = useState(0);
  const lines = lineIds.flatMap((id) => book?.byId.get(id) ?? []);
  if (lines.length === 0) return <ListRow {...row} />;

  const open = shown > 0;
  return (
    <Column>
      <ListRow
        {...row}
        aria-expanded={open}
        accessory={<Icon glyph={open ? ChevronUp : ChevronDown} size={18} />}
        onPress={() => setShown(open ? 0 : FIRST_SHOWN)}
      />
      {open && (
        <Column gap="sm" style={styles.names}>
          {lines.slice(0, shown).map((line) => (
            <Text key={line.id}>{lineFullName(line)}</Text>
          ))}
          {lines.length > shown && (
            <Button
              small
              variant="outline"
              label={common('showMore')}
              onPress={() => setShown(shown + MORE_SHOWN)}
              style={styles.more}
            />
          )}
        </Column>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  names: { paddingLeft: space.xxl, paddingBottom: space.md },
  more: { alignSelf: 'flex-start' },
});
