export { ConfirmActions, ConfirmSheet } from './ConfirmSheet';
export { Countdown } from './Countdown';
export { Loaded } from './Loaded';
export { ShowMore } from './ShowMore';
export { SlowNotice } from './SlowNotice';
export { OfflineNotice, TaskButton, TaskStatus } from './TaskButton';
