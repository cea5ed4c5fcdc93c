import { type Href, usePathname } from 'expo-router';

import { useCommonStrings } from '@/lib/i18n';

import type { Glyph } from '../ui';

/** A place in the tab bar or the side rail. */
export interface Destination {
  href: string;
  label: string;
  icon: Glyph;
  current: boolean;
  unread?: number;
}

export interface LinkProps {
  href: Href;
  dismissTo: boolean;
  'aria-label': string;
  'aria-current': 'page' | undefined;
}

export function useLinkProps(): (destination: Destination) => LinkProps {
  const t = useCommonStrings();
  const pathname = usePathname();
  return ({ href, label, current, unread }) => ({
    href,
    dismissTo: pathname.startsWith(`${href}/`),
    'aria-label': unread ? t('unread', { name: label, count: unread }) : label,
    'aria-current': current ? 'page' : undefined,
  });
}
