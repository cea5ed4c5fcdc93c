import type { ComponentType, ReactNode } from 'react';

import { CostCentreEditor } from '../editors/CostCentreEditor';
import { ForwardingEditor } from '../editors/ForwardingEditor';
import { LimitEditor } from '../editors/LimitEditor';
import { ResumeEditor, SuspendEditor } from '../editors/StatusEditors';
import { TariffEditor } from '../editors/TariffEditor';
import { BlockingEditor, ServicesEditor } from '../editors/ToggleEditors';
import type { EditorKind } from '../kinds';
import type { EditorProps } from '../scope';

const EDITORS: Record<EditorKind, ComponentType<EditorProps>> = {
  tariff: TariffEditor,
  service: ServicesEditor,
  block: BlockingEditor,
  forwarding: ForwardingEditor,
  suspend: SuspendEditor,
  resume: ResumeEditor,
  costCentre: CostCentreEditor,
  monthlyLimit: LimitEditor,
};

/** The sheet that changes one thing, on one line or on many. */
export function LineEditor({ kind, ...props }: EditorProps & { kind: EditorKind }): ReactNode {
  const Editor = EDITORS[kind];
  return <Editor {...props} />;
}
