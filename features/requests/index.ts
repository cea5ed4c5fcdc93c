import './locales';

export { NewRequestScreen } from './screens/NewRequestScreen';
export { RequestsScreen } from './screens/RequestsScreen';
export { RequestsTab } from './screens/RequestsTab';
export { useUnreadRequests } from './store';
