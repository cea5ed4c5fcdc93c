import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';

import { TaskStatus } from '@/components/status';
import { Button, Column, EmptyState } from '@/components/ui';
import { useTask } from '@/lib/data';
import { openFile, type StoredFile } from '@/lib/files';

import { useStrings } from '../locales';

export function ViewerLink({ file }: { file: StoredFile }): ReactNode {
  const t = useStrings();
  const opening = useTask(openFile);
  return (
    <Column>
      <EmptyState
        icon={FileText}
        title={file.name}
        hint={t('viewer.hint')}
        action={
          <Button
            small
            label={t('viewer.open')}
            busy={opening.busy}
            onPress={() => opening.run(file)}
          />
        }
      />
      <TaskStatus task={opening} />
    </Column>
  );
}
