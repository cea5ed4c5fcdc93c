import type { ReactNode } from 'react';

import { Button } from '@/components/ui';
import { EDITOR_ICONS, type EditorKind, useEditorName } from '@/features/line-editors';
import { useOnline } from '@/lib/data';
import type { Line } from '@domain/line';

interface StatusButtonProps {
  line: Line;
  onEdit: (kind: EditorKind) => void;
}

/** Suspend or Resume, whichever the line is waiting for or could take next. */
export function StatusButton({ line, onEdit }: StatusButtonProps): ReactNode {
  const editorName = useEditorName();
  const online = useOnline();
  const type =
    line.status === 'suspended' || line.pending.includes('resume') ? 'resume' : 'suspend';
  const possible =
    line.status === 'pending' ? line.pending.includes(type) : line.status !== 'blocked';
  return (
    <Button
      variant={line.status === 'suspended' ? 'primary' : 'outline'}
      icon={EDITOR_ICONS[type]}
      label={editorName(type)}
      disabled={!online || !possible}
      onPress={() => onEdit(type)}
    />
  );
}
