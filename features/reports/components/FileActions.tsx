import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { TaskStatus } from '@/components/status';
import { Button, Column, Icon, Row, Text } from '@/components/ui';
import { useOnline, useTask } from '@/lib/data';
import {
  canShare,
  download,
  isOnDevice,
  openFile,
  saveFile,
  shareFile,
  type StoredFile,
} from '@/lib/files';
import { isViewable } from '@domain/file-types';

import { useStrings } from '../locales';

const WAYS = {
  open: { icon: ExternalLink, deliver: openFile },
  share: { icon: Share2, deliver: shareFile },
  download: { icon: Download, deliver: saveFile },
  keep: { icon: Download, deliver: download },
};
type Way = keyof typeof WAYS;

/** The main one first. A phone saves through its share sheet. */
function waysToGet(file: StoredFile): Way[] {
  if (Platform.OS !== 'web')
    return isOnDevice(file) ? ['open', 'share'] : ['open', 'share', 'keep'];
  const share: Way[] = canShare(file) ? ['share'] : [];
  return isViewable(file.mimeType) ? ['open', ...share, 'download'] : ['download', ...share];
}

/** With `brief`, only the two main ways to get the file. */
export function FileActions({ file, brief }: { file: StoredFile; brief?: boolean }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const [chosen, setChosen] = useState<Way>();
  const delivery = useTask<Way>((way) => {
    setChosen(way);
    return WAYS[way].deliver(file);
  });
  const kept = isOnDevice(file);

  return (
    <Column gap="sm">
      <Row wrap>
        {waysToGet(file)
          .slice(0, brief ? 2 : undefined)
          .map((way, index) => (
            <Button
              key={way}
              small
              variant={index === 0 ? 'primary' : 'outline'}
              icon={WAYS[way].icon}
              label={t(`file.${way}`)}
              busy={delivery.busy && way === chosen}
              disabled={!online && !kept}
              onPress={() => delivery.run(way)}
              style={styles.way}
            />
          ))}
      </Row>
      {kept && (
        <Row gap="xs">
          <Icon glyph={CircleCheck} size={14} color="success" />
          <Text variant="caption" color="success">
            {t('file.kept')}
          </Text>
        </Row>
      )}
      <TaskStatus task={delivery} />
    </Column>
  );
}

const styles = StyleSheet.create({
  way: { flexGrow: 1, minWidth: 112 },
});
