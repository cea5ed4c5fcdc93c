import './locales';

export { useGoldenEntry } from './entry';
export { GoldenScreen } from './screens/GoldenScreen';
