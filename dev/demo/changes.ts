import type { Line } from '@domain/line';

import { DEMO_COLLEAGUE, DEMO_COMPANIES } from './cast';
import type { DemoPart } from './part';
import { changeAtShownPrice } from '../backend/api';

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

    await changeAtShownPrice(colleague, take(24), {
      type: 'block',
      services: { internationalCalls: true },
    });
    await changeAtShownPrice(coordinator, take(1), { type: 'tariff', tariffId: 'pro' });
    await changeAtShownPrice(colleague, take(1), { type: 'suspend', reason: 'leave' });
    await changeAtShownPrice(coordinator, take(6), { type: 'service', services: { europe: true } });
    await changeAtShownPrice(coordinator, take(1), {
      type: 'forwarding',
      forwarding: { always: { target: '+380562000100' } },
    });
    await settle();

    await changeAtShownPrice(colleague, take(1), {
      type: 'service',
      services: { 'static-ip': true },
    });
    await settle('No static addresses are left in the company’s pool');
  },
};
