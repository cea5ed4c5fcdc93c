export { Bell } from './components/Bell';
export { CategorySwitches } from './components/CategorySwitches';
export { NotificationsScreen } from './screens/NotificationsScreen';
export { useUnreadNotifications } from './store';
