export { EditSummary } from './components/EditSummary';
export { LineEditor } from './components/LineEditor';
export { ResultRow } from './components/ResultRow';
export { ReviewSheet } from './components/ReviewSheet';
export { type Edit, operatorEditSchema, type Proposal } from './edit';
export { LabelEditor } from './editors/LabelEditor';
export { EDITOR_ICONS, type EditorKind, useEditorName } from './kinds';
export { resultSchema } from './result';
export { useEditFlow } from './use-edit-flow';
