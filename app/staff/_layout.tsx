export { StaffWorkspace as default } from '@/features/workspace';
