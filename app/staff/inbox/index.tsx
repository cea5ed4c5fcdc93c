export { InboxScreen as default } from '@/features/chat';
