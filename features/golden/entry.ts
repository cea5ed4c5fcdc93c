import Sparkles from 'lucide-react-native/icons/sparkles';

import type { ListRowProps } from '@/components/ui';
import type { Line } from '@domain/line';

import { useStrings } from './locales';

/** The row of Number detail that leads here. */
export function useGoldenEntry(line: Line): Pick<ListRowProps, 'title' | 'icon' | 'href'> {
  return { title: useStrings()('entry'), icon: Sparkles, href: `/numbers/${line.id}/golden` };
}
