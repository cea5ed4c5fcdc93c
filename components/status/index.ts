export { ConfirmActions, ConfirmSheet } from './ConfirmSheet';
export { Countdown } from './Countdown';
export { Loaded } from './Loaded';
export { ShowMore } from './ShowMore';
export { OfflineNotice, TaskButton, TaskStatus } from './TaskButton';
