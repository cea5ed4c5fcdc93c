export { BatchScreen as default } from '@/features/bulk';
