import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { type TaskState, useOnline } from '@/lib/data';
import { useCommonStrings, useFormat } from '@/lib/i18n';

import { Button, type ButtonProps, Column, Notice } from '../ui';
import { SlowNotice } from './SlowNotice';

/** Says why changes are disabled, while they are. */
export function OfflineNotice(): ReactNode {
  const t = useCommonStrings();
  return useOnline() ? null : (
    <Notice tone="warning" icon={WifiOff} text={t('offline.noChanges')} />
  );
}

/** A task's error, or its offer of a retry when it is slow. */
export function TaskStatus({ task }: { task: TaskState }): ReactNode {
  const format = useFormat();
  if (task.error) return <Notice tone="danger" text={format.error(task.error)} />;
  return <SlowNotice waiting={task.busy} onRetry={task.retry} />;
}

/** The button that sends a change, under whatever there is to say about it. Disabled offline. */
export function TaskButton({
  task,
  disabled,
  ...props
}: ButtonProps & { task: TaskState }): ReactNode {
  const online = useOnline();
  return (
    <Column gap="sm">
      {online ? <TaskStatus task={task} /> : <OfflineNotice />}
      <Button {...props} busy={task.busy} disabled={disabled || !online} />
    </Column>
  );
}
