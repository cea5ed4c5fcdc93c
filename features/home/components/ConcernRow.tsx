import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip, type Glyph, ListRow, Row, Text } from '@/components/ui';
import { type Tone, tones } from '@/lib/theme';

export type Concern = ({ href: string } | { onPress: () => void }) & {
  title: string;
  hint: string;
  icon: Glyph;
  tone: Tone;
  /** A second link beside the row, to the account or to Activity. */
  sideLink?: { label: string; href: string };
};

export function ConcernRow({ hint, tone, sideLink, ...row }: Concern): ReactNode {
  return (
    <Row wrap gap="md" style={styles.container}>
      <ListRow
        {...row}
        iconColor={tones[tone].ink}
        subtitle={
          <Text variant="caption" color={tone === 'neutral' ? 'muted' : tone}>
            {hint}
          </Text>
        }
        accessory={sideLink ? false : undefined}
        style={styles.row}
      />
      {sideLink && <Chip {...sideLink} aria-label={`${sideLink.label}: ${row.title}`} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  container: { justifyContent: 'flex-end', rowGap: 0 },
  row: { flexGrow: 1, flexShrink: 1, flexBasis: 190 },
});
