import type { ReactNode } from 'react';

import type { TaskState } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';

import { Button, Sheet, type SheetProps } from '../ui';
import { TaskButton } from './TaskButton';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  task: TaskState;
  onConfirm: () => void;
  confirmLabel?: string;
  disabled?: boolean;
  destructive?: boolean;
}

export function ConfirmSheet({
  task,
  onConfirm,
  confirmLabel,
  disabled,
  destructive,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const t = useCommonStrings();
  return (
    <Sheet
      {...sheet}
      footer={
        <>
          <TaskButton
            task={task}
            label={confirmLabel ?? t('confirm')}
            variant={destructive ? 'danger' : 'primary'}
            disabled={disabled}
            onPress={onConfirm}
          />
          <Button variant="quiet" label={t('cancel')} onPress={sheet.onClose} />
        </>
      }
    />
  );
}
