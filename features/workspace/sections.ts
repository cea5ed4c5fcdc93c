import { usePathname } from 'expo-router';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import Bell from 'lucide-react-native/icons/bell';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import House from 'lucide-react-native/icons/house';
import Inbox from 'lucide-react-native/icons/inbox';
import ListTodo from 'lucide-react-native/icons/list-todo';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import Settings from 'lucide-react-native/icons/settings';
import Signature from 'lucide-react-native/icons/signature';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Destination } from '@/components/shell';
import { useProfile } from '@/context/session';
import { useChatBadge } from '@/features/chat';
import { useUnreadNotifications } from '@/features/notifications';
import { useUnreadRequests } from '@/features/requests';
import type { Role } from '@domain/profile';

import { useStrings } from './locales';

export interface Section extends Destination {
  /** Has a tab of its own on a phone. The rest are under More. */
  tab?: boolean;
}

/** The sections that the signed-in person has, in the side rail's order. */
export function useSections(): Section[] {
  const t = useStrings();
  const pathname = usePathname();
  const unreadRequests = useUnreadRequests();
  const unreadNotifications = useUnreadNotifications();
  const chat = { unread: useChatBadge(), tab: true };

  const settings = { label: t('sections.settings'), icon: Settings };
  const staffSettings = { ...settings, href: '/staff/settings', tab: true };
  const inbox = { ...chat, label: t('sections.inbox'), icon: Inbox, href: '/staff/inbox' };
  const byRole: Record<Role, (Omit<Section, 'current'> & { href: string })[]> = {
    coordinator: [
      { label: t('sections.home'), icon: House, href: '/', tab: true },
      { label: t('sections.numbers'), icon: Smartphone, href: '/numbers', tab: true },
      { label: t('sections.accounts'), icon: Wallet, href: '/accounts' },
      { label: t('sections.reports'), icon: FileChartColumn, href: '/reports', tab: true },
      { label: t('sections.activity'), icon: RotateCcwClock, href: '/activity' },
      { label: t('sections.offers'), icon: BadgePercent, href: '/offers' },
      {
        label: t('sections.requests'),
        icon: ClipboardList,
        href: '/requests',
        unread: unreadRequests,
      },
      { label: t('sections.documents'), icon: Signature, href: '/documents' },
      { ...chat, label: t('sections.chat'), icon: MessageCircle, href: '/chat' },
      {
        label: t('sections.notifications'),
        icon: Bell,
        href: '/notifications',
        unread: unreadNotifications,
      },
      { ...settings, href: '/settings' },
    ],
    manager: [
      { label: t('sections.queue'), icon: ListTodo, href: '/staff/queue', tab: true },
      inbox,
      staffSettings,
    ],
    support: [inbox, staffSettings],
  };

  return byRole[useProfile().role].map((section) => ({
    ...section,
    current: pathname === section.href || pathname.startsWith(`${section.href}/`),
  }));
}
