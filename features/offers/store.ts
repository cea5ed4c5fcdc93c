import { z } from 'zod';

import { cached, createResource, type Loadable, useResource } from '@/lib/data';
import type { ChangePreview } from '@domain/change';
import { type Offer, offerSchema } from '@domain/offer';

import { fetchEligibility, fetchOffers } from './api';

const topics = ['offers', 'lines'];

const offers = createResource({
  topics,
  fetch: fetchOffers,
  cache: () => cached('offers', z.array(offerSchema)),
});
const eligibility = createResource({ topics, fetch: fetchEligibility });

export const useOffers = (): Loadable<Offer[]> => useResource(offers());

export function useEligibility(offerId: string): Loadable<ChangePreview> {
  return useResource(eligibility(offerId));
}
