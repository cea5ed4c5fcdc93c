export { BulkBar } from './components/BulkBar';
export { LineGroup } from './components/LineGroup';
export { Reach } from './components/Reach';
export { SkippedLines } from './components/SkippedLines';
export { BatchScreen } from './screens/BatchScreen';
