export { BulkBar } from './components/BulkBar';
export { SkippedLines } from './components/SkippedLines';
export { BatchScreen } from './screens/BatchScreen';
