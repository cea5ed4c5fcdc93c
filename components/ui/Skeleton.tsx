import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { type DimensionValue, StyleSheet } from 'react-native';

import { colors, radius, space } from '@/lib/theme';

import { Divided } from './Card';
import { Column, Row } from './Stack';

interface SkeletonProps {
  height: number;
  width?: DimensionValue;
}

export function Skeleton({ height, width = '100%' }: SkeletonProps): ReactNode {
  return (
    <LinearGradient
      colors={[colors.selected, colors.tint]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={[styles.block, { height, width }]}
    />
  );
}

export function SkeletonRows({ count = 5 }: { count?: number }): ReactNode {
  return (
    <Divided>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="xl" style={styles.row}>
          <Column grow gap="sm">
            <Skeleton height={14} width={index % 2 ? '45%' : '60%'} />
            <Skeleton height={10} width="80%" />
          </Column>
          <Skeleton height={20} width={72} />
        </Row>
      ))}
    </Divided>
  );
}

const styles = StyleSheet.create({
  block: { borderRadius: radius.card, opacity: 0.7 },
  row: { paddingVertical: space.lg },
});
