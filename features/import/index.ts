import './locales';

export { ImportAction } from './components/ImportAction';
export { ImportScreen } from './screens/ImportScreen';
