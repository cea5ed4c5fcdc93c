export { EsimScreen as default } from '@/features/esim';
