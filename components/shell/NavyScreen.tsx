import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';

import { Column, Text } from '../ui';
import { Logo } from './Logo';
import { NavyGround } from './NavyGround';

export interface NavyScreenProps {
  title: string;
  lead?: string;
  footer?: ReactNode;
  children?: ReactNode;
}

/** A page outside the signed-in app: the mark, a heading, and one thing to do. */
export function NavyScreen({ title, lead, footer, children }: NavyScreenProps): ReactNode {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const handheld = useWindowDimensions().width < sizes.form;
  const padding = {
    paddingHorizontal: gutter,
    paddingTop: insets.top + space.xl,
    paddingBottom: insets.bottom + space.xl,
  };
  return (
    <NavyGround role="main" style={styles.fill}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.page, padding]}
        >
          <Column gap="xxl" style={[styles.part, handheld && styles.spread]}>
            <Column gap="md" style={styles.brand}>
              <Logo height={74} />
              <Text
                variant={title.length > 18 ? 'title' : 'display'}
                color="onNavy"
                align="center"
                level={1}
              >
                {title}
              </Text>
              {lead && (
                <Text variant="large" color="onNavyMuted" align="center" style={styles.lead}>
                  {lead}
                </Text>
              )}
            </Column>
            {children}
          </Column>
          <Column gap="sm" style={styles.part}>
            {footer}
          </Column>
        </ScrollView>
      </KeyboardAvoidingView>
    </NavyGround>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xxl },
  part: { width: '100%', maxWidth: 400 },
  spread: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center' },
  lead: { maxWidth: '100%' },
});
