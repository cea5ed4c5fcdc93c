import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Destination } from '@/components/shell';
import { useUnreadRequests } from '@/features/requests';

import { useStrings } from './locales';

export function useTiles(): Omit<Destination, 'current'>[] {
  const t = useStrings();
  const unreadRequests = useUnreadRequests();
  return [
    { href: '/numbers', label: t('tiles.numbers'), icon: Smartphone },
    { href: '/accounts', label: t('tiles.accounts'), icon: Wallet },
    { href: '/requests', label: t('tiles.requests'), icon: ClipboardList, unread: unreadRequests },
  ];
}
