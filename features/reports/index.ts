import './locales';

export { ExportAction } from './components/ExportAction';
export { NewReportScreen } from './screens/NewReportScreen';
export { ReportsScreen } from './screens/ReportsScreen';
export { ReportsTab } from './screens/ReportsTab';
export { SavedReportsScreen } from './screens/SavedReportsScreen';
