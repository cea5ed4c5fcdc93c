import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/lib/layout';

import { Column } from './Stack';

interface ColumnsProps {
  /** Each child's share of the width. Equal if left out. */
  shares?: number[];
  children: ReactNode;
}

/** Side by side on a wide screen, one under the other on a phone. */
export function Columns({ shares = [], children }: ColumnsProps): ReactNode {
  const { wide } = useLayout();
  return (
    <Column gap="xl" style={wide && styles.beside}>
      {Children.toArray(children).map((child, index) => (
        <Column key={index} gap="xl" style={wide && { flex: shares[index] ?? 1 }}>
          {child}
        </Column>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row' },
});
