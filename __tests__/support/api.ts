export { apiAs, apiOf } from '@/dev/backend/api';
