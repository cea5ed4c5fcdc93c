export { useAccounts } from './store';
