import type { ReactNode } from 'react';

import { TaskButton } from '@/components/status';
import { Button, Notice, Sheet } from '@/components/ui';
import { lineFullName } from '@/features/lines';
import { useCommonStrings, useFormat } from '@/lib/i18n';

import type { Edit } from '../edit';
import { type EditorKind, useEditorName } from '../kinds';
import { useStrings } from '../locales';
import type { EditorProps } from '../scope';
import { type EditFlow, useEditFlow } from '../use-edit-flow';
import { Review } from './Review';

const PRICED: EditorKind[] = ['tariff', 'service', 'block'];

interface Editor extends EditorProps {
  kind: EditorKind;
  flow: EditFlow;
  hasConfirmStep: boolean;
  submit: (edit: Edit) => void;
}

/** An edit is confirmed first when it can have a price or is made in bulk. */
export function useEditor(kind: EditorKind, props: EditorProps): Editor {
  const flow = useEditFlow(props);
  const hasConfirmStep = !props.line || PRICED.includes(kind);
  return { ...props, kind, flow, hasConfirmStep, submit: hasConfirmStep ? flow.review : flow.send };
}

interface EditorSheetProps {
  editor: Editor;
  /** Left out until there is something to submit. */
  onSubmit: (() => void) | undefined;
  /** The button of an edit with no confirm step. "Save" if left out. */
  sendLabel?: string;
  dirty?: boolean;
  children: ReactNode;
}

/** An editor's fields and then its confirm step, in one sheet: iOS shows one modal at a time. */
export function EditorSheet({
  editor: { kind, flow, hasConfirmStep, line, lineIds, catalogue, renderReach, onClose },
  onSubmit,
  sendLabel,
  dirty,
  children,
}: EditorSheetProps): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const format = useFormat();
  const editorName = useEditorName();
  const { proposal, task } = flow;
  // Once something is sent, the pending change may be this one: only the server can tell.
  const inProgress = line?.pending.some((type) => type === kind) && !task.busy && !task.error;

  const button = proposal
    ? { label: common('confirm'), onPress: flow.confirm, disabled: proposal.accepted === 0 }
    : {
        label: hasConfirmStep ? common('continue') : (sendLabel ?? common('save')),
        onPress: onSubmit,
        disabled: !onSubmit,
      };

  return (
    <Sheet
      title={proposal ? t(`questions.${kind}`) : editorName(kind)}
      subtitle={line ? lineFullName(line) : common('numbers', { count: lineIds.length })}
      dirty={dirty}
      onClose={onClose}
      footer={
        <>
          <TaskButton task={task} {...button} />
          {proposal && <Button variant="quiet" label={common('back')} onPress={flow.withdraw} />}
        </>
      }
    >
      {proposal ? (
        <Review proposal={proposal} line={line} catalogue={catalogue}>
          {renderReach?.(proposal)}
        </Review>
      ) : (
        <>
          {inProgress && (
            <Notice tone="warning" title={format.error('change_in_progress')} text={t('wait')} />
          )}
          {children}
        </>
      )}
    </Sheet>
  );
}
