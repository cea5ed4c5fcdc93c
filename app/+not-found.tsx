export { NotFoundScreen as default } from '@/features/workspace';
