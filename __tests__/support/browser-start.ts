import { PORTS } from '@/dev/ports';
import { buildSite, serveSite } from '@/dev/web/site';

import { startServices } from './services';

export default async function start() {
  await startServices();
  await buildSite();
  // Every test downloads the bundle, and compressing it each time takes a tenth of a core.
  const server = await serveSite(PORTS.testWeb, { compressed: false });
  return () => void server.close();
}
