import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen } from '@/components/shell';
import { Loaded } from '@/components/status';
import { EmptyState, Row } from '@/components/ui';
import { useCatalogue } from '@/features/catalogue';
import { useLines } from '@/features/lines';
import { together } from '@/lib/data';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';

import { Activation } from '../components/Activation';
import { OfferCard } from '../components/OfferCard';
import { useStrings } from '../locales';
import { useEligibility, useOffers } from '../store';

export function ActivateOfferScreen(): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const { wide } = useLayout();
  const { id } = useLocalSearchParams<{ id: string }>();
  const offers = useOffers();
  const lines = useLines();
  const found = offers.data?.find((offer) => offer.id === id);
  const loadable = together({
    offer: { ...offers, data: found },
    // "Select all" would mean only some while the first sync is still bringing lines.
    book: { ...lines, data: lines.data?.complete ? lines.data : undefined },
    catalogue: useCatalogue(),
    eligibility: useEligibility(id),
  });

  return (
    <Screen
      title={found && !wide ? format.pick(found.title) : t('select.title')}
      back="/offers"
      scroll={false}
    >
      {offers.data && !found ? (
        <EmptyState icon={SearchX} title={t('gone.title')} hint={t('gone.hint')} />
      ) : (
        <Loaded from={loadable}>
          {({ eligibility, book, ...terms }) => (
            <Row grow gap="lg" style={styles.sides}>
              <Activation key={id} {...terms} book={book} skipped={eligibility.skipped} />
              {wide && (
                <ScrollView tabIndex={0} style={styles.terms} contentContainerStyle={styles.card}>
                  <OfferCard {...terms} />
                </ScrollView>
              )}
            </Row>
          )}
        </Loaded>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'stretch' },
  terms: { flexGrow: 0, width: sizes.sidePanel, maxWidth: '45%' },
  card: { padding: space.md },
});
