export { apiAs, apiOf, changeAtShownPrice } from '@/dev/backend/api';

/** Every row of a paged RPC. */
export async function allPages(api, name, args = {}, cursor = null) {
  const { rows, next } = await api.rpc(name, { ...args, p_cursor: cursor });
  return next === null ? rows : [...rows, ...(await allPages(api, name, args, next))];
}
