export { useCatalogue } from './store';
