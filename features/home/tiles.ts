import BadgePercent from 'lucide-react-native/icons/badge-percent';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileChartColumn from 'lucide-react-native/icons/file-chart-column';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Destination } from '@/components/shell';
import { useChatBadge } from '@/features/chat';
import { useUnreadRequests } from '@/features/requests';

import { useStrings } from './locales';

export function useTiles(): Omit<Destination, 'current'>[] {
  const t = useStrings();
  const unreadRequests = useUnreadRequests();
  const unreadReplies = useChatBadge();
  return [
    { href: '/numbers', label: t('tiles.numbers'), icon: Smartphone },
    { href: '/accounts', label: t('tiles.accounts'), icon: Wallet },
    { href: '/reports', label: t('tiles.reports'), icon: FileChartColumn },
    { href: '/offers', label: t('tiles.offers'), icon: BadgePercent },
    { href: '/requests', label: t('tiles.requests'), icon: ClipboardList, unread: unreadRequests },
    { href: '/chat', label: t('tiles.chat'), icon: MessageCircle, unread: unreadReplies },
  ];
}
