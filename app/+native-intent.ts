export { recordDeepLink as redirectSystemPath } from '@/features/auth';
