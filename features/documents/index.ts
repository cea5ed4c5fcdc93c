import './locales';

export { DocumentScreen } from './screens/DocumentScreen';
export { DocumentsScreen } from './screens/DocumentsScreen';
export { DocumentsTab } from './screens/DocumentsTab';
export { useDocuments } from './store';
