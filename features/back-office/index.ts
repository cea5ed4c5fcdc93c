import './locales';

export { QueueScreen } from './screens/QueueScreen';
