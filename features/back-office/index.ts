export { QueueScreen } from './screens/QueueScreen';
