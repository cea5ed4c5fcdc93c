export { ConfirmSheet } from './ConfirmSheet';
export { Loaded } from './Loaded';
export { ShowMore } from './ShowMore';
export { SlowNotice } from './SlowNotice';
export { OfflineNotice, TaskButton, TaskStatus } from './TaskButton';
