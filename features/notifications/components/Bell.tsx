import BellGlyph from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLinkProps } from '@/components/shell';
import { CountBadge, IconButton } from '@/components/ui';
import { useLayout } from '@/lib/layout';

import { useStrings } from '../locales';
import { useUnreadNotifications } from '../store';

/** For a phone's top bar. A wide screen has it in the side rail. */
export function Bell(): ReactNode {
  const t = useStrings();
  const linkProps = useLinkProps();
  const unread = useUnreadNotifications();
  const bell = { icon: BellGlyph, label: t('title') };
  if (useLayout().wide) return null;
  return (
    <IconButton
      {...bell}
      {...linkProps({ ...bell, href: '/notifications', current: false, unread })}
      color="onNavy"
    >
      <CountBadge count={unread} style={styles.count} />
    </IconButton>
  );
}

const styles = StyleSheet.create({
  count: { position: 'absolute', top: -2, right: 0 },
});
