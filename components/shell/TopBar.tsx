import { type Href, router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonStrings } from '@/lib/i18n';
import { useLayout } from '@/lib/layout';
import { sizes, space } from '@/lib/theme';

import { Button, type ButtonProps, Column, type Glyph, IconButton, Row, Text } from '../ui';
import { NavyGround } from './NavyGround';

export interface HeaderProps {
  title: string;
  /** Beside the title on a wide screen. */
  subtitle?: string;
  /** Where Back leads when no screen came before this one, as after a reload. */
  back?: Href;
  /** Takes Back over, for a screen that has steps of its own. */
  onBack?: () => void;
  /** BarActions. */
  actions?: ReactNode;
  /** More on the navy of a phone's top bar, under its title. */
  hero?: ReactNode;
  /** On a phone. With 'none', the hero holds the screen's heading. */
  titleAlign?: 'centre' | 'start' | 'none';
}

function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}

function BackButton({ fallback, onBack }: { fallback: Href; onBack?: () => void }): ReactNode {
  const t = useCommonStrings();
  const { wide } = useLayout();
  return (
    <IconButton
      icon={ChevronLeft}
      size={26}
      label={t('back')}
      color={wide ? 'navy' : 'onNavy'}
      onPress={onBack ?? (() => goBack(fallback))}
      style={styles.back}
    />
  );
}

/** An icon in a phone's top bar, and a button beside a wide page's heading. */
export function BarAction({
  variant = 'outline',
  busy,
  ...props
}: ButtonProps & { icon: Glyph }): ReactNode {
  return useLayout().wide ? (
    <Button small variant={variant} busy={busy} {...props} />
  ) : (
    <IconButton color="onNavy" {...props} />
  );
}

export function TopBar({
  title,
  back,
  onBack,
  actions,
  hero,
  titleAlign = 'centre',
}: HeaderProps): ReactNode {
  const { gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const centred = titleAlign !== 'start';
  return (
    <NavyGround
      style={[styles.bar, { paddingTop: insets.top + space.sm, paddingHorizontal: gutter }]}
    >
      <Row gap="xs" style={styles.line}>
        {(centred || back) && (
          <Row style={centred && styles.side}>
            {back && <BackButton fallback={back} onBack={onBack} />}
          </Row>
        )}
        {titleAlign !== 'none' && (
          <Text
            variant="bar"
            color="onNavy"
            level={1}
            numberOfLines={2}
            align={centred ? 'center' : undefined}
          >
            {title}
          </Text>
        )}
        <Row style={[styles.side, styles.actions]}>
          <Row style={styles.flush}>{actions}</Row>
        </Row>
      </Row>
      {hero && <Column style={styles.hero}>{hero}</Column>}
    </NavyGround>
  );
}

export function PageHeading({ title, subtitle, back, onBack, actions }: HeaderProps): ReactNode {
  return (
    <Row gap="md" style={styles.line}>
      {back && <BackButton fallback={back} onBack={onBack} />}
      <Row grow wrap gap="md" style={styles.titles}>
        <Text variant="display" color="navy" level={1}>
          {title}
        </Text>
        {subtitle && <Text color="muted">{subtitle}</Text>}
      </Row>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.sm },
  line: { minHeight: sizes.touch },
  side: { flexGrow: 1, flexBasis: sizes.touch, flexShrink: 0 },
  actions: { justifyContent: 'flex-end' },
  flush: { gap: 0, marginRight: -space.md },
  back: { marginLeft: -space.md },
  hero: { paddingBottom: space.sm },
  titles: { alignItems: 'baseline', rowGap: 0 },
});
