import { PORTS } from '@/dev/ports';
import { buildSite, serveSite } from '@/dev/web/site';

import { startServices } from './services';

export default async function start() {
  await startServices();
  await buildSite();
  const server = await serveSite(PORTS.testWeb);
  return () => void server.close();
}
