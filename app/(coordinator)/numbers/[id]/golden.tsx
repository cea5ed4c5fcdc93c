export { GoldenScreen as default } from '@/features/golden';
