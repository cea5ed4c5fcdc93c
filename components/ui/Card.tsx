import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, shadows, space } from '@/lib/theme';

import { Column, type StackProps } from './Stack';

export function Card({ style, ...props }: StackProps): ReactNode {
  return <Column gap="md" {...props} style={[styles.card, style]} />;
}

/** A tinted area inside a card, a sheet or a side panel. */
export function Panel({ style, ...props }: StackProps): ReactNode {
  return <Column gap="sm" {...props} style={[styles.panel, style]} />;
}

export function Divider(): ReactNode {
  return <View style={styles.divider} />;
}

/** Rows with a hairline between them. */
export function Divided({ children }: { children: ReactNode }): ReactNode {
  return (
    <View>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

export function ListCard({ children, style, ...props }: StackProps): ReactNode {
  return (
    <Card {...props} style={[styles.list, style]}>
      <Divided>{children}</Divided>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: space.lg + space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  list: { paddingVertical: space.sm },
  panel: { padding: space.lg, borderRadius: radius.panel, backgroundColor: colors.tint },
  divider: { height: 1, backgroundColor: colors.divider },
});
