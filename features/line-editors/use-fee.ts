import { serverNow } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import type { Service, Tariff } from '@domain/catalogue';
import type { Line } from '@domain/line';
import { feeUnder, offerOn } from '@domain/line-fees';

import { useStrings } from './locales';

/** "45.00 UAH a month", "50.00 UAH once" or "Free". Given a line, it is what that line pays. */
export function useFee(line?: Line): (entry: Tariff | Service) => string {
  const t = useStrings();
  const format = useFormat();
  return (entry) => {
    const offer = line && offerOn(entry, line, serverNow());
    const { fee, feePeriod } = feeUnder(offer, entry);
    const price = fee === 0 ? t('fee.free') : t(`fee.${feePeriod}`, { fee: format.money(fee) });
    return offer ? t('fee.withOffer', { price }) : price;
  };
}
