import './locales';

export { previewChange, refuseIfSkipped, requestChange, saveNotes } from './api';
export { ChangeFacts } from './components/ChangeFacts';
export { BackToLine, LineFlow, LineStep } from './components/LineFlow';
export { PriceSummary } from './components/PriceSummary';
export { OperationBadge, STATE_TONES, STATUS_TONES, StatusBadge } from './components/StatusBadge';
export { isOverLimit, isUnused } from './flags';
export { lineFullName, lineName } from './naming';
export { listedNumbers, prepareSearch, searchLines, unknownNumbers } from './search';
export { createSelectionHref, storeSearch, useStoredSearch } from './search-params';
export { useLines } from './store';
export type { LineBook } from './sync';
