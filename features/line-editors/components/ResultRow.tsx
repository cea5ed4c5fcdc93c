import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row, Text, Touchable } from '@/components/ui';
import { ChangeFacts, OperationBadge } from '@/features/lines';
import { radius, space } from '@/lib/theme';

import type { Result } from '../result';

interface ResultRowProps {
  title: string;
  note: string | undefined;
  result: Result;
  href?: Href;
}

/** One change to one line: before and after, how it stands, and why it failed if it did. */
export function ResultRow({ title, note, result, href }: ResultRowProps): ReactNode {
  const content = (
    <>
      <Row top>
        <Column grow>
          <Text variant="strong" color="navy">
            {title}
          </Text>
          {note && (
            <Text variant="caption" color="muted">
              {note}
            </Text>
          )}
        </Column>
        <OperationBadge state={result.state} />
      </Row>
      <ChangeFacts before={result.before} after={result.after} />
      {result.error !== null && (
        <Text weight="medium" color="danger">
          {result.error}
        </Text>
      )}
    </>
  );
  return href ? (
    <Touchable href={href} feedback="tint" style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: radius.bar,
  },
});
