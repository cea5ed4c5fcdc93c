import type { ReactNode } from 'react';

import { TaskButton } from '@/components/status';
import { isAnswer } from '@/lib/backend/errors';
import { type TaskState, useQuickPulse } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';

interface SendButtonProps {
  task: TaskState;
  label: string;
  onPress: () => void;
}

/** Sends a form with files. After a broken upload it offers a retry, as soon as there is a connection. */
export function SendButton({ task, label, onPress }: SendButtonProps): ReactNode {
  const t = useCommonStrings();
  const broken = task.error !== null && !isAnswer(task.error);
  useQuickPulse(broken);
  return <TaskButton task={task} label={broken ? t('retry') : label} onPress={onPress} />;
}
