import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Row, Text } from '@/components/ui';
import { colors, space } from '@/lib/theme';
import type { ReportType } from '@domain/report';

import { TYPE_ICONS } from '../naming';

interface TypeHeadingProps {
  type: ReportType;
  title: string;
  captions: string[];
  badge?: ReactNode;
}

/** What a report, a saved set-up or a preview is, beside its type's icon. */
export function TypeHeading({ type, title, captions, badge }: TypeHeadingProps): ReactNode {
  return (
    <Row top gap="md">
      <View style={styles.tile}>
        <Icon glyph={TYPE_ICONS[type]} />
      </View>
      <Column grow style={styles.words}>
        <Row spread wrap style={styles.title}>
          <Text variant="strong" color="navy">
            {title}
          </Text>
          {badge}
        </Row>
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { padding: space.md - 2, borderRadius: space.md, backgroundColor: colors.tint },
  words: { rowGap: 2 },
  title: { minHeight: 22, rowGap: 2 },
});
