import { type Change, changePreviewSchema } from '@domain/change';
import type { Line } from '@domain/line';

import { DEMO_COLLEAGUE, DEMO_COMPANIES } from './cast';
import type { DemoPart } from './part';
import type { Api } from '../backend/api';

async function ask(api: Api, lines: Line[], change: Change): Promise<void> {
  const lineIds = lines.map((line) => line.id);
  const { price } = changePreviewSchema.parse(
    await api.invoke('previewChange', { lineIds, change }),
  );
  await api.change(lines, change, price);
}

/** A morning's work by two coordinators, so that history has something to show. */
export const changesDemo: DemoPart = {
  async load({ as, settle }) {
    const coordinator = await as(DEMO_COMPANIES.large.coordinator);
    const colleague = await as(DEMO_COLLEAGUE);
    const { lines } = await coordinator.sync();
    const untouched = lines.filter(
      (line) => line.status === 'active' && line.tariffId === 'start' && line.label,
    );
    const take = (count: number): Line[] => untouched.splice(0, count);

    await ask(colleague, take(24), { type: 'block', services: { internationalCalls: true } });
    await ask(coordinator, take(1), { type: 'tariff', tariffId: 'pro' });
    await ask(colleague, take(1), { type: 'suspend', reason: 'leave' });
    await ask(coordinator, take(6), { type: 'service', services: { europe: true } });
    await ask(coordinator, take(1), {
      type: 'forwarding',
      forwarding: { always: { target: '+380562000100' } },
    });
    await settle();

    await ask(colleague, take(1), { type: 'service', services: { 'static-ip': true } });
    await settle('No static addresses are left in the company’s pool');
  },
};
