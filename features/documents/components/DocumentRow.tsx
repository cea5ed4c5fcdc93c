import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileMinus from 'lucide-react-native/icons/file-minus';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Badge, ListRow, type ListRowProps, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { space } from '@/lib/theme';
import type { DocumentState, DocumentSummary } from '@domain/document';

import { useStrings } from '../locales';

const LOOKS = {
  pending: { icon: FileClock, tone: 'warning' },
  signed: { icon: FileCheck, tone: 'success' },
  expired: { icon: FileX, tone: 'danger' },
  withdrawn: { icon: FileMinus, tone: 'neutral' },
} as const;

export function StateBadge({ state }: { state: DocumentState }): ReactNode {
  const t = useStrings();
  return <Badge label={t(`states.${state}`)} tone={LOOKS[state].tone} />;
}

interface DocumentRowProps extends Pick<ListRowProps, 'href' | 'onPress'> {
  document: DocumentSummary;
  withCompany?: boolean;
}

export function DocumentRow({ document, withCompany, ...row }: DocumentRowProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  const { state, signature, signBy } = document;
  const badge = <StateBadge state={state} />;
  const standing = t(`standing.${state}`, {
    name: signature?.name ?? '',
    date: format.date(signature?.at ?? signBy, 'numericDate'),
  });

  return (
    <ListRow
      {...row}
      icon={LOOKS[state].icon}
      title={document.title}
      value={wide && badge}
      style={styles.row}
      subtitle={
        <>
          <Text variant="caption" color="muted">
            {withCompany ? `${document.companyName} · ${standing}` : standing}
          </Text>
          {!wide && <Row style={styles.badge}>{badge}</Row>}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.md + 2 },
  badge: { paddingTop: space.xs },
});
