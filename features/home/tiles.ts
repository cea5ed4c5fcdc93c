import Smartphone from 'lucide-react-native/icons/smartphone';
import Wallet from 'lucide-react-native/icons/wallet';

import type { Destination } from '@/components/shell';

import { useStrings } from './locales';

export function useTiles(): Omit<Destination, 'current'>[] {
  const t = useStrings();
  return [
    { href: '/numbers', label: t('tiles.numbers'), icon: Smartphone },
    { href: '/accounts', label: t('tiles.accounts'), icon: Wallet },
  ];
}
