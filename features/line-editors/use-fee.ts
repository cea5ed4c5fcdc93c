import { useFormat } from '@/lib/i18n';
import type { Service, Tariff } from '@domain/catalogue';

import { useStrings } from './locales';

/** "45.00 UAH a month", "50.00 UAH once" or "Free". */
export function useFee(): (entry: Tariff | Service) => string {
  const t = useStrings();
  const format = useFormat();
  return (entry) => {
    const { fee, feePeriod } =
      'fee' in entry ? entry : { fee: entry.monthlyFee, feePeriod: 'month' as const };
    return fee === 0 ? t('fee.free') : t(`fee.${feePeriod}`, { fee: format.money(fee) });
  };
}
