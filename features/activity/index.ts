export { batchEntrySchema, namedLineSchema } from './api';
export { KindIcon } from './components/KindIcon';
export { ActivityScreen } from './screens/ActivityScreen';
