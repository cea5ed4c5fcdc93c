import './locales';

export { useEsimEntry } from './entry';
export { EsimScreen } from './screens/EsimScreen';
