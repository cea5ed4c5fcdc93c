import QrCode from 'lucide-react-native/icons/qr-code';

import type { ListRowProps } from '@/components/ui';
import { useFormat } from '@/lib/i18n';
import { type Line, SIM_TYPE_NAMES } from '@domain/line';

import { useStrings } from './locales';
import { useLineEsim } from './store';

/** The row of Number detail that leads here, and back to a ready code. */
export function useEsimEntry(
  line: Line,
): Pick<ListRowProps, 'title' | 'icon' | 'href'> & { current: string } {
  const t = useStrings();
  const format = useFormat();
  const ready = useLineEsim(line.id).data?.activation?.state === 'ready';
  return {
    title: t(`title.${line.simType}`),
    icon: QrCode,
    href: `/numbers/${line.id}/esim`,
    current: ready ? t('codeReady') : format.pick(SIM_TYPE_NAMES[line.simType]),
  };
}
