export { CoordinatorWorkspace as default } from '@/features/workspace';
