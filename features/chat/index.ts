import './locales';

export { ChatScreen } from './screens/ChatScreen';
export { InboxScreen } from './screens/InboxScreen';
export { useChatBadge } from './store';
export { discardAllUnsent, useUnsent } from './unsent/queue';
export { UnsentMessageSender } from './unsent/sender';
