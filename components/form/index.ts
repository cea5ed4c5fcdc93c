export { CheckMark, CheckRow, RadioCard, RadioRow, SwitchRow } from './Choice';
export { FilterChip, type FilterOption, FilterSheet } from './FilterChip';
export { FormField } from './FormField';
export { PeriodChip } from './PeriodChip';
export { PeriodField } from './PeriodField';
export { SearchField } from './SearchField';
export { TextField } from './TextField';
