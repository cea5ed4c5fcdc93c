export { QueueScreen as default } from '@/features/back-office';
