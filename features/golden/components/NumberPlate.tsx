import Crown from 'lucide-react-native/icons/crown';
import Gem from 'lucide-react-native/icons/gem';
import Medal from 'lucide-react-native/icons/medal';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, type Glyph, Icon, Row, Text } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { type ColorName, colors, radius, sizes, tones } from '@/lib/theme';
import type { GoldenCategory, GoldenNumber } from '@domain/golden';

import { useStrings } from '../locales';
import { memorableParts } from '../memorable';

const MEDALS: Record<GoldenCategory, { glyph: Glyph; ink: ColorName; ground: string }> = {
  silver: { glyph: Medal, ink: 'muted', ground: colors.divider },
  gold: { glyph: Crown, ...tones.warning },
  platinum: { glyph: Gem, ink: 'onNavy', ground: colors.navy },
};

/** A golden number with its memorable digits picked out, its category and its fee. */
export function NumberPlate({
  number,
  children,
}: {
  number: GoldenNumber;
  children?: ReactNode;
}): ReactNode {
  const t = useStrings();
  const format = useFormat();
  const variant = useLayout().narrow ? 'bar' : 'title';
  const { glyph, ink, ground } = MEDALS[number.category];
  return (
    <Row gap="md">
      <View style={[styles.medal, { backgroundColor: ground }]}>
        <Icon glyph={glyph} color={ink} />
      </View>
      <Column grow>
        <Text variant={variant}>
          {memorableParts(number.msisdn).map(({ text, memorable }, index) => (
            <Text
              key={index}
              variant={variant}
              weight={memorable ? 'bold' : 'medium'}
              color={memorable ? 'danger' : 'navy'}
            >
              {text}
            </Text>
          ))}
        </Text>
        <Text variant="caption" color="muted">
          {t(`categories.${number.category}`)} · {format.money(number.oneTimeFee)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  medal: {
    width: sizes.touch,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.panel,
  },
});
