export { NumbersRoute as default } from '@/features/numbers';
