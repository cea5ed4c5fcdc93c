import { useFormat } from '@/lib/i18n';
import type { Catalogue, Service } from '@domain/catalogue';
import { CONDITION_NAMES, formatForwardingRule } from '@domain/change-wording';
import { forwardingConditionSchema } from '@domain/forwarding';
import type { Line } from '@domain/line';

import { useStrings } from './locales';

interface WordedSetting {
  type: 'tariff' | 'service' | 'block' | 'forwarding';
  current: string | undefined;
}

/** A line's tariff, services, blocks and forwarding, in words. */
export function useSettings(line: Line, catalogue: Catalogue): WordedSetting[] {
  const t = useStrings();
  const { pick, language } = useFormat();
  const tariff = catalogue.tariffs.find(({ id }) => id === line.tariffId);

  const held = (kind: Service['kind']): string =>
    catalogue.services
      .filter((service) => service.kind === kind && line.serviceIds.includes(service.id))
      .map((service) => pick(service.name))
      .join(', ');

  const inForce = line.forwarding.always ? ['always' as const] : forwardingConditionSchema.options;
  const rules = inForce.flatMap((condition) => {
    const rule = line.forwarding[condition];
    return rule
      ? `${pick(CONDITION_NAMES[condition])}: ${formatForwardingRule(rule, language)}`
      : [];
  });

  return [
    { type: 'tariff', current: tariff && pick(tariff.name) },
    { type: 'service', current: held('addon') || t('none') },
    { type: 'block', current: held('block') || t('none') },
    { type: 'forwarding', current: rules.join('\n') || t('off') },
  ];
}
