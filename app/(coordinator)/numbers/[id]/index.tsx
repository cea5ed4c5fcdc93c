export { LineRoute as default } from '@/features/numbers';
