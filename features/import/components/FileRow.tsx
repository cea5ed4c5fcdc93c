import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton, ListRow } from '@/components/ui';
import { space } from '@/lib/theme';

import type { Draft } from '../draft';
import { useStrings } from '../locales';

export function FileRow({ draft, onDrop }: { draft: Draft; onDrop: () => void }): ReactNode {
  const t = useStrings();
  const { fileName, sheets, table } = draft;
  const rows = t('rows', { count: table.rows.length });
  return (
    <ListRow
      icon={FileSpreadsheet}
      title={fileName}
      subtitle={sheets.length > 1 ? `${table.sheet} · ${rows}` : rows}
      accessory={
        <IconButton
          icon={X}
          size={18}
          label={t('file.drop')}
          onPress={onDrop}
          style={styles.drop}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  drop: { marginRight: -space.md, marginVertical: -space.xs },
});
