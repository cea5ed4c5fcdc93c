import type { Catalogue, Service, Tariff } from './catalogue.ts';
import type { Line } from './line.ts';
import type { Kopecks } from './money.ts';
import type { LineOffer } from './offer.ts';

// What a line pays, for showing. A change is priced by the server, from private.line_fees.

export type Fee = Pick<Service, 'fee' | 'feePeriod'>;

export function offersInForce(line: Line, now: number): LineOffer[] {
  return line.offers.filter(({ endsAt }) => endsAt === null || endsAt > now);
}

/** The offer that sets what the line pays for a tariff or service, and ends when it is given up. */
export function offerOn(entry: Tariff | Service, line: Line, now: number): LineOffer | undefined {
  return offersInForce(line, now).find(({ terms }) =>
    'fee' in entry
      ? terms.serviceId === entry.id
      : terms.kind !== 'bundle' && line.tariffId === entry.id,
  );
}

export function feeUnder(offer: LineOffer | undefined, entry: Tariff | Service): Fee {
  const listed: Fee = 'fee' in entry ? entry : { fee: entry.monthlyFee, feePeriod: 'month' };
  if (!offer) return listed;
  const { monthlyFee, discountPercent = 0 } = offer.terms;
  return {
    fee: monthlyFee ?? listed.fee - Math.round((listed.fee * discountPercent) / 100),
    feePeriod: 'month',
  };
}

/** A month of the line's tariff and services. */
export function monthlyFeeOf(line: Line, { tariffs, services }: Catalogue, now: number): Kopecks {
  return [
    ...tariffs.filter(({ id }) => id === line.tariffId),
    ...services.filter(({ id }) => line.serviceIds.includes(id)),
  ]
    .map((entry) => feeUnder(offerOn(entry, line, now), entry))
    .reduce((sum, { fee, feePeriod }) => (feePeriod === 'month' ? sum + fee : sum), 0);
}
