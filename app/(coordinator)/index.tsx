export { MoreScreen as default } from '@/features/workspace';
