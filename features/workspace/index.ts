export { Root } from './components/Root';
export { CoordinatorWorkspace, StaffWorkspace } from './components/Workspace';
export { CrashScreen } from './screens/CrashScreen';
export { MoreScreen } from './screens/MoreScreen';
export { NotFoundScreen } from './screens/NotFoundScreen';
