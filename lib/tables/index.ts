export { hasCutDigits, headingKey, isFormulaError, overflowsHeader } from './cells';
export { checkFileSize } from './limits';
export { readTables } from './read';
export type { Table, TableLimits, TableRow, TableShape } from './types';
