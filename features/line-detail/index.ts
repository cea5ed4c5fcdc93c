export { LineDetailPanel } from './screens/LineDetailPanel';
export { LineDetailScreen } from './screens/LineDetailScreen';
