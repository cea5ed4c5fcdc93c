export { SavedReportsScreen as default } from '@/features/reports';
