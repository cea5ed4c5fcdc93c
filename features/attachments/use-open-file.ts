import { toRefusal } from '@/lib/backend/errors';
import { type Task, useTask } from '@/lib/data';
import { openFile, type StoredFile } from '@/lib/files';
import { useFormat } from '@/lib/i18n';
import { showToast } from '@/lib/toast';

/** Opens a file in the viewer, for a control too small to hold an error of its own. */
export function useOpenFile(file: StoredFile): Task<void> {
  const format = useFormat();
  return useTask(() =>
    openFile(file).catch((error: unknown) => showToast(format.error(toRefusal(error)), 'danger')),
  );
}
