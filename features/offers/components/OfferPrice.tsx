import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Panel, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import type { Catalogue } from '@domain/catalogue';
import type { Bilingual } from '@domain/language';
import type { Offer } from '@domain/offer';

import { useStrings } from '../locales';

export interface OfferProps {
  offer: Offer;
  catalogue: Catalogue;
}

/** The tariff or service that an offer gives, with what it costs a month without the offer. */
function subjectOf({
  offer,
  catalogue,
}: OfferProps): { name: Bilingual; monthlyFee: number } | undefined {
  if (offer.kind === 'discount') return undefined;
  if (offer.kind === 'tariff') return catalogue.tariffs.find(({ id }) => id === offer.tariffId);
  const service = catalogue.services.find(({ id }) => id === offer.serviceId);
  return service && { ...service, monthlyFee: service.feePeriod === 'month' ? service.fee : 0 };
}

export function OfferPrice({ offer, catalogue }: OfferProps): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const subject = subjectOf({ offer, catalogue });
  const isDiscount = offer.kind === 'discount';
  const notes = [
    subject ? format.pick(subject.name) : t('price.tariffFee'),
    !isDiscount &&
      subject &&
      subject.monthlyFee > offer.monthlyFee &&
      t('price.usually', { fee: format.money(subject.monthlyFee) }),
  ];
  return (
    <Panel gap="xs">
      <Row wrap style={styles.figure}>
        <Text variant="title" color="navy">
          {isDiscount ? `${offer.discountPercent}%` : format.money(offer.monthlyFee)}
        </Text>
        <Text variant="caption" color="navy">
          {t(isDiscount ? 'price.off' : 'price.monthly')}
        </Text>
      </Row>
      <Text variant="caption" color="muted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline', rowGap: 0 },
});
