import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { colors, radius, shadows, sizes, space } from '@/lib/theme';

import { Button } from './Button';
import { IconButton } from './IconButton';
import { Notice } from './Notice';
import { Column, Row } from './Stack';
import { Text } from './Text';

const CONTENT_PADDING = space.sm;

export interface SheetProps {
  title: string;
  subtitle?: string;
  onClose: () => void;
  /** Pinned under the content, which scrolls. */
  footer?: ReactNode;
  /** It holds something typed, so closing asks first. */
  dirty?: boolean;
  /** The dialog's width on a wide screen. */
  width?: number;
  /** For a searchable list, so that the search field does not move as the matches change. */
  fullHeight?: boolean;
  children?: ReactNode;
}

/** A bottom sheet on a phone and a dialog when wide. Visible while it is mounted on a focused screen. */
export function Sheet({
  title,
  subtitle,
  onClose,
  footer,
  dirty,
  width = sizes.dialog,
  fullHeight,
  children,
}: SheetProps): ReactNode {
  const t = useCommonStrings();
  const { wide, narrow } = useLayout();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [asking, setAsking] = useState(false);
  const dismiss = (): void => (dirty ? setAsking(true) : onClose());
  const sides = { paddingHorizontal: narrow ? space.lg : space.xl };

  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - viewportHeight > CONTENT_PADDING;

  // A new `title` is a new step, which must not inherit the previous step's scroll offset.
  const scrollRef = useRef<ScrollView>(null);
  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [title]);

  const question = (
    <>
      <Notice tone="warning" text={t('discard.question')} />
      <Button label={t('discard.no')} onPress={() => setAsking(false)} />
      <Button label={t('discard.yes')} variant="quiet" onPress={onClose} />
    </>
  );

  return (
    <Modal
      visible={isFocused}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={dismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.centred, { paddingTop: insets.top + space.xl }]}
      >
        {/* Not a Pressable, which would take the dialog's first focus. */}
        <View
          aria-hidden
          style={styles.scrim}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <View
          style={[
            styles.sheet,
            fullHeight && styles.fullHeight,
            wide
              ? [styles.dialog, { maxWidth: width }]
              : { paddingBottom: insets.bottom + space.lg },
          ]}
        >
          <Row top style={[styles.header, sides, isScrollable && styles.scrollEdge]}>
            <Column grow style={styles.titles}>
              <Text variant="bar" color="navy" level={2}>
                {title}
              </Text>
              {subtitle && (
                <Text variant="caption" color="muted">
                  {subtitle}
                </Text>
              )}
            </Column>
            <IconButton icon={X} label={t('close')} onPress={dismiss} style={styles.close} />
          </Row>
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            style={[styles.body, fullHeight && styles.fullHeight]}
            contentContainerStyle={[styles.content, sides]}
            onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
            onContentSizeChange={(_, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
          {(asking || footer) && (
            <Column gap="sm" style={[styles.footer, sides, isScrollable && styles.scrollEdge]}>
              {asking ? question : footer}
            </Column>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  centred: { justifyContent: 'center' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.form,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  dialog: {
    marginBottom: space.xl,
    paddingBottom: space.xl,
    borderRadius: radius.card,
    boxShadow: shadows.raised,
  },
  header: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
    borderColor: 'transparent',
  },
  titles: { paddingTop: space.sm + 2, gap: 2 },
  close: { marginRight: -space.md },
  body: { flexGrow: 0, outlineOffset: -2 },
  content: { gap: space.lg, paddingVertical: CONTENT_PADDING },
  footer: { paddingTop: space.md, borderTopWidth: 1, borderColor: 'transparent' },
  scrollEdge: { borderColor: colors.divider },
  fullHeight: { flexGrow: 1 },
});
