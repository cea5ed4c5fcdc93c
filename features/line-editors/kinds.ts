import BellRing from 'lucide-react-native/icons/bell-ring';
import Building2 from 'lucide-react-native/icons/building-2';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Gauge from 'lucide-react-native/icons/gauge';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import PhoneForwarded from 'lucide-react-native/icons/phone-forwarded';
import ShieldBan from 'lucide-react-native/icons/shield-ban';

import type { Glyph } from '@/components/ui';
import type { Change } from '@domain/change';

import { useStrings } from './locales';

export type EditorKind = Change['type'] | 'costCentre' | 'monthlyLimit';

export const EDITOR_ICONS: Record<EditorKind, Glyph> = {
  tariff: Gauge,
  service: PackagePlus,
  block: ShieldBan,
  forwarding: PhoneForwarded,
  suspend: CirclePause,
  resume: CirclePlay,
  costCentre: Building2,
  monthlyLimit: BellRing,
};

export function useEditorName(): (kind: EditorKind) => string {
  const t = useStrings();
  return (kind) => t(`names.${kind}`);
}
