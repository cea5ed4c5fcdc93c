import sortBy from 'lodash/sortBy';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { type ReactNode, useState } from 'react';

import { Screen } from '@/components/shell';
import { Loaded, OfflineNotice } from '@/components/status';
import { Button, ChipChoice, EmptyState, Grid, Skeleton } from '@/components/ui';
import { useCatalogue } from '@/features/catalogue';
import { together, useOnline } from '@/lib/data';
import { useCommonStrings } from '@/lib/i18n';
import type { Catalogue } from '@domain/catalogue';
import { type Offer, type OfferKind, offerKindSchema } from '@domain/offer';

import { OfferCard } from '../components/OfferCard';
import { useStrings } from '../locales';
import { useOffers } from '../store';

const skeleton = (
  <Grid>
    {offerKindSchema.options.map((kind) => (
      <Skeleton key={kind} height={320} />
    ))}
  </Grid>
);

function OfferList({ offers, catalogue }: { offers: Offer[]; catalogue: Catalogue }): ReactNode {
  const t = useStrings();
  const common = useCommonStrings();
  const online = useOnline();
  const [chosenKind, setChosenKind] = useState<OfferKind | null>(null);
  if (offers.length === 0) {
    return <EmptyState icon={BadgePercent} title={t('empty.title')} hint={t('empty.hint')} />;
  }

  const kinds = offerKindSchema.options.filter((kind) => offers.some((it) => it.kind === kind));
  const kind = kinds.find((it) => it === chosenKind) ?? null;
  const shown = offers.filter((offer) => kind === null || offer.kind === kind);
  return (
    <>
      <ChipChoice
        label={t('kinds.label')}
        value={kind}
        onChange={setChosenKind}
        options={[
          { value: null, label: common('all') },
          ...kinds.map((value) => ({ value, label: t(`kinds.${value}`) })),
        ]}
      />
      <OfflineNotice />
      <Grid>
        {sortBy(shown, (offer) => kinds.indexOf(offer.kind)).map((offer) => (
          <OfferCard
            key={offer.id}
            offer={offer}
            catalogue={catalogue}
            action={
              <Button
                small
                variant={offer.eligibleCount > 0 ? 'primary' : 'outline'}
                label={t(offer.eligibleCount > 0 ? 'activate' : 'seeWhy')}
                disabled={!online}
                href={{ pathname: '/offers/[id]', params: { id: offer.id } }}
              />
            }
          />
        ))}
      </Grid>
    </>
  );
}

export function OffersScreen(): ReactNode {
  const t = useStrings();
  const loadable = together({ offers: useOffers(), catalogue: useCatalogue() });
  return (
    <Screen inMoreMenu title={t('title')}>
      <Loaded from={loadable} skeleton={skeleton}>
        {(data) => <OfferList {...data} />}
      </Loaded>
    </Screen>
  );
}
