import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';

import { Button, Divided, ListRow, Notice, Sheet } from '@/components/ui';
import { useFormat } from '@/lib/i18n';

import { useStrings } from '../locales';
import { SOURCE_NAMES, type SourceMenuProps } from '../sources';

const ICONS = { camera: Camera, photos: Images, files: FolderOpen };

export function SourceMenu({ error, onSelect, onClose }: SourceMenuProps): ReactNode {
  const t = useStrings();
  const format = useFormat();

  const footer = error && (
    <>
      <Notice tone="warning" text={format.error(error)} />
      <Button label={t('fileInstead')} icon={FolderOpen} onPress={() => onSelect('files')} />
      {error.status === 403 && (
        <Button
          variant="quiet"
          label={t('openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );

  return (
    <Sheet title={t('attach')} footer={footer} onClose={onClose}>
      <Divided>
        {SOURCE_NAMES.map((source) => (
          <ListRow
            key={source}
            icon={ICONS[source]}
            title={t(`sources.${source}`)}
            onPress={() => onSelect(source)}
          />
        ))}
      </Divided>
    </Sheet>
  );
}
