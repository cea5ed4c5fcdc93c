import type { ReactNode } from 'react';

import { TaskStatus } from '@/components/status';
import { Button, type ButtonProps, Column, Row } from '@/components/ui';
import { type TaskState, useOnline } from '@/lib/data';

interface RowTaskProps extends ButtonProps {
  task: TaskState;
  /** Stands before the button. */
  children: ReactNode;
}

/** A change on one card of a list. Offline the banner says why it is disabled, not each card. */
export function RowTask({ task, children, ...button }: RowTaskProps): ReactNode {
  const online = useOnline();
  return (
    <Column gap="sm">
      <Row gap="md">
        <Column grow>{children}</Column>
        <Button small {...button} busy={task.busy} disabled={!online} />
      </Row>
      {online && <TaskStatus task={task} />}
    </Column>
  );
}
