export { DocumentScreen } from './screens/DocumentScreen';
export { DocumentsScreen } from './screens/DocumentsScreen';
export { DocumentsTab } from './screens/DocumentsTab';
