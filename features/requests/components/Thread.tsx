import Headset from 'lucide-react-native/icons/headset';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import { AttachmentTile } from '@/features/attachments';
import { useFormat } from '@/lib/i18n';
import { colors, radius, sizes, space } from '@/lib/theme';
import { ATTACHMENTS_BUCKET } from '@domain/attachment';
import type { RequestEntry } from '@domain/request';

import { useStrings } from '../locales';
import { StatusBadge } from './StatusBadge';

function Entry({ entry, last }: { entry: RequestEntry; last: boolean }): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const byManager = entry.author === 'manager';
  return (
    <View role="listitem" style={styles.entry}>
      <View style={styles.track}>
        <View style={[styles.disc, byManager && styles.managerDisc]}>
          <Icon
            glyph={byManager ? Headset : UserRound}
            size={16}
            color={byManager ? 'onNavy' : 'navy'}
          />
        </View>
        {!last && <View style={styles.line} />}
      </View>
      <Column grow gap="sm" style={!last && styles.spaced}>
        <Row top spread wrap>
          <Column style={styles.author}>
            <Text variant="strong">{entry.authorName}</Text>
            <Text variant="caption" color="muted">
              {t(`authors.${entry.author}`)} · {format.recent(entry.at)}
            </Text>
          </Column>
          {entry.status && <StatusBadge status={entry.status} />}
        </Row>
        {entry.text !== '' && <Text selectable>{entry.text}</Text>}
        {entry.attachments.map((file) => (
          <View key={file.path} style={styles.file}>
            <AttachmentTile bucket={ATTACHMENTS_BUCKET} file={file} />
          </View>
        ))}
      </Column>
    </View>
  );
}

/** Who said what and set which status, oldest first. */
export function Thread({ entries }: { entries: RequestEntry[] }): ReactNode {
  return (
    <View role="list">
      {entries.map((entry) => (
        <Entry key={entry.id} entry={entry} last={entry === entries.at(-1)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: space.md },
  track: { alignItems: 'center' },
  disc: { padding: space.sm + 2, borderRadius: radius.chip, backgroundColor: colors.selected },
  managerDisc: { backgroundColor: colors.navy },
  line: { flex: 1, width: 2, marginVertical: space.xs, backgroundColor: colors.divider },
  spaced: { paddingBottom: space.xl },
  author: { flexShrink: 1 },
  file: { maxWidth: sizes.sidePanel },
});
