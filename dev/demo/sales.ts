import { FREE } from '@domain/change';

import { DEMO_COMPANIES } from './cast';
import type { DemoPart } from './part';
import { changeAtShownPrice } from '../backend/api';
import { operator } from '../backend/operator';
import { sampleGoldenNumbers, sampleOffers } from '../sample/sales';

/** Golden numbers and offers on sale, and a few lines that have taken one. */
export const salesDemo: DemoPart = {
  async load({ as, settle }) {
    const { large, small } = DEMO_COMPANIES;
    const numbers = sampleGoldenNumbers();
    await operator('feedGoldenNumbers', { rows: numbers });
    await operator('feedOffers', { rows: sampleOffers([large.ref, small.ref]) });

    const api = await as(large.coordinator);
    const lines = (await api.sync()).lines
      .filter((line) => line.status === 'active' && line.tariffId === 'max' && line.label)
      .slice(0, 12);

    await changeAtShownPrice(api, lines, { type: 'offer', offerId: 'loyalty' });

    const number = numbers.find(({ category }) => category === 'silver');
    const hold = { lineId: lines[0]?.id, msisdn: number?.msisdn };
    await api.write('reserveGolden', hold);
    await api.write('confirmGolden', {
      ...hold,
      shownPrice: { ...FREE, oneTimeFee: number?.oneTimeFee },
    });
    await settle();
  },
};
