import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { type ReactNode, useState } from 'react';
import { Linking, Platform } from 'react-native';

import { Button, Divided, ListRow, Notice, Sheet } from '@/components/ui';
import { serverNow, useTask } from '@/lib/data';
import { useFormat } from '@/lib/i18n';

import { type Choice, sortPicked } from '../choose';
import { useStrings } from '../locales';
import { type Source, SOURCES, type Wanted } from '../sources';

const ROWS = [
  { source: 'camera', icon: Camera },
  { source: 'photos', icon: Images },
  { source: 'files', icon: FolderOpen },
] as const;

interface FileChooserProps extends Omit<Wanted, 'photoName'> {
  /** Not called if the user backs out. */
  onChosen: (choice: Choice) => void;
  /** Draws the control that starts the choosing. */
  children: (open: () => void) => ReactNode;
}

/** Lets the user take a picture or pick files, and checks what they chose. */
export function FileChooser({ kinds, room, onChosen, children }: FileChooserProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [asking, setAsking] = useState(false);

  // The sheet stays up under the picker: iOS will not present one while a modal is closing.
  const pick = useTask(
    async (source: Source) => {
      const photoName = t('photoName', { date: format.date(serverNow(), 'numericDate') });
      return sortPicked(await SOURCES[source]({ kinds, room, photoName }), kinds, room);
    },
    (choice) => {
      if (choice.files.length + choice.refused.length === 0) return;
      setAsking(false);
      onChosen(choice);
    },
  );

  function open(): void {
    pick.clearError();
    // A phone's browser offers the camera in its own file dialog.
    if (Platform.OS === 'web' || kinds.every((kind) => kind === 'pdf')) pick.run('files');
    else setAsking(true);
  }

  const instead = pick.error && (
    <>
      <Notice tone="warning" text={format.error(pick.error)} />
      <Button label={t('fileInstead')} icon={FolderOpen} onPress={() => pick.run('files')} />
      {pick.error.status === 403 && (
        <Button
          variant="quiet"
          label={t('openSettings')}
          onPress={() => void Linking.openSettings()}
        />
      )}
    </>
  );

  return (
    <>
      {children(open)}
      {asking && (
        <Sheet title={t('attach')} footer={instead} onClose={() => setAsking(false)}>
          <Divided>
            {ROWS.map(({ source, icon }) => (
              <ListRow
                key={source}
                icon={icon}
                title={t(`sources.${source}`)}
                onPress={() => pick.run(source)}
              />
            ))}
          </Divided>
        </Sheet>
      )}
    </>
  );
}
