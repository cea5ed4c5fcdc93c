export { NumbersLayout as default } from '@/features/numbers';
