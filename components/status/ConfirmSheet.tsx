import type { ReactNode } from 'react';

import type { TaskState } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';

import { Button, Sheet, type SheetProps } from '../ui';
import { TaskButton } from './TaskButton';

interface ConfirmActionsProps {
  task: TaskState;
  onConfirm: () => void;
  onCancel: () => void;
  confirmLabel?: string;
  disabled?: boolean;
  destructive?: boolean;
}

/**
 * The footer for a confirmation step inside an open Sheet. Replacing that Sheet with a ConfirmSheet
 * would mount a second Modal, which iOS does not present while the first is being dismissed.
 */
export function ConfirmActions({
  task,
  onConfirm,
  onCancel,
  confirmLabel,
  disabled,
  destructive,
}: ConfirmActionsProps): ReactNode {
  const t = useCommonStrings();
  return (
    <>
      <TaskButton
        task={task}
        label={confirmLabel ?? t('confirm')}
        variant={destructive ? 'danger' : 'primary'}
        disabled={disabled}
        onPress={onConfirm}
      />
      <Button variant="quiet" label={t('cancel')} onPress={onCancel} />
    </>
  );
}

type ConfirmSheetProps = Omit<SheetProps, 'footer'> & Omit<ConfirmActionsProps, 'onCancel'>;

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  return <Sheet {...props} footer={<ConfirmActions {...props} onCancel={props.onClose} />} />;
}
