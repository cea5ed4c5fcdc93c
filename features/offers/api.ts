import { z } from 'zod';

import { rpc } from '@/lib/backend/calls';
import { type ChangePreview, changePreviewSchema } from '@domain/change';
import { type Offer, offerSchema } from '@domain/offer';

export async function fetchOffers(): Promise<Offer[]> {
  return (await rpc('offer_catalogue', {}, z.object({ offers: z.array(offerSchema) }))).offers;
}

export function fetchEligibility(offerId: string): Promise<ChangePreview> {
  return rpc('offer_eligibility', { p_offer_id: offerId }, changePreviewSchema);
}
