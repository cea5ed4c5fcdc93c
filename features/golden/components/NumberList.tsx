import ChevronRight from 'lucide-react-native/icons/chevron-right';
import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Loaded, ShowMore } from '@/components/status';
import { EmptyState, Grid, Icon, Skeleton, Touchable } from '@/components/ui';
import { useOnline } from '@/lib/data';
import { colors, radius, shadows, space } from '@/lib/theme';

import type { CatalogueQuery } from '../api';
import { useStrings } from '../locales';
import { useGoldenCatalogue } from '../store';
import type { Moves } from '../use-moves';
import { NumberPlate } from './NumberPlate';

const skeleton = (
  <Grid>
    {Array.from({ length: 6 }, (_, index) => (
      <Skeleton key={index} height={68} />
    ))}
  </Grid>
);

export function NumberList({ query, moves }: { query: CatalogueQuery; moves: Moves }): ReactNode {
  const t = useStrings();
  const online = useOnline();
  const list = useGoldenCatalogue(query);

  if (list.data?.rows.length === 0) {
    return query.category || query.pattern ? (
      <EmptyState icon={SearchX} title={t('noMatch.title')} hint={t('noMatch.hint')} />
    ) : (
      <EmptyState icon={Sparkles} title={t('empty.title')} hint={t('empty.hint')} />
    );
  }
  return (
    <>
      <Loaded from={list} skeleton={skeleton}>
        {({ rows }) => (
          <Grid>
            {rows.map((number) => (
              <Touchable
                key={number.msisdn}
                feedback="tint"
                disabled={!online}
                accessibilityHint={t('reserveHint')}
                onPress={() => moves.run({ to: 'reserve', msisdn: number.msisdn })}
                style={styles.card}
              >
                <NumberPlate number={number}>
                  {moves.underWay?.msisdn === number.msisdn ? (
                    <ActivityIndicator aria-hidden color={colors.navy} />
                  ) : (
                    <Icon glyph={ChevronRight} size={18} color="accent" />
                  )}
                </NumberPlate>
              </Touchable>
            ))}
          </Grid>
        )}
      </Loaded>
      <ShowMore list={list} />
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
});
