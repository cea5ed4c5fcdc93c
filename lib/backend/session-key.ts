export const SESSION_STORAGE_KEY = 'liniya.session';
