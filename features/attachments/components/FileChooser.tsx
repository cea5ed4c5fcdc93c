import { type ReactNode, useState } from 'react';
import { Platform } from 'react-native';

import { serverNow, useTask } from '@/lib/data';
import { useFormat } from '@/lib/i18n';

import { type Choice, sortPicked } from '../choose';
import { useStrings } from '../locales';
import { type PickerOptions, type Source, SOURCES } from '../sources';
import { SourceMenu } from './SourceMenu';

interface FileChooserProps extends Omit<PickerOptions, 'photoName'> {
  /** Not called if the user cancels. */
  onChosen: (choice: Choice) => void;
  /** Renders the control that calls `openChooser`. */
  children: (openChooser: () => void) => ReactNode;
}

/** Lets the user take a photo or pick files, and validates the selection. */
export function FileChooser({ kinds, maxCount, onChosen, children }: FileChooserProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const pickTask = useTask(
    async (source: Source) => {
      const photoName = t('photoName', { date: format.date(serverNow(), 'numericDate') });
      return sortPicked(await SOURCES[source]({ kinds, maxCount, photoName }), kinds, maxCount);
    },
    (choice) => {
      setIsMenuOpen(false);
      if (choice.files.length + choice.refused.length > 0) onChosen(choice);
    },
  );

  function openChooser(): void {
    pickTask.clearError();
    // A mobile browser offers the camera in its own file dialog.
    if (Platform.OS === 'web' || kinds.every((kind) => kind === 'pdf')) pickTask.run('files');
    else setIsMenuOpen(true);
  }

  return (
    <>
      {children(openChooser)}
      {isMenuOpen && (
        <SourceMenu
          error={pickTask.error}
          onSelect={pickTask.run}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
