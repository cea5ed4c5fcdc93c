export { SectionStack as default } from '@/components/shell';
