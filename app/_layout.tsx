export { Root as default, CrashScreen as ErrorBoundary } from '@/features/workspace';
